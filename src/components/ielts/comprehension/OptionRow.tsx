import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

export type OptionStatus = { color?: string; icon: IconName; label?: string };

type OptionRowProps = { optionKey?: string; text: string; status?: OptionStatus };

/** A longer text takes the row's width, and its status label goes under it. */
const MAX_SHORT_TEXT_LENGTH = 14;

/** The look of an answer, both while it is chosen and in the review. */
export function OptionRow({ optionKey, text, status }: OptionRowProps): ReactElement {
  const isLongText = text.length > MAX_SHORT_TEXT_LENGTH;
  const statusLabel = !!status?.label && (
    <AppText variant="label" color={status.color}>
      {status.label}
    </AppText>
  );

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
      <Column gap="none" isFlexible>
        <AppText>{text}</AppText>
        {isLongText && statusLabel}
      </Column>
      {status && (
        <Row gap="xs">
          {!isLongText && statusLabel}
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
});
