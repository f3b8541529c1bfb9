import { LEVEL_EXPECTATIONS } from '../../content/interview/index.js';
import type { DesignProblem, RoleFamily } from '../../domain/interview/catalog.js';
import {
  assessesFieldKnowledge,
  findReferencePoints,
  getProblemStatement,
} from '../../domain/interview/referenceMaterial.js';
import type { AnswerInput, InterviewContextInput } from '../../prompts/interview/shared.js';
import type { InterviewSetup, InterviewTurn } from '../../schemas/interview.js';

export function buildDesignProblemInput(
  setup: InterviewSetup,
  problem: DesignProblem | undefined,
): InterviewContextInput['designProblem'] {
  return (
    problem && { statement: getProblemStatement(problem, setup), constraints: problem.constraints }
  );
}

export function buildContextInput(
  setup: InterviewSetup,
  family: RoleFamily,
  problem: DesignProblem | undefined,
): InterviewContextInput {
  return {
    interviewType: setup.type,
    role: setup.role,
    level: setup.level,
    levelExpectations: LEVEL_EXPECTATIONS[setup.level],
    field: family.name,
    fieldRubric: assessesFieldKnowledge(setup.type) ? family.rubric : undefined,
    careerStage: setup.stage,
    company: setup.company,
    jobDescription: setup.jobDescription,
    cvText: setup.cvText,
    designProblem: buildDesignProblemInput(setup, problem),
  };
}

export function buildAnswerInput(
  setup: InterviewSetup,
  family: RoleFamily,
  turn: InterviewTurn,
): AnswerInput {
  return {
    question: turn.question,
    isFollowUp: turn.isFollowUp,
    strongAnswerCovers: findReferencePoints(family, setup.type, turn),
    clarifications: turn.clarifications,
    answer: turn.answerText,
  };
}
