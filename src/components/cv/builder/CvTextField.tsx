import { type ReactElement, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { CvFieldDefinition, CvInputKind } from '@/content/cv/entryForms';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import type { CvPath } from '@/domain/cv/cvPath';
import { findPlaceholder } from '@/domain/cv/placeholders';
import { useCvField } from '@/hooks/cv/useCvField';

type CvTextFieldProps = TextFieldProps & { path: CvPath; inputKind?: CvInputKind };

const INPUT_PROPS: Record<CvInputKind, TextInputProps> = {
  text: {},
  title: { autoCapitalize: 'words' },
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
};

export function CvTextField({
  path,
  inputKind = 'text',
  ...fieldProps
}: CvTextFieldProps): ReactElement {
  const editor = useCvEditor();
  const { text, issueMessage, areErrorsVisible, setText } = useCvField(path);
  // A field that starts empty shows no error until the user has left it.
  const [isTouched, setIsTouched] = useState(text !== '');
  const isErrorVisible = areErrorsVisible || isTouched || !!findPlaceholder(text);

  return (
    <TextField
      value={text}
      onChangeText={setText}
      onBlur={() => setIsTouched(true)}
      error={isErrorVisible ? issueMessage : undefined}
      autoFocus={editor.store.getState().focusPath === path}
      {...INPUT_PROPS[inputKind]}
      {...fieldProps}
    />
  );
}

export function CvTextFields({
  parentPath,
  fields,
}: {
  parentPath: CvPath;
  fields: CvFieldDefinition[];
}): ReactElement {
  return (
    <>
      {fields.map(({ key, ...field }) => (
        <CvTextField key={key} path={`${parentPath}/${key}`} returnKeyType="done" {...field} />
      ))}
    </>
  );
}
