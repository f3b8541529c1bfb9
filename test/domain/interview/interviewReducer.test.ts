import { reduceInterview } from '@/domain/interview/interviewReducer';
import { createInterviewState, type InterviewAction } from '@/domain/interview/interviewState';
import { buildRequestTurn } from '@/domain/interview/requestFields';
import type { InterviewSession } from '@/domain/interview/session';
import { buildMetrics } from '@test/support/interview/reportFactories';
import { buildSession, buildTurn } from '@test/support/interview/sessionFactories';
import { buildTurnResponse } from '@test/support/interview/turnResponses';

const END: InterviewAction = { type: 'ended', endedAt: new Date('2026-03-02T10:10:00Z') };
const FOLLOW_UP: InterviewAction = {
  type: 'response_received',
  response: buildTurnResponse({ turnKind: 'follow_up', text: 'Why?' }),
};

function reduceActions(overrides: Partial<InterviewSession>, actions: InterviewAction[] = []) {
  const session = buildSession(overrides);
  const join: InterviewAction = { type: 'joined', inputMode: session.mode };
  return [join, ...actions].reduce(reduceInterview, createInterviewState(session, 'Amara'));
}

it('gives a follow-up the competency of its main question', () => {
  const { session } = reduceActions({ turns: [buildTurn(0, { status: 'submitted' })] }, [
    FOLLOW_UP,
  ]);

  expect(session.turns[1]).toMatchObject({ isFollowUp: true, competencyId: 'competency_1' });
});

it('asks no second follow-up', () => {
  const turns = [buildTurn(0), buildTurn(1, { status: 'submitted', isFollowUp: true })];

  const state = reduceActions({ turns }, [FOLLOW_UP]);

  expect(state.phase).toBe('awaiting_question');
});

it('closes after ten questions that each had a follow-up', () => {
  const turns = Array.from({ length: 20 }, (_, index) =>
    buildTurn(index, { isFollowUp: index % 2 === 1 }),
  );

  expect(reduceActions({ questionCount: 10, turns }).phase).toBe('closing');
});

it('does not submit a blank draft', () => {
  const turns = [buildTurn(0, { status: 'open', answerText: ' \n ' })];

  expect(reduceActions({ turns }, [{ type: 'draft_submitted' }]).phase).toBe('awaiting_answer');
});

it('resumes a voice session in text mode when it has a typed draft', () => {
  const turns = [buildTurn(0, { status: 'open', answerText: 'Half an ans' })];

  expect(reduceActions({ mode: 'voice', turns }).inputMode).toBe('text');
});

it('leaves a draft out of requests', () => {
  expect(buildRequestTurn(buildTurn(0, { status: 'open' })).answerText).toBe('');
});

it('recounts the words and fillers of a corrected answer', () => {
  const { session } = reduceActions(
    { turns: [buildTurn(0, { metrics: buildMetrics({ durationSec: 6 }) })] },
    [{ type: 'answer_corrected', turnIndex: 0, text: 'Um, we shipped it early.' }],
  );

  expect(session.turns[0].metrics).toMatchObject({
    wordCount: 5,
    fillerCount: 1,
    wordsPerMinute: 50,
  });
});

describe('ending', () => {
  it.each(['open', 'skipped', 'too_short'] as const)(
    'abandons a session with one answer and one %s turn',
    (status) => {
      const { session } = reduceActions({ turns: [buildTurn(0), buildTurn(1, { status })] }, [END]);

      expect(session.status).toBe('abandoned');
    },
  );

  it('ignores a second end', () => {
    const secondEnd: InterviewAction = { type: 'ended', endedAt: new Date('2026-03-02T10:11:00Z') };

    const { session } = reduceActions({}, [END, secondEnd]);

    expect(session.endedAt).toEqual(new Date('2026-03-02T10:10:00Z'));
  });

  it('counts an answer whose response has not arrived', () => {
    const turns = [buildTurn(0), buildTurn(1, { status: 'submitted' })];

    const { session } = reduceActions({ turns }, [END]);

    expect(session).toMatchObject({ status: 'in_progress', turns: [{}, { status: 'answered' }] });
  });

  it('records text mode when no answer of a voice session was spoken', () => {
    const { session } = reduceActions({ mode: 'voice', turns: [buildTurn(0), buildTurn(1)] }, [
      END,
    ]);

    expect(session.mode).toBe('text');
  });
});
