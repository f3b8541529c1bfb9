import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { LiveTranscript } from '@/components/voice/TranscriptBubble';
import { SpeakerQuestion } from '@/components/voice/SpeakerQuestion';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import type { SessionTurn } from '@/domain/interview/session';

import { InterviewerBubble } from '../InterviewerBubble';
import { useJoinedInterview } from './SessionContext';

/** The call while it is the candidate's turn. */
export function AnswerStage({ turn }: { turn: SessionTurn }): ReactElement {
  const { state, controller } = useJoinedInterview();
  const { name } = INTERVIEWERS[state.session.type];
  const clarification = turn.clarifications.at(-1);

  return (
    <>
      <SpeakerQuestion speakerName={name} question={turn.question} />
      {clarification && (
        <InterviewerBubble name={name}>
          <AppText>{clarification.answer}</AppText>
        </InterviewerBubble>
      )}
      <LiveTranscript recorder={controller.call.getCurrentRecorder()} />
    </>
  );
}
