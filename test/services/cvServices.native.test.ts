import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createPhoneCvServices } from '@/services/cv/cvServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

function createCachedPdf() {
  const file = new File(Paths.cache, 'document.pdf');
  file.write('%PDF-1.7');
  return file;
}

describe('printPdf', () => {
  it('passes the paper size and margins, which iOS does not read from the stylesheet', async () => {
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: createCachedPdf().uri, numberOfPages: 1 });

    await createPhoneCvServices().printPdf('<p>CV</p>', 'a4');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        width: 595,
        height: 842,
        margins: { top: 46, right: 46, bottom: 46, left: 46 },
      }),
    );
  });

  it('returns the PDF and leaves no file in the cache', async () => {
    const file = createCachedPdf();
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });

    const pdfBase64 = await createPhoneCvServices().printPdf('<p>CV</p>', 'a4');

    expect(pdfBase64).toBe('JVBERi0xLjc=');
    expect(file.exists).toBe(false);
  });
});

describe('pickPdf', () => {
  it("returns the file and deletes the picker's copy", async () => {
    const file = createCachedPdf();
    const assets = [{ uri: file.uri, name: 'My CV.pdf', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    const pdf = await createPhoneCvServices().pickPdf();

    expect(pdf).toMatchObject({ fileName: 'My CV.pdf', fileSizeBytes: 8 });
    expect(await pdf.readBase64()).toBe('JVBERi0xLjc=');
    expect(file.exists).toBe(false);
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createPhoneCvServices().pickPdf()).toBeNull();
  });
});
