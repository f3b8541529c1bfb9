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
import { STEP_CONTENT } from '@/content/cv/stepContent';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { CV_STEPS } from '@/domain/cv/cvSteps';
import { type CvStepStatus, getStepStatus } from '@/domain/cv/validateCv';
import type { CvStep } from '@/generated';
import { playHaptic } from '@/services/haptics';

const STATUS_STYLES: Record<
  CvStepStatus,
  {
    label: string;
    icon: IconName;
    iconColor: string;
    segmentColor: string;
    currentSegmentColor?: string;
  }
> = {
  complete: {
    label: 'Complete',
    icon: 'checkmark',
    iconColor: COLORS.success,
    segmentColor: COLORS.brand,
  },
  invalid: {
    label: 'Needs attention',
    icon: 'alert',
    iconColor: COLORS.danger,
    segmentColor: COLORS.danger,
  },
  empty: {
    label: 'Not done yet',
    icon: 'ellipse-outline',
    iconColor: COLORS.textMuted,
    segmentColor: COLORS.track,
    currentSegmentColor: COLORS.textMuted,
  },
};

/** One segment per step, coloured by its status. It opens a list that leads to any step. */
export function StepNavigator(): ReactElement {
  const editor = useCvEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentStep = useCvSelector((state) => state.step);
  const statuses = useCvSelector(({ cv, issues }) =>
    CV_STEPS.map((step) => getStepStatus(cv.content, issues, step)),
  );
  const steps = CV_STEPS.map((step, index) => ({
    step,
    ...STATUS_STYLES[statuses[index] ?? 'empty'],
  }));
  const position = `${CV_STEPS.indexOf(currentStep) + 1} of ${CV_STEPS.length}`;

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
        {steps.map(({ step, segmentColor, currentSegmentColor = segmentColor }) => (
          <View
            key={step}
            style={[
              styles.segment,
              { backgroundColor: segmentColor },
              step === currentStep && [
                styles.currentSegment,
                { backgroundColor: currentSegmentColor },
              ],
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
          {steps.map(({ step, label, icon, iconColor }) => (
            <ListRow
              key={step}
              icon={icon}
              iconColor={iconColor}
              title={STEP_CONTENT[step].title}
              subtitle={label}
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
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
  currentSegment: { height: 10 },
  position: { marginLeft: SPACING.sm },
});
