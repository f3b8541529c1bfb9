import { type ReactElement, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { CvFieldDefinition, CvInputKind } from '@/content/cv/entryForms';
import { useCvEditor } from '@/context/cv/CvEditorContext';
import type { CvPath } from '@/domain/cv/cvPath';
import { useCvField } from '@/hooks/cv/useCvField';

/** `onChangeText` replaces the default, which stores the text at `path`. */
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
  onChangeText,
  ...fieldProps
}: CvTextFieldProps): ReactElement {
  const editor = useCvEditor();
  const { text, issueMessage, areErrorsVisible, setText } = useCvField(path);
  // A field that starts empty shows no error until the user has left it.
  const [isTouched, setIsTouched] = useState(text !== '');
  const [hasTyped, setHasTyped] = useState(false);
  const isFilledBySuggestion = text !== '' && !hasTyped;
  const isErrorVisible = areErrorsVisible || isTouched || isFilledBySuggestion;

  function handleChangeText(inputText: string): void {
    setHasTyped(true);
    (onChangeText ?? setText)(inputText);
  }

  return (
    <TextField
      value={text}
      onChangeText={handleChangeText}
      onBlur={() => setIsTouched(true)}
      error={isErrorVisible ? issueMessage : undefined}
      autoFocus={editor.store.getState().focusPath === path}
      {...INPUT_PROPS[inputKind]}
      {...fieldProps}
    />
  );
}

type CvTextFieldsProps = { parentPath: CvPath; fields: CvFieldDefinition[] };

/** The return key moves to the next field, and closes the keyboard at the last. */
export function CvTextFields({ parentPath, fields }: CvTextFieldsProps): ReactElement {
  const inputsRef = useRef<(TextInput | null)[]>([]);

  return (
    <>
      {fields.map(({ key, ...field }, index) => {
        const isLast = index === fields.length - 1;
        return (
          <CvTextField
            key={key}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            path={`${parentPath}/${key}`}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            {...field}
          />
        );
      })}
    </>
  );
}
