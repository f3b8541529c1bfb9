import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Column, Row } from './Stack';

type LabeledBarProps = {
  label: string;
  valueText: string;
  fraction: number;
  color?: string;
  /** Shown under the bar. It also selects the larger type. */
  comment?: string;
};

export function LabeledBar({ label, valueText, comment, ...bar }: LabeledBarProps): ReactElement {
  const variant = comment ? 'row' : 'label';

  return (
    <Column gap="xs" accessible>
      <Row gap="sm">
        <AppText variant={variant} style={styles.label}>
          {label}
        </AppText>
        <AppText variant={variant} color={comment ? bar.color : undefined}>
          {valueText}
        </AppText>
      </Row>
      <ProgressBar {...bar} />
      {!!comment && <AppText variant="secondary">{comment}</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
