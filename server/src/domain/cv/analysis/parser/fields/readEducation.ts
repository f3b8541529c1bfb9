import { buildHeaderLine } from './findHeaderLines.js';
import { type Position, readPositions } from './readPositions.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import { findDateRange } from '../vocabulary/dates.js';
import { scoreQualification } from '../vocabulary/roles.js';

const QUALIFICATION_SENTENCE_PATTERN =
  /^(?:Completed|Passed|Pursuing) (.{2,80}?) from (.+?)(?= with | in (?:the year )?\d|\.?$)/;
const MAX_QUALIFICATION_LENGTH = 160;

/** Rewrites "Passed B.Com from Pune University in 2017" as a header line of three fields. */
function convertQualificationSentence(paragraph: Paragraph): Paragraph {
  const [, qualification, institution] = QUALIFICATION_SENTENCE_PATTERN.exec(paragraph.text) ?? [];
  if (!qualification || !institution || scoreQualification(qualification) <= 0) return paragraph;
  return buildHeaderLine(paragraph, [
    qualification,
    institution,
    findDateRange(paragraph.text)?.text ?? '',
  ]);
}

/** Below a school that is named alone, the first line of the description can be the qualification. */
function completeQualification(position: Position): Position {
  const [firstBullet = '', ...bullets] = position.bullets;
  const isQualification =
    firstBullet.length <= MAX_QUALIFICATION_LENGTH && scoreQualification(firstBullet) > 0;
  return !position.role && isQualification ? { ...position, role: firstBullet, bullets } : position;
}

export function readEducation(paragraphs: Paragraph[]): Position[] {
  return readPositions(paragraphs.map(convertQualificationSentence), scoreQualification).map(
    completeQualification,
  );
}
