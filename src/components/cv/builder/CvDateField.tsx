import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { formatCvDate, PRESENT_DATE } from '@/domain/cv/cvDates';
import type { CvPath } from '@/domain/cv/cvPath';
import type { CvDate } from '@/generated';
import { useCvField } from '@/hooks/cv/useCvField';
import { playHaptic } from '@/services/haptics';

import { YearMonthPicker } from './YearMonthPicker';

type CvDateFieldProps = {
  path: CvPath;
  label: string;
  canBePresent: boolean;
  futureYearCount?: number;
};

export function CvDateField({
  path,
  label,
  canBePresent,
  futureYearCount = 0,
}: CvDateFieldProps): ReactElement {
  const { text: date, issueMessage, areErrorsVisible, setText: setDate } = useCvField(path);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatCvDate(date) || 'Choose';

  function selectDate(selectedDate: CvDate): void {
    playHaptic('selection');
    setDate(selectedDate);
    setIsSheetOpen(false);
  }

  return (
    <FieldFrame
      label={label}
      error={areErrorsVisible || date ? issueMessage : undefined}
      containerStyle={styles.field}
    >
      <Row aria-hidden gap="xs" justify="space-between" style={styles.value}>
        <AppText variant="reading" color={date ? COLORS.text : COLORS.textMuted}>
          {dateText}
        </AppText>
        <Icon name="calendar-outline" size={18} color={COLORS.textSecondary} />
      </Row>
      <Touchable
        aria-label={`${label}, ${dateText}`}
        onPress={() => setIsSheetOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {canBePresent && (
          <Button label="Present" isSmall onPress={() => selectDate(PRESENT_DATE)} />
        )}
        <YearMonthPicker
          initialDate={date}
          futureYearCount={futureYearCount}
          onSelect={selectDate}
        />
        {!!date && (
          <Button label="Remove date" variant="plain" isSmall onPress={() => selectDate('')} />
        )}
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 150 },
  value: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
