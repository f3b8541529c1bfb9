import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

export type OptionStatus = { color?: string; icon: IconName; label?: string };

type OptionRowProps = { optionKey?: string; text: string; status?: OptionStatus };

/** The look of an answer, both while it is chosen and in the review. */
export function OptionRow({ optionKey, text, status }: OptionRowProps): ReactElement {
  return (
    <Row style={[styles.row, { borderColor: status?.color ?? COLORS.border }]}>
      {!!optionKey && (
        <AppText
          variant="bodyStrong"
          color={status?.color ?? COLORS.textSecondary}
          style={styles.optionKey}
        >
          {optionKey}
        </AppText>
      )}
      <AppText style={styles.text}>{text}</AppText>
      {status && (
        <Row gap="xs">
          {!!status.label && (
            <AppText variant="label" color={status.color}>
              {status.label}
            </AppText>
          )}
          <Icon name={status.icon} color={status.color} />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    backgroundColor: COLORS.surface,
  },
  optionKey: { minWidth: 18 },
  text: { flex: 1 },
});
