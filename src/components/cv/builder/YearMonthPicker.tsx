import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { MONTH_LABELS, toCvDate } from '@/domain/cv/cvDates';
import type { CvDate } from '@/generated';

type YearMonthPickerProps = {
  initialDate: CvDate;
  /** How many years after the current one the first page offers. */
  futureYearCount: number;
  onSelect(date: CvDate): void;
};

type GridProps = { labels: string[]; selectedLabel?: string; onSelect(index: number): void };

const YEARS_PER_PAGE = 12;

/** The first page ends two years after a chosen year, and otherwise in the current or a future year. */
function getInitialLastYear(date: CvDate, futureYearCount: number): number {
  const chosenYear = Number.parseInt(date, 10);
  return Number.isNaN(chosenYear) ? new Date().getFullYear() + futureYearCount : chosenYear + 2;
}

function Grid({ labels, selectedLabel, onSelect }: GridProps): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {labels.map((label, index) => (
        <Button
          key={label}
          label={label}
          variant={label === selectedLabel ? 'primary' : 'secondary'}
          isSmall
          onPress={() => onSelect(index)}
          style={styles.cell}
        />
      ))}
    </Row>
  );
}

/** Asks for a year and then an optional month. The platforms' date pickers insist on a day. */
export function YearMonthPicker({
  initialDate,
  futureYearCount,
  onSelect,
}: YearMonthPickerProps): ReactElement {
  const [year, setYear] = useState<number | null>(null);
  const [lastYear, setLastYear] = useState(() => getInitialLastYear(initialDate, futureYearCount));
  const firstYear = lastYear - YEARS_PER_PAGE + 1;

  if (year !== null) {
    return (
      <>
        <Row justify="space-between">
          <Button
            label={String(year)}
            accessibilityLabel={`${year}, change year`}
            icon="chevron-back"
            variant="plain"
            isSmall
            onPress={() => setYear(null)}
          />
          <Button
            label="Year only"
            variant="plain"
            isSmall
            onPress={() => onSelect(toCvDate(year))}
          />
        </Row>
        <Grid
          labels={MONTH_LABELS}
          selectedLabel={MONTH_LABELS.find(
            (_label, index) => toCvDate(year, index) === initialDate,
          )}
          onSelect={(monthIndex) => onSelect(toCvDate(year, monthIndex))}
        />
      </>
    );
  }

  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Earlier years"
          variant="plain"
          onPress={() => setLastYear(lastYear - YEARS_PER_PAGE)}
        />
        <AppText variant="row">{`${firstYear} – ${lastYear}`}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Later years"
          variant="plain"
          onPress={() => setLastYear(lastYear + YEARS_PER_PAGE)}
        />
      </Row>
      <Grid
        labels={Array.from({ length: YEARS_PER_PAGE }, (_, index) => String(firstYear + index))}
        selectedLabel={initialDate.slice(0, 4)}
        onSelect={(index) => setYear(firstYear + index)}
      />
    </>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '22%', paddingHorizontal: 0 } });
