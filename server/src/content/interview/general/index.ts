import { BEHAVIORAL_COMPETENCIES } from './behavioral.js';
import { DESIGN_PROBLEMS } from './designProblems.js';
import { HR_COMPETENCIES } from './hr.js';
import { TECHNICAL_COMPETENCIES } from './technical.js';
import type { RoleFamily } from '../../../domain/interview/catalog.js';
import { SHARED_BEHAVIORAL_COMPETENCIES } from '../shared/behavioral.js';
import { SHARED_HR_COMPETENCIES } from '../shared/hr.js';

export const GENERAL_FAMILY: RoleFamily = {
  id: 'general',
  name: 'General',
  rubric:
    'Practical knowledge of the named role: its core tasks, tools, standards and risks, the people it serves, and sound judgement backed by specific examples.',
  competencies: {
    hr: [...SHARED_HR_COMPETENCIES, ...HR_COMPETENCIES],
    behavioral: [...SHARED_BEHAVIORAL_COMPETENCIES, ...BEHAVIORAL_COMPETENCIES],
    technical: TECHNICAL_COMPETENCIES,
  },
  designProblems: DESIGN_PROBLEMS,
};
