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
  /** Check `fileSizeBytes` first, because this loads the whole file into memory. */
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

async function pickPdf(): Promise<PickedPdf | null> {
  const { assets } = await getDocumentAsync({ type: PDF_MIME_TYPE });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return { fileName: asset.name, fileSizeBytes: file.size, readBase64: () => file.base64() };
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

  // The printed file is outside the account's directory, so it would outlive the account.
  const file = new File(uri);
  try {
    return await file.base64();
  } finally {
    file.delete();
  }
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
