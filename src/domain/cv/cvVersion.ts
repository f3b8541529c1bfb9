import { z } from 'zod/v3';

import type { CvContent, CvSectionKind, CvSuggestion, CvTextItem } from '@/generated';

import { formatLengthMessage } from './formatLengthMessage';
import type { PaperSize } from './paper';

export const CV_TEMPLATE_IDS = ['classic', 'modern', 'compact'] as const;
export type CvTemplateId = (typeof CV_TEMPLATE_IDS)[number];

/** Contact is always first, so it has no position in a section order. */
export type CvBodySection = Exclude<CvSectionKind, 'contact'>;

export type CvDetails = { name: string; targetRole: string; jobDescription: string };

export type CvVersionSummary = CvDetails & {
  id: string;
  templateId: CvTemplateId;
  updatedAt: Date;
};

export type CvVersion = CvVersionSummary & {
  paperSize: PaperSize;
  sectionOrder: CvBodySection[];
  content: CvContent;
  /** Changes that the user has not yet accepted or declined. */
  suggestions: CvSuggestion[];
  /** The bracketed texts that accepted suggestions have added. Each blocks export while present. */
  placeholders: string[];
  /** Imported text that belongs to no section yet. It is not printed. */
  unassignedText: CvTextItem[];
};

export const MAX_CV_VERSION_COUNT = 20;
const MAX_NAME_LENGTH = 60;

export const CV_LIMIT_MESSAGE = `You can keep ${MAX_CV_VERSION_COUNT} CVs. Delete one to add another.`;

export class CvLimitError extends Error {
  override readonly name = 'CvLimitError';

  constructor() {
    super(`The account already holds ${MAX_CV_VERSION_COUNT} CV versions`);
  }
}

export const SECTION_TITLES: Record<CvBodySection, string> = {
  summary: 'Summary',
  experience: 'Experience',
  education: 'Education',
  skills: 'Skills',
  projects: 'Projects',
  certifications: 'Certifications',
  languages: 'Languages',
};

export function getDefaultSectionOrder(isStudent: boolean): CvBodySection[] {
  return isStudent
    ? ['summary', 'education', 'projects', 'experience', 'skills', 'certifications', 'languages']
    : ['summary', 'experience', 'education', 'skills', 'projects', 'certifications', 'languages'];
}

export function createEmptyCvContent(contact: Partial<CvContent['contact']> = {}): CvContent {
  return {
    contact: { name: '', headline: '', email: '', phone: '', location: '', links: [], ...contact },
    summary: '',
    experience: [],
    education: [],
    skills: [],
    projects: [],
    certifications: [],
    languages: [],
  };
}

/** Two names are the same name when their keys are equal. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').trim().toLowerCase();
}

function isNameTaken(name: string, takenNames: string[]): boolean {
  return takenNames.some((takenName) => getNameKey(takenName) === getNameKey(name));
}

export function createCvNameSchema(takenNames: string[]): z.ZodType<string> {
  return z
    .string()
    .trim()
    .min(1, 'Give this CV a name')
    .refine((name) => [...name].length <= MAX_NAME_LENGTH, formatLengthMessage(MAX_NAME_LENGTH))
    .refine((name) => !isNameTaken(name, takenNames), 'You already have a CV with this name');
}

/** Returns `preferredName`, shortened and numbered as far as needed to make it valid and unique. */
export function getUniqueCvName(preferredName: string, takenNames: string[]): string {
  const characters = [...(preferredName.trim() || 'My CV')];
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const name =
      characters
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!isNameTaken(name, takenNames)) return name;
  }
}
