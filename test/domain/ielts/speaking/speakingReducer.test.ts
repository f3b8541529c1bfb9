import {
  createSpeakingState,
  getCurrentStep,
  reduceSpeakingState,
  type SpeakingAction,
  type SpeakingProgress,
  type SpeakingState,
} from '@/domain/ielts/speaking/speakingReducer';
import {
  buildSpeakingProgress,
  buildSpokenAnswer,
  LAST_STEP_INDEX,
  PART_2_STEP_INDEX,
  SPEAKING_STEPS,
} from '@test/support/ielts/speakingFactories';

const RESUMED: SpeakingAction = { type: 'resumed', hasPartialAnswer: false };
const RESUMED_IN_ANSWER: SpeakingAction = { type: 'resumed', hasPartialAnswer: true };
const ANSWERED: SpeakingAction = {
  type: 'answer_finished',
  result: { status: 'answered', answer: buildSpokenAnswer() },
};

function applyActions(progress: SpeakingProgress, ...actions: SpeakingAction[]): SpeakingState {
  return actions.reduce(reduceSpeakingState, createSpeakingState(SPEAKING_STEPS, progress));
}

describe('reduceSpeakingState', () => {
  it.each([
    [0, 'answering'],
    [PART_2_STEP_INDEX, 'preparing'],
  ])('follows question %d with the phase %s', (stepIndex, expectedPhase) => {
    const state = applyActions(buildSpeakingProgress(stepIndex), RESUMED, {
      type: 'question_ended',
    });

    expect(state.phase).toBe(expectedPhase);
  });

  it('stores a repeated answer once', () => {
    const state = applyActions(buildSpeakingProgress(0), RESUMED_IN_ANSWER, ANSWERED, ANSWERED);

    expect(state.progress.turns).toHaveLength(1);
  });

  it('resumes preparation with the time that remained', () => {
    const progress = buildSpeakingProgress(PART_2_STEP_INDEX, { remainingPreparationSec: 42 });

    const state = applyActions(progress, RESUMED);

    expect(state).toMatchObject({ phase: 'preparing', progress: { remainingPreparationSec: 42 } });
  });

  it('resumes at the answer once the preparation is over', () => {
    const progress = buildSpeakingProgress(PART_2_STEP_INDEX, { remainingPreparationSec: 0 });

    const state = applyActions(progress, RESUMED);

    expect(state.phase).toBe('answering');
  });

  it('starts the answer when the preparation time ends', () => {
    const progress = buildSpeakingProgress(PART_2_STEP_INDEX, { remainingPreparationSec: 1 });

    const state = applyActions(progress, RESUMED, { type: 'preparation_second_elapsed' });

    expect(state.phase).toBe('answering');
  });

  it.each<SpeakingAction>([
    { type: 'answer_finished', result: { status: 'no_speech' } },
    { type: 'question_skipped', stepIndex: PART_2_STEP_INDEX },
  ])('does not complete Part 2 without a recording on $type', (action) => {
    const state = applyActions(buildSpeakingProgress(PART_2_STEP_INDEX), RESUMED_IN_ANSWER, action);

    expect(getCurrentStep(state)?.part).toBe(2);
  });

  it('waits for an adapted question after Part 2', () => {
    const state = applyActions(
      buildSpeakingProgress(PART_2_STEP_INDEX),
      RESUMED_IN_ANSWER,
      ANSWERED,
    );

    expect(state.phase).toBe('loading_question');
  });

  it('stores the adapted question with its turn', () => {
    const state = applyActions(
      buildSpeakingProgress(PART_2_STEP_INDEX + 1),
      RESUMED,
      { type: 'question_loaded', question: 'Why do people bake?' },
      { type: 'question_skipped', stepIndex: PART_2_STEP_INDEX + 1 },
    );

    expect(state.progress.turns.at(-1)).toEqual({
      part: 3,
      question: 'Why do people bake?',
      answer: null,
    });
  });

  it('stays paused when an answer is transcribed during a pause', () => {
    const state = applyActions(
      buildSpeakingProgress(0),
      RESUMED_IN_ANSWER,
      { type: 'paused' },
      ANSWERED,
    );

    expect(state).toMatchObject({ phase: 'paused', progress: { turns: [{ part: 1 }] } });
  });

  it('completes with the last answer', () => {
    const state = applyActions(buildSpeakingProgress(LAST_STEP_INDEX), RESUMED_IN_ANSWER, ANSWERED);

    expect(state.phase).toBe('completed');
  });
});
