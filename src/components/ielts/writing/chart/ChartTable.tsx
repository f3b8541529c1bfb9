import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { IeltsChart } from '@/generated';

type TableRowProps = { heading: string; cells: (string | number | undefined)[]; color?: string };

function TableRow({ heading, cells, color }: TableRowProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <AppText variant="secondary" style={styles.heading}>
        {heading}
      </AppText>
      {cells.map((cell, index) => (
        <AppText key={index} variant="label" color={color} style={styles.cell}>
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

export function ChartTable({ chart: { categories, series } }: { chart: IeltsChart }): ReactElement {
  return (
    <Column gap="none">
      <TableRow heading="" cells={series.map(({ name }) => name)} color={COLORS.ielts} />
      {categories.map((category, index) => (
        <TableRow
          key={category}
          heading={category}
          cells={series.map(({ values }) => values[index])}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, borderBottomWidth: 1, borderBottomColor: COLORS.track },
  heading: { flex: 3 },
  cell: { flex: 2, textAlign: 'right' },
});
