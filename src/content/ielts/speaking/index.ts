import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

import { DIFFICULT_DECISION } from './difficultDecision';
import { GOOD_ADVICE } from './goodAdvice';
import { INFLUENTIAL_STORY } from './influentialStory';
import { LOCAL_CELEBRATION } from './localCelebration';
import { MEMORABLE_JOURNEY } from './memorableJourney';
import { NATURAL_PLACE } from './naturalPlace';
import { QUIET_PLACE } from './quietPlace';
import { SELF_TAUGHT_SKILL } from './selfTaughtSkill';
import { SMALL_BUSINESS } from './smallBusiness';
import { TEAM_EFFORT } from './teamEffort';
import { TREASURED_OBJECT } from './treasuredObject';
import { USEFUL_TECHNOLOGY } from './usefulTechnology';

export const SPEAKING_TESTS: SpeakingTest[] = [
  SELF_TAUGHT_SKILL,
  MEMORABLE_JOURNEY,
  GOOD_ADVICE,
  QUIET_PLACE,
  TREASURED_OBJECT,
  TEAM_EFFORT,
  USEFUL_TECHNOLOGY,
  LOCAL_CELEBRATION,
  DIFFICULT_DECISION,
  NATURAL_PLACE,
  SMALL_BUSINESS,
  INFLUENTIAL_STORY,
];
