import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';

type StatTileProps = { value: string; label: string; color?: string };

/** Shares a Row equally with its siblings. */
export function StatTile({ value, label, color }: StatTileProps): ReactElement {
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="number" color={color} isCentered>
        {value}
      </AppText>
      <AppText variant="secondary" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
