import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Column } from './Stack';

export type FieldFrameProps = {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
};

/** The box, label and message that every form field shares. */
export function FieldFrame({
  label,
  error,
  hint,
  containerStyle,
  isFocused,
  children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const message = error || hint;

  return (
    <Column gap="xs" style={containerStyle}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <AppText variant="secondary" aria-hidden style={styles.label}>
          {label}
        </AppText>
        {children}
      </View>
      {!!message && (
        <AppText
          variant="secondary"
          color={error ? COLORS.danger : undefined}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: COLORS.brand },
  invalid: { borderColor: COLORS.danger },
  label: { paddingTop: 10, paddingHorizontal: SPACING.lg },
  message: { paddingHorizontal: SPACING.lg },
});
