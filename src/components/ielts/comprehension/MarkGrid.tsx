import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { QuestionMark } from '@/domain/ielts/comprehension/marking';

import { MarkButton } from './MarkButton';

type MarkGridProps = { marks: QuestionMark[]; onSelect(mark: QuestionMark): void };

/** Every mark of a set at once, five to a row. */
export function MarkGrid({ marks, onSelect }: MarkGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Questions by number" style={styles.grid}>
      {marks.map((mark) => (
        <View key={mark.number} style={styles.cell}>
          <MarkButton mark={mark} isSelected={false} onSelect={() => onSelect(mark)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  // Five cells of 20% can round to more than the row's width, which would wrap the fifth.
  cell: { flexBasis: '19%', flexGrow: 1, alignItems: 'center' },
});
