import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export type HtmlPreviewProps = {
  html: string;
  /** The layout width of `html`. The page is scaled from it to the width of the view. */
  pageWidthPx: number;
  accessibilityLabel: string;
};

/** The viewport tag in `html` scales the page, and the web view supplies pinch zoom. */
export function WebViewHtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      // An origin outside the whitelist would open in the browser without reaching the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      textZoom={100}
      nestedScrollEnabled
    />
  );
}
