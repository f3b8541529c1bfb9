import { BEHAVIORAL_COMPETENCIES } from './behavioral.js';
import { DESIGN_PROBLEMS } from './designProblems.js';
import { HR_COMPETENCIES } from './hr.js';
import { TECHNICAL_COMPETENCIES } from './technical.js';
import type { RoleFamily } from '../../../domain/interview/catalog.js';
import { SHARED_BEHAVIORAL_COMPETENCIES } from '../shared/behavioral.js';
import { SHARED_HR_COMPETENCIES } from '../shared/hr.js';

export const FINANCE_FAMILY: RoleFamily = {
  id: 'finance',
  name: 'Finance and accounting',
  rubric:
    'Technical accuracy in accounting and analysis, sound controls, commercial judgement, professional ethics, and explaining figures clearly.',
  competencies: {
    hr: [...SHARED_HR_COMPETENCIES, ...HR_COMPETENCIES],
    behavioral: [...SHARED_BEHAVIORAL_COMPETENCIES, ...BEHAVIORAL_COMPETENCIES],
    technical: TECHNICAL_COMPETENCIES,
  },
  designProblems: DESIGN_PROBLEMS,
};
