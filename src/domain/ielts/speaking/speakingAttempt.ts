import type { IeltsTrack, SpeakingAnswer } from '@/generated';

import type { DraftChanges, IeltsAttempt, NewAttempt } from '../attempt';
import {
  INITIAL_SPEAKING_PROGRESS,
  type SpeakingProgress,
  type SpeakingTurn,
} from './speakingReducer';
import { formatCueCard, type SpeakingPart, type SpeakingTest } from './speakingTest';

export type SpeakingAttempt = IeltsAttempt<SpeakingProgress>;

/** The server joins the answers with this to give annotations their offsets. */
const ANSWER_SEPARATOR = '\n\n';
/** The longest, least rehearsed speech comes first. */
const EXCERPT_PART_ORDER: SpeakingPart[] = [2, 3, 1];

const getAnswerText = (turn: SpeakingTurn): string => turn.answer?.transcript ?? '';

export function buildSpeakingAttempt(
  test: SpeakingTest,
  track: IeltsTrack,
): NewAttempt<SpeakingProgress> {
  return {
    module: 'speaking',
    track,
    taskKind: 'full_test',
    materialId: test.id,
    title: test.title,
    promptText: formatCueCard(test.cueCard),
    progress: INITIAL_SPEAKING_PROGRESS,
  };
}

export function buildDraftChanges(progress: SpeakingProgress): DraftChanges<SpeakingProgress> {
  return {
    progress,
    progressCount: progress.turns.filter((turn) => turn.answer).length,
    responseText: progress.turns.map(getAnswerText).join(ANSWER_SEPARATOR),
  };
}

export function buildRequestAnswers(turns: SpeakingTurn[]): SpeakingAnswer[] {
  return turns.map((turn) => ({
    part: turn.part,
    question: turn.question,
    answerText: getAnswerText(turn),
    delivery: turn.answer?.metrics,
  }));
}

/** The offset of a turn's answer in the text that annotations index. */
export function getAnswerStartIndex(turns: SpeakingTurn[], turnIndex: number): number {
  return turns
    .slice(0, turnIndex)
    .reduce((offset, turn) => offset + getAnswerText(turn).length + ANSWER_SEPARATOR.length, 0);
}

export function listExcerptRecordingIds(turns: SpeakingTurn[]): string[] {
  return EXCERPT_PART_ORDER.flatMap((part) =>
    turns.flatMap((turn) => (turn.part === part && turn.answer ? [turn.answer.recordingId] : [])),
  );
}
