import type { CvServices, PickedPdf } from '@/services/cv/cvServices';
import axios from 'axios';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

import { FrameHtmlPreview } from './FrameHtmlPreview';

function readBlobBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function pickPdf(): Promise<PickedPdf | null> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return { fileName: file.name, fileSizeBytes: file.size, readBase64: () => readBlobBase64(file) };
}

/** A browser cannot print to a file, so the development server at `apiUrl` prints with Chromium. */
export function createBrowserCvServices(apiUrl: string): CvServices {
  return {
    HtmlPreview: FrameHtmlPreview,
    pickPdf,
    async printPdf(html) {
      const response = await axios.post<Blob>(`${apiUrl}/dev/print`, html, {
        headers: { 'Content-Type': 'text/html' },
        responseType: 'blob',
      });
      return readBlobBase64(response.data);
    },
    async sharePdf({ uri, fileName }) {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
    async readAssetBase64(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return readBlobBase64(await response.blob());
    },
  };
}
