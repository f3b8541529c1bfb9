import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/layout';
import { STEP_TITLES } from '@/content/cv/stepContent';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { CV_STEPS } from '@/domain/cv/cvSteps';
import { type CvStepStatus, getStepStatus } from '@/domain/cv/validateCv';
import type { CvStep } from '@/generated';
import { playHaptic } from '@/services/haptics';

const STATUS_ROWS: Record<CvStepStatus, { subtitle: string; icon: IconName; iconColor: string }> = {
  complete: { subtitle: 'Complete', icon: 'checkmark', iconColor: COLORS.success },
  invalid: { subtitle: 'Needs attention', icon: 'alert', iconColor: COLORS.danger },
  empty: { subtitle: 'Not done yet', icon: 'ellipse-outline', iconColor: COLORS.textMuted },
};

/** One segment per step, red where export is blocked. It opens a list that leads to any step. */
export function StepNavigator(): ReactElement {
  const editor = useCvEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentIndex = useCvSelector((state) => CV_STEPS.indexOf(state.step));
  const statuses = useCvSelector(({ cv, issues }) =>
    CV_STEPS.map((step) => getStepStatus(cv.content, issues, step)),
  );
  // An entry that is still being written is not yet a mistake.
  const isWritingEntry = useCvSelector((state) => !!state.openEntryPath && !state.areErrorsVisible);
  const position = `${currentIndex + 1} of ${CV_STEPS.length}`;

  function selectStep(step: CvStep): void {
    playHaptic('selection');
    setIsSheetOpen(false);
    editor.goToStep(step);
  }

  return (
    <>
      <Touchable
        aria-label={`All steps, ${position}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.bar}
      >
        {CV_STEPS.map((step, index) => (
          <View
            key={step}
            style={[
              styles.segment,
              index <= currentIndex && styles.reachedSegment,
              statuses[index] === 'invalid' &&
                !(isWritingEntry && index === currentIndex) &&
                styles.invalidSegment,
            ]}
          />
        ))}
        <AppText variant="label" color={COLORS.textSecondary} style={styles.position}>
          {position}
        </AppText>
        <Icon name="chevron-down" size={16} color={COLORS.textSecondary} />
      </Touchable>
      <Sheet title="All steps" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Column gap="sm">
          {CV_STEPS.map((step, index) => (
            <ListRow
              key={step}
              title={STEP_TITLES[step]}
              {...STATUS_ROWS[statuses[index] ?? 'empty']}
              onPress={() => selectStep(step)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.track },
  reachedSegment: { backgroundColor: COLORS.brand },
  invalidSegment: { backgroundColor: COLORS.danger },
  position: { marginLeft: SPACING.sm },
});
