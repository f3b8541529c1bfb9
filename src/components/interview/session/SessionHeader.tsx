import type { ReactElement, ReactNode } from 'react';

import { CallHeader } from '@/components/voice/CallHeader';
import { formatDuration } from '@/domain/formatting';
import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import { countMainQuestions } from '@/domain/interview/session';

import { ProblemCard } from './ProblemCard';
import { useJoinedInterview } from './SessionContext';

/** `children` is one control before the End button. A second would wrap the title in large text. */
export function SessionHeader({ children }: { children?: ReactNode }): ReactElement {
  const { state, openSheet } = useJoinedInterview();
  const { type, turns, questionCount, problem } = state.session;
  const questionNumber = Math.max(1, countMainQuestions(turns));

  return (
    <>
      <CallHeader
        title={`Question ${questionNumber} of ${questionCount}`}
        subtitle={`${INTERVIEW_TYPE_LABELS[type]} · ${formatDuration(state.elapsedSec)}`}
        stepNumber={questionNumber}
        stepCount={questionCount}
        onEnd={() => openSheet({ kind: 'end' })}
      >
        {children}
      </CallHeader>
      {problem && <ProblemCard problem={problem} />}
    </>
  );
}
