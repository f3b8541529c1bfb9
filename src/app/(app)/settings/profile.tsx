import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { PROFILE_OPTIONS } from '@/components/account/profileOptions';
import { ProfileTextField } from '@/components/account/ProfileTextField';
import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { PickerField } from '@/components/ui/PickerField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type ProfileFields, profileFormSchema } from '@/domain/account/profile';
import { createFormResolver } from '@/hooks/createFormResolver';
import { navigateBack } from '@/hooks/navigateBack';
import { useProfile, useSaveProfile } from '@/queries/account/profile';

const PICKER_FIELDS = [
  { name: 'level', label: 'Level' },
  { name: 'stage', label: 'Career stage' },
  { name: 'ieltsTrack', label: 'IELTS' },
] as const;

export default function EditProfileScreen(): ReactElement {
  const saveProfile = useSaveProfile();
  const { control, handleSubmit, formState } = useForm<ProfileFields>({
    resolver: createFormResolver(profileFormSchema),
    defaultValues: useProfile(),
  });
  const submitProfile = handleSubmit((fields) =>
    saveProfile.mutate(fields, { onSuccess: navigateBack }),
  );

  return (
    <Screen
      header={<ScreenHeader title="Your profile" />}
      footer={
        <Button label="Save" isLoading={saveProfile.isPending} onPress={() => submitProfile()} />
      }
    >
      <ProfileTextField control={control} name="displayName" />
      <ProfileTextField control={control} name="targetRole" />
      {PICKER_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <PickerField<string>
              label={label}
              options={PROFILE_OPTIONS[name]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <LeaveGuard isActive={formState.isDirty && (saveProfile.isIdle || saveProfile.isError)} />
    </Screen>
  );
}
