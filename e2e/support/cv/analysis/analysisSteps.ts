import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { CvAnalysisResult } from '@/generated';

import type { AppDriver } from '../../AppDriver';
import type { DevServer } from '../../DevServer';

/** Prints in a second tab, which leaves the app's page as it is. */
export async function printHtml(page: Page, html: string): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return pdf;
}

/** Returns a PDF that holds a picture of a CV and no text. */
export async function printScan(page: Page): Promise<Buffer> {
  const image = await page.screenshot();
  return printHtml(
    page,
    `<img width="300" src="data:image/png;base64,${image.toString('base64')}">`,
  );
}

export async function choosePdf(app: AppDriver, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a PDF');
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/pdf' });
}

/** Signs a Premium user in through the API, and returns a function that analyses a PDF as them. */
export async function createPdfAnalyser(
  server: DevServer,
): Promise<(pdf: Buffer) => Promise<CvAnalysisResult>> {
  const email = `${randomUUID()}@example.com`;
  await server.clearSignInLimits(email);
  await server.sendRequest('POST', '/auth/email/start', { data: { email } });
  const code = await server.getSignInCode(email);
  const { token } = await (
    await server.sendRequest('POST', '/auth/email/verify', { data: { email, code } })
  ).json();
  await server.sendRequest('POST', '/dev/entitlement', { token, data: { productId: 'test' } });

  return async (pdf) => {
    const data = {
      analysisId: randomUUID(),
      fileName: 'cv.pdf',
      fileBase64: pdf.toString('base64'),
      targetRole: 'Nurse',
    };
    return (await server.sendRequest('POST', '/cv/analyse', { token, data })).json();
  };
}
