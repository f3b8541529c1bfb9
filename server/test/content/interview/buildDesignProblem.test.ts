import { describe, expect, it } from 'vitest';

import { buildDesignProblem } from '../../../src/content/interview/buildDesignProblem.js';
import type { DesignProblem } from '../../../src/domain/interview/catalog.js';

function buildProblem(id: string): DesignProblem {
  const question = {
    name: 'Scope',
    juniorQuestion: 'What?',
    seniorQuestion: 'Why?',
    expectedPoints: [],
  };
  return buildDesignProblem({
    id,
    title: 'Chat service',
    juniorStatement: 'Design a chat app.',
    seniorStatement: 'Design a chat platform.',
    constraints: [],
    stages: {
      requirements: [question, question],
      design: [question, question],
      detail: [question, question],
      scale: [question, question],
      failure: [question, question],
    },
  });
}

describe('buildDesignProblem', () => {
  it('derives question ids from the problem id, stage and position', () => {
    const { stages } = buildProblem('software.chat');

    expect(stages.scale.map((question) => question.id)).toEqual([
      'software.chat.scale_1',
      'software.chat.scale_2',
    ]);
  });

  it('raises the difficulty from the first stage to the last', () => {
    const { stages } = buildProblem('software.chat');

    expect(Object.values(stages).map(([question]) => question.difficulty)).toEqual([1, 2, 2, 3, 3]);
  });
});
