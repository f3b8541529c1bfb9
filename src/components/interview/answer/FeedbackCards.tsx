import type { ReactElement } from 'react';

import { RewriteText } from '@/components/cv/RewriteText';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Quote } from '@/components/ui/Quote';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { AnswerFeedback } from '@/generated';

import { AnswerScore } from './AnswerScore';
import { CardHeading } from '../report/CardHeading';

export function FeedbackCards({ feedback }: { feedback: AnswerFeedback }): ReactElement {
  const { score, summary, factualErrors, suggestedAnswer } = feedback;

  return (
    <>
      {factualErrors.length > 0 && (
        <Card>
          <CardHeading title="Check your facts" icon="alert-circle" color={COLORS.danger} />
          {factualErrors.map(({ quote, correction }, index) => (
            <Column key={index} gap="sm">
              {quote && <Quote text={quote.text} color={COLORS.danger} />}
              <AppText>{correction}</AppText>
            </Column>
          ))}
        </Card>
      )}
      <Card>
        <Row>
          <Column isFlexible>
            <CardHeading title="Feedback" icon="chatbubble-ellipses" color={COLORS.interview} />
          </Column>
          <AnswerScore score={score} />
        </Row>
        <AppText>{summary}</AppText>
      </Card>
      <Card variant="featured">
        <AppText variant="overline" role="heading" color={COLORS.brandText}>
          A stronger version
        </AppText>
        <RewriteText variant="reading" text={suggestedAnswer} selectable />
        {suggestedAnswer.includes('[') && (
          <AppText variant="secondary">Fill the brackets with your own facts.</AppText>
        )}
      </Card>
    </>
  );
}
