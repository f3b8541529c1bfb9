import type { Competency, DesignProblem, DesignStage } from '../../domain/interview/catalog.js';

type StageQuestion = Omit<Competency, 'id' | 'difficulty'>;

type DesignProblemDefinition = Omit<DesignProblem, 'stages'> & {
  stages: Record<DesignStage, [StageQuestion, StageQuestion]>;
};

const STAGE_DIFFICULTIES: Record<DesignStage, Competency['difficulty']> = {
  requirements: 1,
  design: 2,
  detail: 2,
  scale: 3,
  failure: 3,
};

function buildStage(
  problem: DesignProblemDefinition,
  stage: DesignStage,
): [Competency, Competency] {
  const [firstQuestion, secondQuestion] = problem.stages[stage];
  const difficulty = STAGE_DIFFICULTIES[stage];
  return [
    { ...firstQuestion, id: `${problem.id}.${stage}_1`, difficulty },
    { ...secondQuestion, id: `${problem.id}.${stage}_2`, difficulty },
  ];
}

/** Derives each question's `id` and `difficulty` from its stage. */
export function buildDesignProblem(problem: DesignProblemDefinition): DesignProblem {
  return {
    ...problem,
    stages: {
      requirements: buildStage(problem, 'requirements'),
      design: buildStage(problem, 'design'),
      detail: buildStage(problem, 'detail'),
      scale: buildStage(problem, 'scale'),
      failure: buildStage(problem, 'failure'),
    },
  };
}
