import type { Competency, DesignProblem, RoleFamily } from './catalog.js';
import { findDesignProblem, listStageCompetencies, planDesignStages } from './designProblems.js';
import type { TurnRequest } from '../../schemas/interview.js';
import { calculateSha256 } from '../hashing.js';

export type PlanRequest = Pick<
  TurnRequest,
  'sessionId' | 'type' | 'questionCount' | 'turns' | 'recentCompetencyIds'
>;

export type PlannedQuestion = { competency: Competency; problem?: DesignProblem };

function shuffleWithSeed<Item extends { id: string }>(items: Item[], seed: string): Item[] {
  return items
    .map((item) => ({ item, sortKey: calculateSha256(`${seed}:${item.id}`) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

/** 0 when none of `competencies` was asked; otherwise higher for a more recent one. */
function getRecency(competencies: Competency[], recentIds: string[] = []): number {
  const index = recentIds.findIndex((recentId) => competencies.some(({ id }) => id === recentId));
  return index === -1 ? 0 : recentIds.length - index;
}

function compareOpeningFirst(first: Competency, second: Competency): number {
  return Number(second.isOpening ?? false) - Number(first.isOpening ?? false);
}

/** Least recently asked first. Ties interleave the difficulties, so every interview has a range. */
function rankCompetencies(competencies: Competency[], request: PlanRequest): Competency[] {
  const shuffled = shuffleWithSeed(competencies, request.sessionId).sort(compareOpeningFirst);
  const entries = shuffled.map((competency) => ({
    competency,
    difficulty: competency.difficulty,
    recency: getRecency([competency], request.recentCompetencyIds),
  }));

  return entries
    .map((entry) => {
      const peers = entries.filter(
        (peer) => peer.recency === entry.recency && peer.difficulty === entry.difficulty,
      );
      return { ...entry, percentile: peers.indexOf(entry) / peers.length };
    })
    .sort((first, second) => first.recency - second.recency || first.percentile - second.percentile)
    .map(({ competency }) => competency);
}

function selectCompetency(
  competencies: Competency[],
  request: PlanRequest,
  askedIds: (string | null | undefined)[],
): Competency | undefined {
  const unasked = rankCompetencies(competencies, request).filter(
    ({ id }) => !askedIds.includes(id),
  );
  const identifiedCount = competencies.length - unasked.length;
  const remainingPlan = unasked
    .slice(0, request.questionCount - identifiedCount)
    .sort(
      (first, second) => compareOpeningFirst(first, second) || first.difficulty - second.difficulty,
    );

  // A turn sent without its competencyId is assumed to have followed the plan.
  return remainingPlan[askedIds.length - identifiedCount];
}

/** The problem that the turns belong to, or else the one asked least recently. */
export function selectDesignProblem(
  family: RoleFamily,
  request: PlanRequest,
): DesignProblem | undefined {
  const askedIds = request.turns.map((turn) => turn.competencyId);
  const getProblemRecency = (problem: DesignProblem): number =>
    getRecency(listStageCompetencies(problem), request.recentCompetencyIds);

  return (
    findDesignProblem(family.designProblems, askedIds) ??
    shuffleWithSeed(family.designProblems, request.sessionId).sort(
      (first, second) => getProblemRecency(first) - getProblemRecency(second),
    )[0]
  );
}

/** Depends on `request` alone, so the server keeps no state. Undefined after the last question. */
export function planNextQuestion(
  family: RoleFamily,
  request: PlanRequest,
): PlannedQuestion | undefined {
  const askedIds = request.turns
    .filter((turn) => !turn.isFollowUp)
    .map((turn) => turn.competencyId);
  if (askedIds.length >= request.questionCount) return undefined;

  if (request.type !== 'system_design') {
    const competency = selectCompetency(family.competencies[request.type], request, askedIds);
    return competency && { competency };
  }

  const problem = selectDesignProblem(family, request);
  const competency = problem && planDesignStages(problem, request.questionCount)[askedIds.length];
  return competency && { competency, problem };
}
