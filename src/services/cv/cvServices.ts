import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ComponentType } from 'react';

import { PAGE_MARGIN_PT, PAPER_FORMATS, type PaperSize } from '@/domain/cv/paper';

import { type HtmlPreviewProps, WebViewHtmlPreview } from './WebViewHtmlPreview';

export type PickedPdf = {
  fileName: string;
  fileSizeBytes: number;
  /** Check `fileSizeBytes` first: this rejects for a file of more than 10 MB. */
  readBase64(): Promise<string>;
};

export type CvServices = {
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  /** Resolves to null when the user cancels. */
  pickPdf(): Promise<PickedPdf | null>;
  /** Resolves to the PDF as base64. */
  printPdf(html: string, paperSize: PaperSize): Promise<string>;
  sharePdf(file: { uri: string; fileName: string }): Promise<void>;
  readAssetBase64(assetModule: number): Promise<string>;
};

const PDF_MIME_TYPE = 'application/pdf';
const MAX_READ_SIZE_BYTES = 10 * 1024 * 1024;

/** The picker and the printer write outside the account's directory, where a CV would outlive it. */
async function readAndDeleteFile(file: File): Promise<string> {
  try {
    return await file.base64();
  } finally {
    file.delete();
  }
}

async function pickPdf(): Promise<PickedPdf | null> {
  const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const copy = new File(asset.uri);
  const details = { fileName: asset.name, fileSizeBytes: copy.size };
  if (copy.size > MAX_READ_SIZE_BYTES) {
    copy.delete();
    const message = `fileSizeBytes must be at most ${MAX_READ_SIZE_BYTES}, received ${details.fileSizeBytes}`;
    return { ...details, readBase64: () => Promise.reject(new RangeError(message)) };
  }

  const base64 = await readAndDeleteFile(copy);
  return { ...details, readBase64: async () => base64 };
}

async function printPdf(html: string, paperSize: PaperSize): Promise<string> {
  const { widthPt, heightPt } = PAPER_FORMATS[paperSize];
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // iOS ignores the stylesheet's page margins, and Android ignores these.
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
    // Android would otherwise apply the system font scale to the document.
    textZoom: 100,
  });
  return readAndDeleteFile(new File(uri));
}

async function readAssetBase64(assetModule: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return new File(localUri ?? uri).base64();
}

export function createPhoneCvServices(): CvServices {
  return {
    HtmlPreview: WebViewHtmlPreview,
    pickPdf,
    printPdf,
    sharePdf: ({ uri, fileName }) =>
      shareAsync(uri, { mimeType: PDF_MIME_TYPE, UTI: 'com.adobe.pdf', dialogTitle: fileName }),
    readAssetBase64,
  };
}
