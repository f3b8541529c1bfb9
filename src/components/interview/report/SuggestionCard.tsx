import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipButton } from '@/components/ui/Chip';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { getTurnTitle } from '@/domain/interview/report';
import type { InterviewSession } from '@/domain/interview/session';
import type { InterviewSuggestion } from '@/generated';
import { getRetryHref } from '@/hooks/interview/interviewRoutes';

type SuggestionCardProps = { session: InterviewSession; suggestion: InterviewSuggestion };

export function SuggestionCard({ session, suggestion }: SuggestionCardProps): ReactElement {
  const { title, text, turnIndex } = suggestion;

  return (
    <Card>
      <Row align="flex-start">
        <IconBadge
          icon={turnIndex === undefined ? 'bulb-outline' : 'flag-outline'}
          color={COLORS.interview}
        />
        <Column gap="xs" align="flex-start" isFlexible>
          <AppText variant="row">{title}</AppText>
          <AppText color={COLORS.textSecondary}>{text}</AppText>
          {turnIndex !== undefined && (
            <ChipButton
              icon="refresh"
              label={`Retry ${getTurnTitle(session.turns, turnIndex).toLowerCase()}`}
              color={COLORS.brandText}
              onPress={() => router.navigate(getRetryHref({ sessionId: session.id, turnIndex }))}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
