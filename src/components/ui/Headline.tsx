import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { COLORS } from '@/constants/colors';

import { AppText } from './AppText';
import { Column } from './Stack';

type HeadlineProps = {
  /** Words between asterisks take the brand colour. Never pass user text. */
  text: string;
  description?: string;
  isCentered?: boolean;
};

export function Headline({ text, description, isCentered }: HeadlineProps): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="title" role="heading" isCentered={isCentered}>
        {text.split('*').map((part, index) => (
          <Text key={index} style={index % 2 === 1 && { color: COLORS.brand }}>
            {part}
          </Text>
        ))}
      </AppText>
      {!!description && (
        <AppText color={COLORS.textSecondary} isCentered={isCentered}>
          {description}
        </AppText>
      )}
    </Column>
  );
}
