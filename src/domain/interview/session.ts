import type {
  AnswerMode,
  CareerStage,
  Clarification,
  DesignProblem,
  ExperienceLevel,
  InterviewType,
} from '@/generated';

import type { DeliveryMetrics } from '../voice/deliveryMetrics';

export const MIN_REPORT_ANSWER_COUNT = 2;

export type SessionStatus = 'in_progress' | 'completed' | 'abandoned' | 'failed';

/**
 * `submitted` and `too_short` wait for the interviewer's response; a spoken answer that is too short
 * may be a clarifying question. An ended session has only `answered` and `skipped` turns.
 */
type TurnStatus = 'open' | 'submitted' | 'too_short' | 'answered' | 'skipped';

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
  /** The time spent in the interview, without pauses. */
  elapsedSec: number;
  problem: DesignProblem | null;
  turns: SessionTurn[];
};

export function isAnswered(turn: SessionTurn): boolean {
  return turn.status === 'answered' || turn.status === 'submitted';
}

export function countAnswers(turns: SessionTurn[]): number {
  return turns.filter(isAnswered).length;
}

export function hasEnoughAnswers({ turns }: InterviewSession): boolean {
  return countAnswers(turns) >= MIN_REPORT_ANSWER_COUNT;
}

export function countMainQuestions(turns: SessionTurn[]): number {
  return turns.filter((turn) => !turn.isFollowUp).length;
}

/** Counts from 1. A follow-up has the number of its main question. */
export function getQuestionNumber(turns: SessionTurn[], turnIndex: number): number {
  return countMainQuestions(turns.slice(0, turnIndex + 1));
}

export function hasRemainingQuestions({ turns, questionCount }: InterviewSession): boolean {
  return countMainQuestions(turns) < questionCount;
}

/** The last turn's recording. A clarification starts a new one, so the question is not in it. */
export function getCurrentRecordingId({ id, turns }: InterviewSession): string {
  const turn = turns.at(-1);
  return `${id}/${turn?.index ?? 0}-${turn?.clarifications.length ?? 0}`;
}
