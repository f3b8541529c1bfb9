import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { ROLE_FAMILIES } from '../../../src/content/interview/index.js';
import type { RoleFamily } from '../../../src/domain/interview/catalog.js';
import {
  type PlannedQuestion,
  planNextQuestion,
  type PlanRequest,
} from '../../../src/domain/interview/planNextQuestion.js';
import { buildTurn } from '../../support/interviewRequests.js';

const SESSION_ID = '6f1d3c52-8a0e-4f0b-9a55-0c1f6b7e2d41';

function planInterview(
  overrides: Partial<PlanRequest> = {},
  { family = ROLE_FAMILIES.software as RoleFamily, hasCompetencyIds = true } = {},
) {
  const request: PlanRequest = {
    sessionId: SESSION_ID,
    type: 'technical',
    questionCount: 5,
    turns: [],
    ...overrides,
  };
  const questions: PlannedQuestion[] = [];
  let question = planNextQuestion(family, request);
  while (question) {
    questions.push(question);
    const competencyId = hasCompetencyIds ? question.competency.id : undefined;
    request.turns.push(buildTurn({ competencyId }), buildTurn({ competencyId, isFollowUp: true }));
    question = planNextQuestion(family, request);
  }
  return questions;
}

const getIds = (questions: PlannedQuestion[]) => questions.map(({ competency }) => competency.id);

function planSuccessiveInterviews(interviewCount: number, overrides = {}, options = {}) {
  const interviews: PlannedQuestion[][] = [];
  while (interviews.length < interviewCount) {
    const recentCompetencyIds = getIds(interviews.flat()).reverse();
    const request = { sessionId: randomUUID(), recentCompetencyIds, ...overrides };
    interviews.push(planInterview(request, options));
  }
  return interviews;
}

function getStageName({ competency, problem }: PlannedQuestion) {
  return Object.entries(problem?.stages ?? {}).find(([, pair]) => pair.includes(competency))?.[0];
}

describe('planNextQuestion', () => {
  it('plans the same interview for the same session', () => {
    expect(getIds(planInterview())).toEqual(getIds(planInterview()));
  });

  it('plans the same interview when turns carry no competencyId', () => {
    const questions = planInterview({}, { hasCompetencyIds: false });

    expect(getIds(questions)).toEqual(getIds(planInterview()));
  });

  it('asks the easiest questions first', () => {
    const difficulties = planInterview({ questionCount: 10 }).map(
      ({ competency }) => competency.difficulty,
    );

    expect(difficulties).toEqual(difficulties.toSorted());
  });

  it('opens a first HR interview with the introduction', () => {
    expect(getIds(planInterview({ type: 'hr' }))[0]).toBe('shared.hr.introduction');
  });

  it('never asks for the introduction later in an interview', () => {
    const interviews = planSuccessiveInterviews(10, { type: 'hr', questionCount: 10 });

    const laterIds = interviews.flatMap((questions) => getIds(questions).slice(1));

    expect(laterIds).not.toContain('shared.hr.introduction');
  });

  it('spans every difficulty in a first interview of three questions', () => {
    const questions = planInterview({ questionCount: 3 });

    expect(questions.map(({ competency }) => competency.difficulty)).toEqual([1, 2, 3]);
  });

  it.each(
    Object.keys(ROLE_FAMILIES).flatMap((familyId) =>
      ['hr', 'behavioral', 'technical', 'system_design'].map((type) => [familyId, type]),
    ),
  )('plans fifteen different competencies in three %s %s interviews', (familyId, type) => {
    const interviews = planSuccessiveInterviews(3, { type }, { family: ROLE_FAMILIES[familyId] });

    expect(new Set(getIds(interviews.flat())).size).toBe(15);
  });

  it('returns to the least recently asked competencies once all have been asked', () => {
    const recentCompetencyIds = ROLE_FAMILIES.software.competencies.technical.map(({ id }) => id);

    const questions = planInterview({ recentCompetencyIds });

    expect(getIds(questions).toSorted()).toEqual(recentCompetencyIds.slice(-5).toSorted());
  });

  it.each([3, 4, 5, 6, 7, 8, 9, 10])(
    'plans %i different stages of one design problem',
    (questionCount) => {
      const questions = planInterview({ type: 'system_design', questionCount });

      expect(new Set(getIds(questions)).size).toBe(questionCount);
      expect(new Set(questions.map(({ problem }) => problem)).size).toBe(1);
    },
  );

  it('asks the five design stages in order', () => {
    const questions = planInterview({ type: 'system_design' });

    expect(questions.map(getStageName)).toEqual([
      'requirements',
      'design',
      'detail',
      'scale',
      'failure',
    ]);
  });

  it('keeps the design problem when the recent competencies change mid-interview', () => {
    const [firstQuestion] = planInterview({ type: 'system_design' });
    const competencyId = firstQuestion.competency.id;

    const secondQuestion = planNextQuestion(ROLE_FAMILIES.software, {
      sessionId: SESSION_ID,
      type: 'system_design',
      questionCount: 5,
      turns: [buildTurn({ competencyId })],
      recentCompetencyIds: [competencyId],
    });

    expect(secondQuestion?.problem).toBe(firstQuestion.problem);
  });
});
