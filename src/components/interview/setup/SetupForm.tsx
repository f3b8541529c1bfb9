import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { PROFILE_OPTIONS } from '@/components/account/profileOptions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { buildChoices } from '@/components/ui/choice';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { COLORS } from '@/constants/colors';
import { describeTailoring, type SetupFields } from '@/domain/interview/setupForm';
import { useInterviewSetup } from '@/hooks/interview/useInterviewSetup';
import { useIsOnline } from '@/hooks/useIsOnline';

import { InterviewTypeGrid } from './InterviewTypeGrid';
import { QuestionCountStepper } from './QuestionCountStepper';
import { TailoringSheet } from './TailoringSheet';

const MODE_OPTIONS = buildChoices({ voice: 'Voice', text: 'Text' });

export function SetupHeader(): ReactElement {
  return (
    <ScreenHeader title="New interview">
      <IconButton
        icon="time-outline"
        label="Past interviews"
        onPress={() => router.navigate('/interview/history')}
      />
    </ScreenHeader>
  );
}

export function SetupForm({ defaultValues }: { defaultValues: SetupFields }): ReactElement {
  const { form, isStarting, hasUnsavedJobDescription, startInterview } =
    useInterviewSetup(defaultValues);
  const { control, setValue } = form;
  const fields = { ...defaultValues, ...useWatch({ control }) };
  const isOnline = useIsOnline();
  const [isTailoring, setIsTailoring] = useState(false);
  const submitForm = form.handleSubmit(startInterview, (errors) =>
    setIsTailoring(!!(errors.company ?? errors.jobDescription)),
  );

  return (
    <Screen
      header={<SetupHeader />}
      footer={
        <>
          {!isOnline && (
            <AppText variant="secondary" isCentered>
              An interview needs a connection.
            </AppText>
          )}
          <Button
            label="Start interview"
            trailingIcon="arrow-forward"
            isDisabled={!isOnline}
            isLoading={isStarting}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <InterviewTypeGrid value={fields.type} onChange={(type) => setValue('type', type)} />
      <FormTextField
        control={control}
        name="role"
        label="Role"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PickerField
        label="Level"
        options={PROFILE_OPTIONS.level}
        value={fields.level}
        onChange={(level) => setValue('level', level)}
      />
      <QuestionCountStepper
        value={fields.questionCount}
        onChange={(questionCount) => setValue('questionCount', questionCount)}
      />
      <SegmentedControl
        label="How you answer"
        options={MODE_OPTIONS}
        value={fields.mode}
        onChange={(mode) => setValue('mode', mode)}
      />
      <ListRow
        icon="briefcase-outline"
        iconColor={COLORS.interview}
        title="Tailor it to a job"
        subtitle={describeTailoring(fields)}
        onPress={() => setIsTailoring(true)}
      />
      <TailoringSheet form={form} isOpen={isTailoring} onClose={() => setIsTailoring(false)} />
      <LeaveGuard
        isActive={hasUnsavedJobDescription}
        title="Discard the job advert?"
        message="It is only saved once you start the interview."
      />
    </Screen>
  );
}
