import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { ANIMATION_DURATION_MS, RADII, SCREEN_GUTTER, SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

type SheetProps = {
  title: string;
  isOpen: boolean;
  /** Makes the sheet ask before it is dismissed. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
  children: ReactNode;
};

/** A modal bottom sheet. Its content mounts on opening, scrolls, and stays above the keyboard. */
export function Sheet({
  title,
  isOpen,
  hasUnsavedChanges,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!isOpen) return null;

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }

  function discardChanges(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={requestClose}
          style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          onAccessibilityEscape={requestClose}
          style={styles.sheet}
        >
          <Row style={styles.header}>
            <AppText variant="section" role="heading" style={styles.title}>
              {isConfirmingDiscard ? 'Discard your changes?' : title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={requestClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {/* The content stays mounted, so that it keeps what was typed. */}
            <Column style={isConfirmingDiscard && styles.hidden}>{children}</Column>
            {isConfirmingDiscard && (
              <>
                <Button label="Discard" variant="danger" onPress={discardChanges} />
                <Button
                  label="Keep editing"
                  variant="secondary"
                  onPress={() => setIsConfirmingDiscard(false)}
                />
              </>
            )}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: COLORS.backdrop },
  hidden: { display: 'none' },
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
