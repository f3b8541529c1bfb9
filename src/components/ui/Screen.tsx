import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';

import { Glow } from './Glow';
import { OfflineBanner } from './OfflineBanner';

type ScreenProps = {
  /** Stays above the content, as a ScreenHeader or TabHeader does. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is its own list, which then takes LIST_CONTENT_STYLE. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  glowCenterY?: number;
  scrollViewProps?: Pick<
    ComponentProps<typeof KeyboardAwareScrollView>,
    'ref' | 'onScroll' | 'scrollEventThrottle'
  >;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab,
  glowCenterY,
  scrollViewProps,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;

  const footerView = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={styles.footer}
    >
      {footer}
    </View>
  );

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top + SPACING.sm, paddingBottom: bottomInset }]}
    >
      {glowCenterY !== undefined && <Glow centerY={glowCenterY} />}
      <OfflineBanner />
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + SPACING.xxl}
            extraKeyboardSpace={-bottomInset}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={LIST_CONTENT_STYLE}
            {...scrollViewProps}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.body}>
          <View style={styles.body}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xs },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    backgroundColor: COLORS.background,
  },
});

/** The gutter and spacing of a screen's scrolling content. */
export const LIST_CONTENT_STYLE = styles.content;
