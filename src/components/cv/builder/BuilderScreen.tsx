import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { STEP_TITLES } from '@/content/cv/stepContent';
import { useCvEditor, useCvSelector } from '@/context/cv/CvEditorContext';
import { CV_STEPS, getPathStep } from '@/domain/cv/cvSteps';

import { StepNavigator } from './StepNavigator';
import { UndoBanner } from './UndoBanner';

type BuilderScreenProps = {
  /** Defaults to the title of the step. */
  title?: string;
  onBack?: () => void;
  /** Replaces the save status. */
  headerAccessory?: ReactNode;
  /** Replaces the button that leads to the next step. */
  action?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

function SaveStatus(): ReactElement {
  const hasSaveFailed = useCvSelector((state) => state.hasSaveFailed);
  const color = hasSaveFailed ? COLORS.danger : COLORS.textSecondary;
  return (
    <Row gap="xs">
      <Icon name={hasSaveFailed ? 'alert-circle-outline' : 'checkmark'} size={16} color={color} />
      <AppText variant="secondary" color={color}>
        {hasSaveFailed ? 'Not saved' : 'Saved'}
      </AppText>
    </Row>
  );
}

function ProblemBanner(): ReactElement | null {
  const editor = useCvEditor();
  const { hasSaveFailed, blockingMessage } = useCvSelector((state) => ({
    hasSaveFailed: state.hasSaveFailed,
    blockingMessage: state.isExportBlocked
      ? state.issues.find((issue) => getPathStep(issue.path) === state.step)?.message
      : undefined,
  }));

  if (hasSaveFailed) {
    // A new version object counts as an edit, which autosave writes in full.
    const action = { label: 'Try again', onPress: () => editor.edit((cv) => ({ ...cv })) };
    return <Banner tone="error" message="We couldn't save your last change." action={action} />;
  }
  if (!blockingMessage) return null;
  return <Banner tone="error" message={`Can't export yet. ${blockingMessage}.`} />;
}

function NextStepButton(): ReactElement {
  const editor = useCvEditor();
  const { step, isExportBlocked } = useCvSelector(({ step, isExportBlocked }) => ({
    step,
    isExportBlocked,
  }));
  const nextStep = (!isExportBlocked && CV_STEPS[CV_STEPS.indexOf(step) + 1]) || 'preview';

  function goToNextStep(): Promise<void> {
    editor.goToStep(nextStep);
    return editor.lockFooter();
  }

  return (
    <Button
      label={isExportBlocked ? 'Back to preview' : `Next: ${STEP_TITLES[nextStep]}`}
      trailingIcon="arrow-forward"
      onPress={goToNextStep}
    />
  );
}

function FooterAction({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useCvSelector((state) => state.isFooterLocked);
  return <View style={isLocked && styles.lockedAction}>{children}</View>;
}

/** The header and footer that every view of the builder shares. */
export function BuilderScreen({
  title,
  onBack,
  headerAccessory = <SaveStatus />,
  action = <NextStepButton />,
  isScrollable,
  children,
}: BuilderScreenProps): ReactElement {
  const step = useCvSelector((state) => state.step);

  const header = (
    <Column gap="none">
      <ScreenHeader title={title ?? STEP_TITLES[step]} onBack={onBack}>
        {headerAccessory}
      </ScreenHeader>
      <StepNavigator />
      <ProblemBanner />
    </Column>
  );
  const footer = (
    <>
      <UndoBanner />
      <FooterAction>{action}</FooterAction>
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={isScrollable}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ lockedAction: { pointerEvents: 'none' } });
