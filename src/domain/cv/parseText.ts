import type { CvTextItem } from '@/generated';

// Word's bullets are private-use characters, or an "o" before a tab.
const LIST_MARKER_PATTERN = /^\s*(?:[•●○▪■◦‣►➢➤❖◆✓✔·\uF000-\uF0FF]|o\t|(?:[*–—-]|\d{1,2}[.)])\s)/;
// A separator inside parentheses, as in "Excel (pivot tables, macros)", does not end a skill.
const SKILL_SEPARATOR_PATTERN = /[,;·•|，、،\t](?![^()]*\))/g;
// What remains of a sentence such as "SQL, Python, and Figma."
const SKILL_PUNCTUATION_PATTERN = /^(?:and|&) |[.。]$/g;
// Word copies a manual line break as a vertical tab, and Pages as a line separator.
const LINE_BREAK_PATTERN = /[\r\n\v\u2028\u2029]+/;
const SENTENCE_END_PATTERN = /[.!?:]$/;
const MIN_WRAPPED_LINE_LENGTH = 50;

type Line = { text: string; hasMarker: boolean };

function splitLines(text: string): Line[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .map((line) => ({
      text: line.replace(LIST_MARKER_PATTERN, '').trim(),
      hasMarker: LIST_MARKER_PATTERN.test(line),
    }))
    .filter((line) => line.text);
}

/** Text copied from a PDF has a line break wherever the page wrapped it. */
function isContinuation(line: Line, previous: Line): boolean {
  if (line.hasMarker || SENTENCE_END_PATTERN.test(previous.text)) return false;
  if (previous.hasMarker) return true;
  return previous.text.length >= MIN_WRAPPED_LINE_LENGTH && !/^\p{Lu}/u.test(line.text);
}

/** Returns the paragraphs or list items of `text`, without list markers and with wrapped lines joined. */
export function splitParagraphs(text: string): string[] {
  const paragraphs: Line[] = [];
  for (const line of splitLines(text)) {
    const previous = paragraphs.at(-1);
    if (previous && isContinuation(line, previous)) previous.text += ` ${line.text}`;
    else paragraphs.push(line);
  }
  return paragraphs.map((paragraph) => paragraph.text);
}

/**
 * Returns the bullets that the input of one bullet field stands for. A pasted list gives several,
 * and a final line break after a single bullet starts an empty one.
 */
export function parseBulletInput(text: string): string[] {
  if (!LINE_BREAK_PATTERN.test(text)) {
    return [
      LIST_MARKER_PATTERN.test(text) ? text.replace(LIST_MARKER_PATTERN, '').trimStart() : text,
    ];
  }
  const [firstBullet = '', ...otherBullets] = splitParagraphs(text);
  const isReturnPressed = firstBullet !== '' && otherBullets.length === 0 && text.endsWith('\n');
  return isReturnPressed ? [firstBullet, ''] : [firstBullet, ...otherBullets];
}

/** Splits a typed or pasted list of skills, omitting those already in `existingSkills`. */
export function parseSkills(text: string, existingSkills: CvTextItem[]): string[] {
  const knownKeys = new Set(existingSkills.map((skill) => skill.text.trim().toLowerCase()));
  const skills = splitLines(text)
    .flatMap((line) => line.text.split(SKILL_SEPARATOR_PATTERN))
    .map((skill) => skill.trim().replace(SKILL_PUNCTUATION_PATTERN, ''))
    .filter(Boolean);
  return skills.filter((skill) => {
    const isNew = !knownKeys.has(skill.toLowerCase());
    knownKeys.add(skill.toLowerCase());
    return isNew;
  });
}
