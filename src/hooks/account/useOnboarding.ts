import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { type ProfileFields, profileFormSchema } from '@/domain/account/profile';
import { createFormResolver } from '@/hooks/createFormResolver';
import { useSaveProfile } from '@/queries/account/profile';

import { useAndroidBackButton } from '../useAndroidBackButton';
import { useAuthController } from './useAuth';

const STEP_FIELD_NAMES = ['displayName', 'stage', 'targetRole', 'level', 'ieltsTrack'] as const;

type Onboarding = {
  control: Control<ProfileFields>;
  fieldName: keyof ProfileFields;
  stepNumber: number;
  stepCount: number;
  hasAnswer: boolean;
  isSaving: boolean;
  submitStep(): Promise<void>;
  goBack(): void;
};

export function useOnboarding(): Onboarding {
  const authController = useAuthController();
  const saveProfile = useSaveProfile();
  const [stepIndex, setStepIndex] = useState(0);
  const form = useForm<ProfileFields>({
    resolver: createFormResolver(profileFormSchema),
    defaultValues: { displayName: '', targetRole: '' },
    mode: 'onTouched',
  });
  const values = useWatch({ control: form.control });
  const fieldName = STEP_FIELD_NAMES[stepIndex] ?? 'displayName';

  async function submitStep(): Promise<void> {
    if (!(await form.trigger(fieldName))) return;
    if (stepIndex < STEP_FIELD_NAMES.length - 1) setStepIndex(stepIndex + 1);
    else await form.handleSubmit((fields) => saveProfile.mutate(fields))();
  }

  function goBack(): void {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else void authController.signOut();
  }
  useAndroidBackButton(stepIndex > 0 ? goBack : null);

  return {
    control: form.control,
    fieldName,
    stepNumber: stepIndex + 1,
    stepCount: STEP_FIELD_NAMES.length,
    hasAnswer: Boolean(values[fieldName]),
    isSaving: saveProfile.isPending,
    submitStep,
    goBack,
  };
}
