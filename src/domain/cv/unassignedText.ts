import type { CvContent, CvTextItem } from '@/generated';

import { BULLET_SECTIONS, formatEntryHeading, joinParts } from './cvEntries';
import { appendItems, type CvPath, removeItem, setValue } from './cvPath';
import { type CvVersion, SECTION_TITLES } from './cvVersion';
import { parseSkills } from './parseText';

export type AssignmentTarget = { path: CvPath; label: string; description: string };

const PROJECTS_PATH = 'content/projects';

/** The parser gives each paragraph a line, and starts a whole section with "Heading:". */
export function splitHeading({ text }: CvTextItem): { heading?: string; lines: string[] } {
  const [, heading, body = text] = /^(.+):\n([^]+)$/.exec(text) ?? [];
  return { heading, lines: body.split('\n') };
}

export function listAssignmentTargets(content: CvContent, item: CvTextItem): AssignmentTarget[] {
  const { heading, lines } = splitHeading(item);
  const projectTarget = {
    path: PROJECTS_PATH,
    label: 'Projects',
    description: `As a new entry, “${heading}”`,
  };

  return [
    ...(heading ? [projectTarget] : []),
    { path: 'content/summary', label: 'Summary', description: 'As a paragraph' },
    { path: 'content/skills', label: 'Skills', description: 'Split at each comma' },
    ...BULLET_SECTIONS.flatMap((section) =>
      content[section].map((entry) => ({
        path: `content/${section}/${entry.id}/bullets`,
        label: formatEntryHeading(entry) || SECTION_TITLES[section],
        description: `As ${lines.length > 1 ? 'points' : 'a point'} in ${SECTION_TITLES[section]}`,
      })),
    ),
  ];
}

export function assignText(cv: CvVersion, item: CvTextItem, targetPath: CvPath): CvVersion {
  const { summary, skills } = cv.content;
  const { heading = '', lines } = splitHeading(item);
  const remainingCv = removeItem(cv, 'unassignedText', item.id);
  const buildItems = (texts: string[]): CvTextItem[] =>
    texts.map((text, index) => ({ id: `${item.id}-${index}`, text }));

  if (targetPath === 'content/summary') {
    return setValue(remainingCv, targetPath, joinParts([summary, item.text], '\n'));
  }
  if (targetPath === PROJECTS_PATH) {
    const project = {
      id: item.id,
      name: heading,
      url: '',
      startDate: '',
      endDate: '',
      bullets: buildItems(lines),
    };
    return appendItems(remainingCv, targetPath, [project]);
  }
  const texts = targetPath === 'content/skills' ? parseSkills(lines.join('\n'), skills) : lines;
  return appendItems(remainingCv, targetPath, buildItems(texts));
}
