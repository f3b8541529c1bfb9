import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Quote } from '@/components/ui/Quote';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { QuestionMark } from '@/domain/ielts/comprehension/marking';
import { QUESTION_TYPE_LABELS } from '@/domain/ielts/comprehension/questionLabels';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { MarkedAnswer } from './MarkedAnswer';

type QuestionReviewProps = {
  mark: QuestionMark;
  evidenceLabel?: string;
  /** The buttons under the evidence. */
  children: ReactNode;
};

export function QuestionReview({
  mark,
  evidenceLabel,
  children,
}: QuestionReviewProps): ReactElement {
  useAnnouncement(
    `Question ${mark.number}, ${mark.verdict === 'correct' ? 'correct' : 'incorrect'}`,
  );
  return (
    <>
      <Column gap="sm">
        <AppText variant="overline" color={COLORS.ielts}>
          {QUESTION_TYPE_LABELS[mark.question.type]}
        </AppText>
        <AppText variant="question" role="heading">
          {mark.question.prompt}
        </AppText>
      </Column>
      <MarkedAnswer mark={mark} />
      <Card>
        <Column gap="xs">
          <AppText variant="row" role="heading">
            Why
          </AppText>
          <AppText color={COLORS.textSecondary}>{mark.explanation}</AppText>
        </Column>
        <Quote text={mark.evidenceQuote} source={evidenceLabel} color={COLORS.ielts} />
        <Row gap="sm" align="flex-start" isWrapping>
          {children}
        </Row>
      </Card>
    </>
  );
}
