import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import type { ProfileFields } from '@/domain/account/profile';

const FIELD_PROPS = {
  displayName: { label: 'Name', autoComplete: 'given-name', autoCorrect: false },
  targetRole: { label: 'Target role', placeholder: 'Staff Nurse, Product Manager…' },
} as const;

type ProfileTextFieldProps = Omit<TextFieldProps, 'label'> & {
  control: Control<ProfileFields>;
  name: keyof typeof FIELD_PROPS;
};

export function ProfileTextField(props: ProfileTextFieldProps): ReactElement {
  return <FormTextField autoCapitalize="words" {...FIELD_PROPS[props.name]} {...props} />;
}
