import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { COLORS, getTint } from '@/constants/colors';
import { splitRewrite } from '@/domain/cv/splitRewrite';

type RewriteTextProps = AppTextProps & {
  text: string;
  /** When set, the words that it lacks are highlighted. */
  originalText?: string;
};

/** CV text with its placeholders in the brand colour. */
export function RewriteText({
  text,
  originalText = '',
  ...textProps
}: RewriteTextProps): ReactElement {
  return (
    <AppText {...textProps}>
      {splitRewrite(originalText, text).map((segment, index) => (
        <Text key={index} style={styles[segment.kind]}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  retained: {},
  added: { backgroundColor: getTint(COLORS.success), borderRadius: 4 },
  placeholder: { color: COLORS.brandText },
});
