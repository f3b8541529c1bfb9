import { type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { ANIMATION_DURATION_MS, RADII, SCREEN_GUTTER, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Stack';

type SheetProps = { title: string; isOpen: boolean; onClose(): void; children: ReactNode };

/** A modal bottom sheet. Its content mounts on opening, scrolls, and stays above the keyboard. */
export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={styles.sheet}
        >
          <Row style={styles.header}>
            <AppText variant="section" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.tabBar,
  },
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.lg },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
});
