import type { CvContent, CvSectionKind, CvStep } from '@/generated';

import { BULLET_SECTIONS } from './cvEntries';
import { type CvPath, getPathSection } from './cvPath';

export type CvEditingStep = Exclude<CvStep, 'preview'>;

const BODY_STEPS: CvStep[] = ['summary', 'experience', 'education', 'skills', 'extras'];

export const CV_STEPS: CvStep[] = ['contact', ...BODY_STEPS, 'template', 'preview'];

const STEP_BY_SECTION: Record<CvSectionKind, CvStep> = {
  contact: 'contact',
  summary: 'summary',
  experience: 'experience',
  education: 'education',
  skills: 'skills',
  projects: 'extras',
  certifications: 'extras',
  languages: 'extras',
};

export function getPathStep(path: CvPath): CvStep {
  const section = getPathSection(path);
  return section ? STEP_BY_SECTION[section] : 'template';
}

export function hasStepContent(content: CvContent, step: CvStep): boolean {
  switch (step) {
    case 'contact':
      return content.contact.name.trim() !== '';
    case 'summary':
      return content.summary.trim() !== '';
    case 'extras':
      return [content.projects, content.certifications, content.languages].some(
        (list) => list.length > 0,
      );
    case 'template':
    case 'preview':
      return BODY_STEPS.some((bodyStep) => hasStepContent(content, bodyStep));
    default:
      return content[step].length > 0;
  }
}

/** Whether `step` has text that the model can rewrite. Certificates and languages have none. */
export function hasSourceText(content: CvContent, step: CvStep): boolean {
  switch (step) {
    case 'contact':
      return content.contact.headline.trim() !== '';
    case 'extras':
      return content.projects.length > 0;
    case 'template':
      return true;
    default:
      return hasStepContent(content, step);
  }
}

/** Whether the CV's entries are enough to write `step` from, without the user's answers. */
export function canWriteFromEntries(content: CvContent, step: CvStep): boolean {
  const isDerivable = step === 'contact' || step === 'summary' || step === 'skills';
  return isDerivable && BULLET_SECTIONS.some((section) => content[section].length > 0);
}
