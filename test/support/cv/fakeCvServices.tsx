import { Text } from 'react-native';

import type { CvServices } from '@/services/cv/cvServices';
import type { HtmlPreviewProps } from '@/services/cv/WebViewHtmlPreview';

/** "%PDF-1.7" */
export const FAKE_PDF_BASE64 = 'JVBERi0xLjc=';

function FakeHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
  return <Text accessibilityLabel={accessibilityLabel}>{html}</Text>;
}

/** Every function is a Jest mock. `pickPdf` reports a cancellation until a test sets a result. */
export function createFakeCvServices(): jest.Mocked<CvServices> {
  return {
    HtmlPreview: FakeHtmlPreview,
    pickPdf: jest.fn().mockResolvedValue(null),
    printPdf: jest.fn().mockResolvedValue(FAKE_PDF_BASE64),
    sharePdf: jest.fn().mockResolvedValue(undefined),
    readAssetBase64: jest.fn().mockResolvedValue(''),
  };
}
