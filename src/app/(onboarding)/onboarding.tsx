import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingQuestion } from '@/components/account/OnboardingQuestion';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column } from '@/components/ui/Stack';
import { StepProgress } from '@/components/ui/StepProgress';
import { useOnboarding } from '@/hooks/account/useOnboarding';
import { useProfileQuery } from '@/queries/account/profile';

export default function OnboardingScreen(): ReactElement {
  const { data: profile } = useProfileQuery();
  const onboarding = useOnboarding();
  const { stepNumber, stepCount, fieldName } = onboarding;

  if (profile) return <Redirect href="/" />;

  return (
    <Screen
      header={
        <ScreenHeader onBack={onboarding.goBack}>
          <Column isFlexible>
            <StepProgress stepNumber={stepNumber} stepCount={stepCount} />
          </Column>
        </ScreenHeader>
      }
      footer={
        <Button
          label={stepNumber === stepCount ? 'Finish' : 'Continue'}
          trailingIcon="arrow-forward"
          isDisabled={!onboarding.hasAnswer}
          isLoading={onboarding.isSaving}
          onPress={onboarding.submitStep}
        />
      }
    >
      <OnboardingQuestion
        key={fieldName}
        fieldName={fieldName}
        control={onboarding.control}
        onSubmit={onboarding.submitStep}
      />
    </Screen>
  );
}
