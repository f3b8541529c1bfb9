import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Quote } from '@/components/ui/Quote';
import { Column } from '@/components/ui/Stack';
import { getTurnTitle } from '@/domain/interview/report';
import type { SessionTurn } from '@/domain/interview/session';
import type { InterviewObservation } from '@/generated';

import { CardHeading } from './CardHeading';

type ObservationsCardProps = {
  title: string;
  icon: IconName;
  color: string;
  observations: InterviewObservation[];
  turns: SessionTurn[];
};

export function ObservationsCard({
  observations,
  turns,
  ...heading
}: ObservationsCardProps): ReactElement | null {
  if (observations.length === 0) return null;

  return (
    <Card>
      <CardHeading {...heading} />
      {observations.map(({ text, quote }, index) => (
        <Column key={index} gap="sm">
          <AppText>{text}</AppText>
          {quote && (
            <Quote
              text={quote.text}
              source={getTurnTitle(turns, quote.turnIndex)}
              color={heading.color}
            />
          )}
        </Column>
      ))}
    </Card>
  );
}
