import { BEHAVIORAL_COMPETENCIES } from './behavioral.js';
import { DESIGN_PROBLEMS } from './designProblems.js';
import { HR_COMPETENCIES } from './hr.js';
import { TECHNICAL_COMPETENCIES } from './technical.js';
import type { RoleFamily } from '../../../domain/interview/catalog.js';
import { SHARED_BEHAVIORAL_COMPETENCIES } from '../shared/behavioral.js';
import { SHARED_HR_COMPETENCIES } from '../shared/hr.js';

export const ENGINEERING_FAMILY: RoleFamily = {
  id: 'engineering',
  name: 'Engineering',
  rubric:
    'Sound engineering fundamentals, stated assumptions and calculations, safety and standards, verification, and trade-offs between performance, cost and practicality.',
  competencies: {
    hr: [...SHARED_HR_COMPETENCIES, ...HR_COMPETENCIES],
    behavioral: [...SHARED_BEHAVIORAL_COMPETENCIES, ...BEHAVIORAL_COMPETENCIES],
    technical: TECHNICAL_COMPETENCIES,
  },
  designProblems: DESIGN_PROBLEMS,
};
