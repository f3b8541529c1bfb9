import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { RADII, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useEntranceStyle } from '@/hooks/useEntranceStyle';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SheetScrollView } from './SheetScrollView';
import { Column, Row } from './Stack';
import { ToastHost } from './ToastHost';

type SheetProps = {
  title: string;
  isOpen: boolean;
  /** Makes the sheet ask before it is dismissed. */
  hasUnsavedChanges?: boolean;
  onClose(): void;
  children: ReactNode;
};

/**
 * A modal bottom sheet. Its content mounts on opening, scrolls, and stays above the keyboard.
 *
 * - iOS cannot present one sheet while a sibling is open or closing. Change the content instead.
 * - Android ignores the keyboard request of a field with `autoFocus`.
 * - A list that contains a sheet with a field needs `keyboardShouldPersistTaps="handled"`.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  hasUnsavedChanges,
  onClose,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(SPACING.xxl);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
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
        <Animated.View onAccessibilityEscape={requestClose} style={[styles.sheet, entranceStyle]}>
          <Row style={styles.header}>
            <AppText variant="section" role="heading" style={styles.title}>
              {isConfirmingDiscard ? 'Discard your changes?' : title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={requestClose} />
          </Row>
          <SheetScrollView>
            {/* The content stays mounted, so that it keeps what was typed. */}
            <Column style={isConfirmingDiscard && styles.hidden}>{children}</Column>
            {isConfirmingDiscard && (
              <>
                <Button label="Discard" variant="danger" onPress={onClose} />
                <Button
                  label="Keep editing"
                  variant="secondary"
                  onPress={() => setIsConfirmingDiscard(false)}
                />
              </>
            )}
          </SheetScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost isActionHidden />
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
});
