import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

type SortableRowProps = { title: string; note?: string; noteColor?: string; children: ReactNode };

/** A one-line item of a SortableList. `children` are its controls. */
export function SortableRow({ title, note, noteColor, children }: SortableRowProps): ReactElement {
  return (
    <Row gap="none" style={styles.row}>
      <Column gap="none" isFlexible style={styles.text}>
        <AppText variant="row">{title}</AppText>
        {!!note && (
          <AppText variant="secondary" color={noteColor}>
            {note}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  text: { paddingVertical: SPACING.sm },
});
