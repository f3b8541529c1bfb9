import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';

type PromptCardProps = {
  overline: string;
  title: string;
  message: string;
  actionLabel: string;
  onPress(): unknown;
};

/** The next thing to do, at the top of Home. */
export function PromptCard({
  overline,
  title,
  message,
  actionLabel,
  onPress,
}: PromptCardProps): ReactElement {
  return (
    <Card variant="featured">
      <Column gap="xs">
        <AppText variant="overline" color={COLORS.brandText}>
          {overline}
        </AppText>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        <AppText color={COLORS.textSecondary}>{message}</AppText>
      </Column>
      <Column align="flex-start">
        <Button label={actionLabel} trailingIcon="arrow-forward" isSmall onPress={onPress} />
      </Column>
    </Card>
  );
}
