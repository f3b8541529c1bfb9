import type { InterviewReportRequest, InterviewTurn, InterviewTurnRequest } from '@/generated';

import type { InterviewSession, SessionTurn } from './session';

type SetupFields = Omit<InterviewReportRequest, 'mode' | 'turns'>;

/** The fields that every interview request carries. */
export function buildSetupFields(session: InterviewSession): SetupFields {
  return {
    sessionId: session.id,
    type: session.type,
    role: session.role,
    level: session.level,
    stage: session.stage,
    company: session.company || undefined,
    jobDescription: session.jobDescription || undefined,
    cvText: session.cvText || undefined,
  };
}

/** An unsent draft never leaves the phone. */
export function buildRequestTurn({ metrics, status, ...turn }: SessionTurn): InterviewTurn {
  return {
    question: turn.question,
    isFollowUp: turn.isFollowUp,
    answerText: status === 'open' ? '' : turn.answerText,
    answerDurationSec: Math.round(metrics?.durationSec ?? 0),
    competencyId: turn.competencyId,
    isSkipped: status === 'skipped',
    clarifications: turn.clarifications,
    delivery: metrics
      ? {
          wordsPerMinute: metrics.wordsPerMinute,
          fillerCount: metrics.fillerCount,
          longPauseCount: metrics.longPauseCount,
          longestPauseSec: metrics.longestPauseSec,
        }
      : undefined,
  };
}

export function buildQuestionRequest(
  session: InterviewSession,
  recentCompetencyIds: string[],
): InterviewTurnRequest {
  return {
    ...buildSetupFields(session),
    intent: 'question',
    questionCount: session.questionCount,
    turns: session.turns.map(buildRequestTurn),
    recentCompetencyIds,
  };
}

/** The server reads only this turn, so the long texts are left out to keep the upload short. */
export function buildResponseRequest(
  session: InterviewSession,
  turn: SessionTurn,
): InterviewTurnRequest {
  const { jobDescription, cvText, ...setupFields } = buildSetupFields(session);
  return {
    ...setupFields,
    intent: 'follow_up',
    questionCount: session.questionCount,
    turns: [buildRequestTurn(turn)],
  };
}
