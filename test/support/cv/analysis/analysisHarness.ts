import { buildCvAnalysisResult, buildPickedPdf } from './factories';
import { createTestApp, pressButton } from '../../testApp';

export const ANALYSE_ROUTE = 'POST /cv/analyse';

/** The file picker returns `file`, and the server scores it 68. */
export async function createAppWithFile(file = buildPickedPdf()) {
  const app = await createTestApp();
  app.services.pickPdf.mockResolvedValue(file);
  app.api.stubResponse(ANALYSE_ROUTE, buildCvAnalysisResult());
  return app;
}

export async function submitFile(app: Awaited<ReturnType<typeof createTestApp>>) {
  await app.launch('/cv/analysis');
  await pressButton('Choose a PDF');
  await pressButton('Check my CV');
}
