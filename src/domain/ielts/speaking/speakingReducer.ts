import type { AnswerResult, SpokenAnswer } from '@/domain/voice/spokenAnswer';

import { PREPARATION_SEC, type SpeakingPart, type SpeakingStep } from './speakingTest';

export interface SpeakingTurn {
  part: SpeakingPart;
  question: string;
  /** Null when the question was skipped. */
  answer: SpokenAnswer | null;
}

/** The part of the state that is stored, and from which a test resumes. */
export interface SpeakingProgress {
  turns: SpeakingTurn[];
  /** The current Part 3 question, once the examiner has adapted it. */
  adaptedQuestion: string | null;
  notes: string;
  remainingPreparationSec: number;
}

export type SpeakingPhase =
  | 'ready'
  | 'loading_question'
  | 'asking'
  | 'preparing'
  | 'answering'
  | 'too_short'
  | 'no_speech'
  | 'paused'
  | 'completed';

export interface SpeakingState {
  steps: SpeakingStep[];
  progress: SpeakingProgress;
  phase: SpeakingPhase;
}

export type SpeakingAction =
  | { type: 'resumed'; hasPartialAnswer: boolean }
  | { type: 'paused' }
  | { type: 'question_loaded'; question: string }
  | { type: 'question_ended' }
  | { type: 'question_repeated' }
  | { type: 'question_skipped'; stepIndex: number }
  | { type: 'preparation_second_elapsed' }
  | { type: 'notes_changed'; notes: string }
  | { type: 'answer_started' }
  | { type: 'answer_finished'; result: AnswerResult };

export const INITIAL_SPEAKING_PROGRESS: SpeakingProgress = {
  turns: [],
  adaptedQuestion: null,
  notes: '',
  remainingPreparationSec: PREPARATION_SEC,
};

const QUESTION_OPEN_PHASES: SpeakingPhase[] = [
  'asking',
  'preparing',
  'answering',
  'too_short',
  'no_speech',
];

/** An action in any other phase is late or repeated, and is ignored. */
const ACCEPTING_PHASES: Record<SpeakingAction['type'], SpeakingPhase[]> = {
  resumed: ['ready', 'paused'],
  paused: ['loading_question', ...QUESTION_OPEN_PHASES],
  question_loaded: ['loading_question'],
  question_ended: ['asking'],
  question_repeated: QUESTION_OPEN_PHASES,
  question_skipped: QUESTION_OPEN_PHASES,
  preparation_second_elapsed: ['preparing'],
  notes_changed: QUESTION_OPEN_PHASES,
  answer_started: QUESTION_OPEN_PHASES,
  answer_finished: ['answering', 'paused'],
};

export function createSpeakingState(
  steps: SpeakingStep[],
  progress: SpeakingProgress,
): SpeakingState {
  return { steps, progress, phase: progress.turns.length < steps.length ? 'ready' : 'completed' };
}

/** Returns undefined once every step has its turn. */
export function getCurrentStep({ steps, progress }: SpeakingState): SpeakingStep | undefined {
  const step = steps[progress.turns.length];
  return step && { ...step, question: progress.adaptedQuestion ?? step.question };
}

function updateProgress(state: SpeakingState, changes: Partial<SpeakingProgress>): SpeakingState {
  return { ...state, progress: { ...state.progress, ...changes } };
}

function enterStep(state: SpeakingState): SpeakingState {
  const step = getCurrentStep(state);
  const { adaptedQuestion, remainingPreparationSec } = state.progress;
  if (!step) return { ...state, phase: 'completed' };
  if (step.part === 3 && adaptedQuestion === null) return { ...state, phase: 'loading_question' };
  if (step.part === 2 && remainingPreparationSec < PREPARATION_SEC) {
    return { ...state, phase: remainingPreparationSec > 0 ? 'preparing' : 'answering' };
  }
  return { ...state, phase: 'asking' };
}

function startAnswer(state: SpeakingState, step: SpeakingStep): SpeakingState {
  const nextState = step.part === 2 ? updateProgress(state, { remainingPreparationSec: 0 }) : state;
  return { ...nextState, phase: 'answering' };
}

function appendTurn(
  state: SpeakingState,
  { part, question }: SpeakingStep,
  answer: SpokenAnswer | null,
): SpeakingState {
  const turns = [...state.progress.turns, { part, question, answer }];
  const nextState = enterStep(updateProgress(state, { turns, adaptedQuestion: null }));
  const staysPaused = state.phase === 'paused' && nextState.phase !== 'completed';
  return staysPaused ? { ...nextState, phase: 'paused' } : nextState;
}

export function reduceSpeakingState(state: SpeakingState, action: SpeakingAction): SpeakingState {
  const step = getCurrentStep(state);
  if (!step || !ACCEPTING_PHASES[action.type].includes(state.phase)) return state;
  const { remainingPreparationSec } = state.progress;

  switch (action.type) {
    case 'resumed':
      return action.hasPartialAnswer ? startAnswer(state, step) : enterStep(state);
    case 'paused':
      return { ...state, phase: 'paused' };
    case 'question_loaded':
      return { ...updateProgress(state, { adaptedQuestion: action.question }), phase: 'asking' };
    case 'question_ended':
      return step.part === 2 ? { ...state, phase: 'preparing' } : startAnswer(state, step);
    case 'question_repeated':
      return { ...state, phase: 'asking' };
    case 'question_skipped':
      if (step.part === 2 || action.stepIndex !== state.progress.turns.length) return state;
      return appendTurn(state, step, null);
    case 'preparation_second_elapsed':
      return remainingPreparationSec > 1
        ? updateProgress(state, { remainingPreparationSec: remainingPreparationSec - 1 })
        : startAnswer(state, step);
    case 'notes_changed':
      return updateProgress(state, { notes: action.notes });
    case 'answer_started':
      return startAnswer(state, step);
    case 'answer_finished':
      return action.result.status === 'answered'
        ? appendTurn(state, step, action.result.answer)
        : { ...state, phase: action.result.status };
  }
}
