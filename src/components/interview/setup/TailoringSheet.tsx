import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CvPicker } from '@/components/cv/CvPicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { COLORS } from '@/constants/colors';
import { applyCv, type SetupFields } from '@/domain/interview/setupForm';

type TailoringSheetProps = { form: UseFormReturn<SetupFields>; isOpen: boolean; onClose(): void };

export function TailoringSheet({ form, isOpen, onClose }: TailoringSheetProps): ReactElement {
  const { control, getValues, reset } = form;
  const cvId = useWatch({ control, name: 'cvId' });

  return (
    <Sheet title="Tailor it to a job" isOpen={isOpen} onClose={onClose}>
      <AppText color={COLORS.textSecondary}>
        Your questions and your report will draw on whatever you add.
      </AppText>
      <CvPicker
        cvId={cvId}
        onChange={(cv) => reset(applyCv(getValues(), cv), { keepDefaultValues: true })}
      />
      <FormTextField
        control={control}
        name="company"
        label="Company (optional)"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="jobDescription"
        label="Job advert (optional)"
        placeholder="Paste the advert here"
        multiline
        style={styles.jobDescriptionInput}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ jobDescriptionInput: { height: 150 } });
