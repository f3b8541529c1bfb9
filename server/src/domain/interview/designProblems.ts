import type { Competency, DesignProblem, DesignStage } from './catalog.js';

const STAGE_ORDER: DesignStage[] = ['requirements', 'design', 'detail', 'scale', 'failure'];

/** An interview of N questions takes the first N entries. A stage's repeat is its second question. */
const STAGE_PRIORITY: DesignStage[] = [
  'requirements',
  'design',
  'scale',
  'failure',
  'detail',
  'design',
  'detail',
  'failure',
  'scale',
  'requirements',
];

export function listStageCompetencies(problem: DesignProblem): Competency[] {
  return STAGE_ORDER.flatMap((stage) => problem.stages[stage]);
}

export function planDesignStages(problem: DesignProblem, questionCount: number): Competency[] {
  const selectedStages = STAGE_PRIORITY.slice(0, questionCount);
  return STAGE_ORDER.flatMap((stage) => {
    const stageQuestionCount = selectedStages.filter((selected) => selected === stage).length;
    return problem.stages[stage].slice(0, stageQuestionCount);
  });
}

export function findDesignProblem(
  problems: DesignProblem[],
  competencyIds: (string | null | undefined)[],
): DesignProblem | undefined {
  return problems.find((problem) =>
    listStageCompetencies(problem).some(({ id }) => competencyIds.includes(id)),
  );
}
