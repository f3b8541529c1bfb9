import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { FONTS, MAX_FONT_SCALE } from '@/constants/typography';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';

/** `maxLength` is left out because it silently cuts pasted text; pass an `error` instead. */
export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, 'maxLength'> & { ref?: Ref<TextInput> };

export function TextField({
  label,
  error,
  hint,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame {...{ label, error, hint, containerStyle, isFocused }}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={COLORS.textMuted}
        selectionColor={COLORS.brand}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    // The input extends under the label, so that the whole box is its touch target.
    marginTop: -28,
    paddingTop: 30,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    fontFamily: FONTS.body,
    fontSize: 16,
    color: COLORS.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    marginTop: 0,
    paddingTop: 2,
    lineHeight: 23,
    textAlignVertical: 'top',
  },
});
