import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/account/signIn';

type CodeInputProps = { code: string; isInvalid: boolean; onChange(code: string): void };

/** One invisible input over six cells, so that paste and autofill work as in any field. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === code.length && styles.next, isInvalid && styles.invalid]}
          >
            <AppText variant="title" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        onChangeText={(text) => onChange(extractSignInCode(text))}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        keyboardAppearance="dark"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  next: { borderColor: COLORS.brand, backgroundColor: COLORS.brandSurface },
  invalid: { borderColor: COLORS.danger },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
