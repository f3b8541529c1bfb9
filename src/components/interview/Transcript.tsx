import { Fragment, type ReactElement, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { TranscriptBubble } from '@/components/voice/TranscriptBubble';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import {
  getQuestionNumber,
  type InterviewSession,
  isAnswered,
  type SessionTurn,
} from '@/domain/interview/session';

import { InterviewerBubble } from './InterviewerBubble';

type TranscriptProps = {
  session: Pick<InterviewSession, 'type' | 'turns'>;
  /** A control under an answer's text. */
  renderAnswerAction?: (turn: SessionTurn) => ReactNode;
};

/** Every question, clarification and sent answer, in order. It does not scroll by itself. */
export function Transcript({ session, renderAnswerAction }: TranscriptProps): ReactElement {
  const { name } = INTERVIEWERS[session.type];
  const getLabel = ({ isFollowUp, index }: SessionTurn): string =>
    isFollowUp ? 'Follow-up' : `Question ${getQuestionNumber(session.turns, index)}`;

  return (
    <Column>
      {session.turns.map((turn) => (
        <Fragment key={turn.index}>
          <InterviewerBubble name={name} label={getLabel(turn)}>
            <AppText variant="reading">{turn.question}</AppText>
          </InterviewerBubble>
          {turn.clarifications.map(({ question, answer }, index) => (
            <Fragment key={index}>
              <TranscriptBubble label="You asked">
                <AppText>{question}</AppText>
              </TranscriptBubble>
              <InterviewerBubble name={name}>
                <AppText variant="reading">{answer}</AppText>
              </InterviewerBubble>
            </Fragment>
          ))}
          {turn.status === 'skipped' && (
            <Row justify="flex-end">
              <Chip icon="play-skip-forward-outline" label="Skipped" />
            </Row>
          )}
          {isAnswered(turn) && (
            <TranscriptBubble>
              <AppText>{turn.answerText}</AppText>
              {renderAnswerAction?.(turn)}
            </TranscriptBubble>
          )}
        </Fragment>
      ))}
    </Column>
  );
}
