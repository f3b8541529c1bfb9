import type {
  AnswerMode,
  CareerStage,
  Clarification,
  DesignProblem,
  ExperienceLevel,
  InterviewType,
} from '@/generated';

import type { DeliveryMetrics } from '../voice/deliveryMetrics';
import { DEFAULT_VOICE_TIMINGS } from '../voice/voiceTimings';

export const MIN_REPORT_ANSWER_COUNT = 2;

export type SessionStatus = 'in_progress' | 'completed' | 'abandoned' | 'failed';

/** `submitted`: the interviewer has not responded yet. An ended session has neither it nor `open`. */
export type TurnStatus = 'open' | 'submitted' | 'answered' | 'skipped';

export type SessionTurn = {
  index: number;
  status: TurnStatus;
  question: string;
  isFollowUp: boolean;
  competencyId: string | null;
  clarifications: Clarification[];
  /** The unsent draft while the turn is open. */
  answerText: string;
  /** This and `metrics` are null unless the answer was spoken. */
  recordingId: string | null;
  metrics: DeliveryMetrics | null;
};

/** The optional texts are empty when the candidate gave none. */
export type SessionSetup = {
  type: InterviewType;
  role: string;
  level: ExperienceLevel;
  stage: CareerStage;
  questionCount: number;
  mode: AnswerMode;
  company: string;
  cvId: string | null;
  jobDescription: string;
  cvText: string;
};

export type InterviewSession = SessionSetup & {
  id: string;
  status: SessionStatus;
  startedAt: Date;
  endedAt: Date | null;
  problem: DesignProblem | null;
  turns: SessionTurn[];
};

export function isSpokenAnswerTooShort({ metrics }: SessionTurn): boolean {
  return metrics !== null && metrics.durationSec * 1000 < DEFAULT_VOICE_TIMINGS.minAnswerMs;
}

export function isAnswered(turn: SessionTurn): boolean {
  return (
    turn.status === 'answered' || (turn.status === 'submitted' && !isSpokenAnswerTooShort(turn))
  );
}

export function countAnswers(turns: SessionTurn[]): number {
  return turns.filter(isAnswered).length;
}

export function countMainQuestions(turns: SessionTurn[]): number {
  return turns.filter((turn) => !turn.isFollowUp).length;
}

/** Counts from 1. A follow-up has the number of its main question. */
export function getQuestionNumber(turns: SessionTurn[], turnIndex: number): number {
  return countMainQuestions(turns.slice(0, turnIndex + 1));
}
