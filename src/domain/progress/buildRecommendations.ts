import { recommendCvFixes, recommendFirstCvAnalysis } from './cvRecommendations';
import {
  recommendFurthestModule,
  recommendMostMissedQuestionType,
  recommendUntriedModule,
} from './ieltsRecommendations';
import {
  recommendFewerFillers,
  recommendUntriedInterview,
  recommendWeakestCriterion,
} from './interviewRecommendations';
import type { PracticeGoals, PracticeRecords, Recommendation } from './recommendation';

type RecommendationRule = (records: PracticeRecords, goals: PracticeGoals) => Recommendation | null;

/** In order of priority: measured weaknesses come before practice that has not been tried. */
const RULES: RecommendationRule[] = [
  recommendWeakestCriterion,
  recommendFewerFillers,
  recommendFurthestModule,
  recommendMostMissedQuestionType,
  recommendCvFixes,
  recommendUntriedInterview,
  recommendUntriedModule,
  recommendFirstCvAnalysis,
];

export function buildRecommendations(
  records: PracticeRecords,
  goals: PracticeGoals,
): Recommendation[] {
  return RULES.flatMap((applyRule) => applyRule(records, goals) ?? []);
}
