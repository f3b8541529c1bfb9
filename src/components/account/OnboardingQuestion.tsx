import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { OptionList } from '@/components/ui/OptionList';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import type { ProfileFields } from '@/domain/account/profile';

import { PROFILE_OPTIONS } from './profileOptions';
import { ProfileTextField } from './ProfileTextField';

const HEADLINES: Record<keyof ProfileFields, { text: string; description: string }> = {
  displayName: {
    text: 'What should we *call you*?',
    description: 'Your interviewer will greet you by this name.',
  },
  stage: {
    text: 'Where are you in your *career*?',
    description: 'Questions and CV tips will fit your situation.',
  },
  targetRole: {
    text: 'Which *role* are you aiming for?',
    description: 'Any job title works. You can pick another for each interview.',
  },
  level: {
    text: 'How much *experience* do you have?',
    description: 'Your interviewer pitches every question at this level.',
  },
  ieltsTrack: {
    text: 'Are you preparing for *IELTS*?',
    description: 'Reading and writing tasks differ between the two tests.',
  },
};

type OnboardingQuestionProps = {
  fieldName: keyof ProfileFields;
  control: Control<ProfileFields>;
  onSubmit(): void;
};

export function OnboardingQuestion({
  fieldName,
  control,
  onSubmit,
}: OnboardingQuestionProps): ReactElement {
  const headline = HEADLINES[fieldName];

  return (
    <Column gap="xl" style={styles.question}>
      <Headline {...headline} />
      {fieldName === 'displayName' || fieldName === 'targetRole' ? (
        <ProfileTextField
          control={control}
          name={fieldName}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
        />
      ) : (
        <Controller
          control={control}
          name={fieldName}
          render={({ field }) => (
            <OptionList<string>
              label={headline.text.replaceAll('*', '')}
              options={PROFILE_OPTIONS[fieldName]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ question: { paddingTop: SPACING.lg } });
