import { ENTRY_SECTIONS, type EntrySection } from './createEntry.js';
import { formatCv, formatEntry, formatHeading, formatSkills } from './formatCv.js';
import type { CvStep, CvSuggestRequest } from '../../schemas/cvBuilder.js';
import type { CvContent, CvSectionKind, CvTextItem } from '../../schemas/cvContent.js';
import { ApiError } from '../ApiError.js';

/** A text field or a list that the model may change. */
export type EditTarget = {
  section: CvSectionKind;
  path: string;
  /** The entry that holds the target, such as "Barista · Contoso". */
  heading: string;
  /** The user's text that a change to this target may draw on. */
  getSourceText(): string;
};

type EditField = EditTarget & { text: string };

type EditList = EditTarget & { items: CvTextItem[] };

type OrderTarget = { path: string; items: CvTextItem[] };

export type EditScope = {
  /** The CV without contact details. */
  cvText: string;
  fields: EditField[];
  lists: EditTarget[];
  entrySections: EntrySection[];
  order: OrderTarget | null;
};

const BULLET_SECTIONS = ['experience', 'education', 'projects'] as const;

// The content schema admits more text than a model can read. Both limits exceed a ten-page CV,
// and the app's message for `payload_too_large` quotes them.
const MAX_CV_TEXT_LENGTH = 40_000;
const MAX_ITEM_COUNT = 500;

const SECTIONS_BY_STEP: Record<CvStep, CvSectionKind[]> = {
  contact: ['contact'],
  summary: ['summary'],
  experience: ['experience'],
  education: ['education'],
  skills: ['skills'],
  extras: ['projects', 'certifications', 'languages'],
  template: [],
  preview: ['contact', 'summary', 'skills', ...BULLET_SECTIONS],
};

function hasText(item: CvTextItem): boolean {
  return item.text.trim() !== '';
}

function getLists(content: CvContent, cvText: string): EditList[] {
  const skillsText = formatSkills(content);
  const bulletLists = BULLET_SECTIONS.flatMap((section) =>
    content[section].map((entry) => ({
      section,
      path: `content/${section}/${entry.id}/bullets`,
      heading: formatHeading(entry),
      // A result from one job is no evidence for another.
      getSourceText: () => `${formatEntry(entry)}\n${skillsText}`,
      items: entry.bullets.filter(hasText),
    })),
  );
  const skills = {
    path: 'content/skills',
    heading: '',
    getSourceText: () => cvText,
    items: content.skills.filter(hasText),
  };
  return [...bulletLists, { section: 'skills', ...skills }];
}

function getItemFields({ items, path, ...target }: EditList): EditField[] {
  return items.map(({ id, text }) => ({ ...target, path: `${path}/${id}/text`, text }));
}

function assertWithinLimits(cvText: string, lists: EditList[]): void {
  const itemCount = lists.reduce((sum, list) => sum + list.items.length, 0);
  if (cvText.length <= MAX_CV_TEXT_LENGTH && itemCount <= MAX_ITEM_COUNT) return;
  throw new ApiError(
    'payload_too_large',
    `content must have at most ${MAX_CV_TEXT_LENGTH} characters and ${MAX_ITEM_COUNT} bullets and skills, received ${cvText.length} and ${itemCount}`,
  );
}

function getOrderTarget({
  step,
  content,
  sectionOrder = [],
}: CvSuggestRequest): OrderTarget | null {
  if (step === 'skills') return { path: 'content/skills', items: content.skills };
  if (step !== 'template' && step !== 'preview') return null;
  return { path: 'sectionOrder', items: sectionOrder.map((kind) => ({ id: kind, text: kind })) };
}

/** Lists what a request's step allows the model to change. Throws for a CV past the limits. */
export function buildEditScope(request: CvSuggestRequest): EditScope {
  const { content, step, targetRole } = request;
  const sections = SECTIONS_BY_STEP[step];
  const cvText = formatCv(content);
  const allLists = getLists(content, cvText);
  assertWithinLimits(cvText, allLists);
  const lists = allLists.filter((list) => sections.includes(list.section));

  const introduction = { heading: '', getSourceText: () => `${cvText}\n${targetRole}` };
  const fields: EditField[] = [
    {
      ...introduction,
      section: 'contact',
      path: 'content/contact/headline',
      text: content.contact.headline,
    },
    { ...introduction, section: 'summary', path: 'content/summary', text: content.summary },
    ...lists.flatMap(getItemFields),
  ];

  return {
    cvText,
    fields: fields.filter((field) => sections.includes(field.section)),
    lists,
    entrySections: ENTRY_SECTIONS.filter((section) => sections.includes(section)),
    order: getOrderTarget(request),
  };
}
