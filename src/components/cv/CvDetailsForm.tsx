import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { targetRoleRule } from '@/domain/account/profile';
import { createCvNameSchema, type CvDetails } from '@/domain/cv/cvVersion';
import { jobDescriptionRule } from '@/domain/jobDescriptionRule';
import { createFormResolver } from '@/hooks/createFormResolver';
import { playHaptic } from '@/services/haptics';

type CvDetailsFormProps = {
  fields: (keyof CvDetails)[];
  initialDetails: CvDetails;
  takenNames: string[];
  isJobDescriptionRequired?: boolean;
  submitLabel: string;
  onDirtyChange(isDirty: boolean): void;
  onSubmit(details: CvDetails): Promise<void>;
};

export function CvDetailsForm({
  fields,
  initialDetails,
  takenNames,
  isJobDescriptionRequired,
  submitLabel,
  onDirtyChange,
  onSubmit,
}: CvDetailsFormProps): ReactElement {
  const schema = z.object({
    name: createCvNameSchema(takenNames),
    targetRole: targetRoleRule,
    jobDescription: isJobDescriptionRequired
      ? jobDescriptionRule.refine((text) => text !== '', 'Paste the job advert')
      : jobDescriptionRule,
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(schema),
    defaultValues: initialDetails,
  });
  const saveError = formState.errors.root?.message;
  useEffect(() => onDirtyChange(formState.isDirty), [formState.isDirty, onDirtyChange]);

  const submit = handleSubmit(
    (details) =>
      onSubmit(details).catch(() =>
        setError('root', { message: "We couldn't save that. Please try again." }),
      ),
    () => playHaptic('warning'),
  );

  return (
    <>
      {fields.includes('name') && (
        <FormTextField
          control={control}
          name="name"
          label="CV name"
          hint="Only you see this name."
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={fields.length === 1 ? () => submit() : undefined}
        />
      )}
      {fields.includes('targetRole') && (
        <FormTextField
          control={control}
          name="targetRole"
          label="Target role"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
      {fields.includes('jobDescription') && (
        <FormTextField
          control={control}
          name="jobDescription"
          label={isJobDescriptionRequired ? 'Job advert' : 'Job advert (optional)'}
          placeholder="Paste it here to guide suggestions"
          multiline
          style={styles.jobDescription}
        />
      )}
      {!!saveError && <Banner tone="error" message={saveError} />}
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={() => submit()} />
    </>
  );
}

const styles = StyleSheet.create({ jobDescription: { maxHeight: 160 } });
