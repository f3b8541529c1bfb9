import type { CvContent, CvTextItem } from '@/generated';

import { BULLET_SECTIONS, formatEntryHeading, joinParts } from './cvEntries';
import { appendItems, type CvPath, removeItem, setValue } from './cvPath';
import { type CvVersion, SECTION_TITLES } from './cvVersion';
import { parseSkills, splitParagraphs } from './parseText';

export type AssignmentTarget = { path: CvPath; label: string; description: string };

export function listAssignmentTargets(content: CvContent): AssignmentTarget[] {
  return [
    { path: 'content/summary', label: 'Summary', description: 'As a paragraph' },
    { path: 'content/skills', label: 'Skills', description: 'Split at each comma' },
    ...BULLET_SECTIONS.flatMap((section) =>
      content[section].map((entry) => ({
        path: `content/${section}/${entry.id}/bullets`,
        label: formatEntryHeading(entry) || SECTION_TITLES[section],
        description: `As a point in ${SECTION_TITLES[section]}`,
      })),
    ),
  ];
}

export function assignText(cv: CvVersion, item: CvTextItem, targetPath: CvPath): CvVersion {
  const { summary, skills } = cv.content;
  const remainingCv = removeItem(cv, 'unassignedText', item.id);

  if (targetPath === 'content/summary') {
    return setValue(remainingCv, targetPath, joinParts([summary, item.text], '\n'));
  }
  const texts =
    targetPath === 'content/skills' ? parseSkills(item.text, skills) : splitParagraphs(item.text);
  return appendItems(
    remainingCv,
    targetPath,
    texts.map((text, index) => ({ id: `${item.id}-${index}`, text })),
  );
}
