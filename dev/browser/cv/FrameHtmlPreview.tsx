import type { HtmlPreviewProps } from '@/services/cv/WebViewHtmlPreview';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

/** An iframe ignores the viewport tag, so a transform scales the page to the view. */
export function FrameHtmlPreview({
  html,
  pageWidthPx,
  accessibilityLabel,
}: HtmlPreviewProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  const scale = (layout?.width ?? 0) / pageWidthPx;

  return (
    <View style={styles.container} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && scale > 0 && (
        <iframe
          title={accessibilityLabel}
          srcDoc={html}
          sandbox="allow-same-origin"
          style={{
            position: 'absolute',
            border: 0,
            width: pageWidthPx,
            height: layout.height / scale,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
