import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { SpeakerQuestion } from '@/components/voice/SpeakerQuestion';
import { LiveTranscript } from '@/components/voice/TranscriptBubble';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import type { SessionTurn } from '@/domain/interview/session';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

import { InterviewerBubble } from '../InterviewerBubble';
import { useJoinedInterview } from './SessionContext';

/** The transcript bubble's label and padding, and the gap above it. */
const BUBBLE_FRAME_HEIGHT = 70;
/** One line at 130% text size. */
const MIN_TRANSCRIPT_HEIGHT = 34;
/** A longer question takes smaller type and the full width, so that the transcript stays in view. */
const MAX_LARGE_QUESTION_LENGTHS = { tallWindow: 200, shortWindow: 110 };
/** So does any question when a banner leaves less than this height. */
const MIN_LARGE_QUESTION_PANEL_HEIGHT = 260;

/** `height` is not positive until the panel has been measured. */
type AnswerPanelProps = { turn: SessionTurn; height: number };

/** The call while it is the candidate's turn. The transcript takes the height that is left. */
export function AnswerPanel({ turn, height }: AnswerPanelProps): ReactElement {
  const { state, controller } = useJoinedInterview();
  const [questionHeight, setQuestionHeight] = useState(0);
  const { name } = INTERVIEWERS[state.session.type];
  const maxLargeLength =
    MAX_LARGE_QUESTION_LENGTHS[useIsTallWindow() ? 'tallWindow' : 'shortWindow'];
  const isCompact =
    turn.question.length > maxLargeLength ||
    (height > 0 && height < MIN_LARGE_QUESTION_PANEL_HEIGHT);
  const clarification = turn.clarifications.at(-1);

  return (
    <>
      <Column onLayout={(event) => setQuestionHeight(event.nativeEvent.layout.height)}>
        {isCompact ? (
          <AppText variant="bodyStrong">{turn.question}</AppText>
        ) : (
          <SpeakerQuestion speakerName={name} question={turn.question} />
        )}
        {clarification && (
          <InterviewerBubble name={name}>
            <AppText>{clarification.answer}</AppText>
          </InterviewerBubble>
        )}
      </Column>
      <LiveTranscript
        recorder={controller.call.getCurrentRecorder()}
        maxHeight={Math.max(MIN_TRANSCRIPT_HEIGHT, height - questionHeight - BUBBLE_FRAME_HEIGHT)}
      />
    </>
  );
}
