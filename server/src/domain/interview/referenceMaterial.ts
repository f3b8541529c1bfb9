import type { Competency, DesignProblem, RoleFamily } from './catalog.js';
import { listStageCompetencies } from './designProblems.js';
import type { InterviewType } from '../../schemas/common.js';
import type { InterviewSetup, InterviewTurn } from '../../schemas/interview.js';

type RoleAndLevel = Pick<InterviewSetup, 'role' | 'level'>;

const STAR_POINTS = ['Situation', 'Task', 'Action', 'Result'];
const GENERAL_POINTS = ['A direct answer', 'Specific detail', 'Your reasoning'];

function selectWording(setup: RoleAndLevel, juniorText: string, seniorText: string): string {
  const text = setup.level === 'senior' || setup.level === 'lead' ? seniorText : juniorText;
  // A replacer function keeps `$&` in a role literal.
  return text.replaceAll('{role}', () => setup.role);
}

export function assessesFieldKnowledge(type: InterviewType): boolean {
  return type === 'technical' || type === 'system_design';
}

export function getReferenceQuestion(competency: Competency, setup: RoleAndLevel): string {
  return selectWording(setup, competency.juniorQuestion, competency.seniorQuestion);
}

export function getProblemStatement(problem: DesignProblem, setup: RoleAndLevel): string {
  return selectWording(setup, problem.juniorStatement, problem.seniorStatement);
}

/** The catalogue's description of a strong answer to `turn`. Follow-ups have none. */
export function findReferencePoints(
  family: RoleFamily,
  type: InterviewType,
  turn: InterviewTurn,
): string[] | undefined {
  if (turn.isFollowUp) return undefined;
  const competencies =
    type === 'system_design'
      ? family.designProblems.flatMap(listStageCompetencies)
      : family.competencies[type];
  return competencies.find(({ id }) => id === turn.competencyId)?.expectedPoints;
}

/** The points that answer feedback marks as covered or missing. */
export function getExpectedPoints(
  family: RoleFamily,
  type: InterviewType,
  turn: InterviewTurn,
): string[] {
  if (type === 'behavioral' && !turn.isFollowUp) return STAR_POINTS;
  return findReferencePoints(family, type, turn) ?? GENERAL_POINTS;
}
