import type { CvContent, CvTextItem } from '@/generated';

import { BULLET_SECTIONS, formatEntryHeading, joinParts } from './cvEntries';
import { appendItems, type CvPath, removeItem, setValue } from './cvPath';
import { type CvVersion, SECTION_TITLES } from './cvVersion';
import { parseSkills } from './parseText';

export type AssignmentTarget = { path: CvPath; label: string; description: string };

const PROJECTS_PATH = 'content/projects';
const MAX_HEADING_LENGTH = 60;

/** The parser returns a section as one item, with a line for its heading and for each paragraph. */
export function listItemLines(item: CvTextItem): string[] {
  return item.text.split('\n');
}

export function listAssignmentTargets(content: CvContent, item: CvTextItem): AssignmentTarget[] {
  const [heading = '', ...otherLines] = listItemLines(item);
  const canBeProject = otherLines.length > 0 && heading.length <= MAX_HEADING_LENGTH;
  const projectTarget = {
    path: PROJECTS_PATH,
    label: 'Projects',
    description: `As a new entry, “${heading}”`,
  };

  return [
    ...(canBeProject ? [projectTarget] : []),
    { path: 'content/summary', label: 'Summary', description: 'As a paragraph' },
    { path: 'content/skills', label: 'Skills', description: 'Split at each comma' },
    ...BULLET_SECTIONS.flatMap((section) =>
      content[section].map((entry) => ({
        path: `content/${section}/${entry.id}/bullets`,
        label: formatEntryHeading(entry) || SECTION_TITLES[section],
        description: `As ${otherLines.length > 0 ? 'points' : 'a point'} in ${SECTION_TITLES[section]}`,
      })),
    ),
  ];
}

export function assignText(cv: CvVersion, item: CvTextItem, targetPath: CvPath): CvVersion {
  const { summary, skills } = cv.content;
  const remainingCv = removeItem(cv, 'unassignedText', item.id);
  const buildItems = (texts: string[]): CvTextItem[] =>
    texts.map((text, index) => ({ id: `${item.id}-${index}`, text }));

  if (targetPath === 'content/summary') {
    return setValue(remainingCv, targetPath, joinParts([summary, item.text], '\n'));
  }
  if (targetPath === PROJECTS_PATH) {
    const [name = '', ...bullets] = listItemLines(item);
    const project = {
      id: item.id,
      name,
      url: '',
      startDate: '',
      endDate: '',
      bullets: buildItems(bullets),
    };
    return appendItems(remainingCv, targetPath, [project]);
  }
  const texts =
    targetPath === 'content/skills' ? parseSkills(item.text, skills) : listItemLines(item);
  return appendItems(remainingCv, targetPath, buildItems(texts));
}
