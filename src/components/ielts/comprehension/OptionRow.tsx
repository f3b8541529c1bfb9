import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

export type OptionStatus = { color?: string; icon: IconName; label?: string };

type OptionRowProps = { optionKey?: string; text: string; status?: OptionStatus };

/** The look of an answer, both while it is chosen and in the review. */
export function OptionRow({ optionKey, text, status }: OptionRowProps): ReactElement {
  // A lettered option can be a whole sentence, which needs the row's width.
  const isLabelBelow = !!optionKey;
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
        {isLabelBelow && statusLabel}
      </Column>
      {status && (
        <Row gap="xs">
          {!isLabelBelow && statusLabel}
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
