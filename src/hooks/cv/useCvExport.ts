import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import { useServices } from '@/context/ServicesContext';
import type { CvVersion } from '@/domain/cv/cvVersion';
import { getExportFileName } from '@/domain/cv/print/exportFileName';
import { printCv } from '@/services/cv/printCv';
import { playHaptic } from '@/services/haptics';

const EXPORT_DIRECTORY = 'cv-exports';

type CvExport = { exportCv(): Promise<void>; isExporting: boolean; hasFailed: boolean };

/** Prints the CV as it is on screen and opens the share sheet, or shows what blocks the export. */
export function useCvExport(): CvExport {
  const services = useServices();
  const { fileStore } = useAccount();
  const editor = useCvEditor();

  async function shareCv(cv: CvVersion): Promise<void> {
    const pdfBase64 = await printCv(services, cv);
    const fileName = getExportFileName(cv.content.contact.name);
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    // The receiving app may read the file after the sheet closes, so it stays until the next export.
    await fileStore.deleteDirectory(EXPORT_DIRECTORY);
    await fileStore.writeBytes(
      path,
      Uint8Array.from(atob(pdfBase64), (character) => character.charCodeAt(0)),
    );
    await services.sharePdf({ uri: await fileStore.getUri(path), fileName });
  }

  const mutation = useMutation({ mutationFn: shareCv, meta: { hasInlineError: true } });

  async function exportCv(): Promise<void> {
    if (editor.showFirstIssue()) return playHaptic('warning');
    await mutation.mutateAsync(editor.getCv()).catch(() => playHaptic('warning'));
  }

  return { exportCv, isExporting: mutation.isPending, hasFailed: mutation.isError };
}
