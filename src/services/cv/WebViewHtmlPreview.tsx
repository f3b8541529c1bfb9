import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export type HtmlPreviewProps = {
  html: string;
  /** The layout width of `html`. The page is scaled from it to the width of the view. */
  pageWidthPx: number;
  /** The view is wider than its parent, which scrolls it sideways. */
  isZoomed: boolean;
  accessibilityLabel: string;
};

/** The viewport tag in `html` scales the page, and the web view supplies pinch zoom. */
export function WebViewHtmlPreview({
  html,
  isZoomed,
  accessibilityLabel,
}: HtmlPreviewProps): ReactElement {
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
      // On Android this takes every drag from the parent scroll views, the sideways ones too.
      nestedScrollEnabled={!isZoomed}
    />
  );
}
