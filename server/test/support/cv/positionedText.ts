import type { TextRun } from '../../../src/domain/cv/analysis/parser/layout/types.js';
import { parseCv, type ParsedCv } from '../../../src/domain/cv/analysis/parser/parseCv.js';
import type { CvContent, CvTextItem } from '../../../src/schemas/cvContent.js';

const LINE_HEIGHT_PT = 14;
const RIGHT_MARGIN_PT = 550;

/** Lays out lines of text. `# ` starts a heading, `*` a bold line, and a tab a right-aligned cell. */
export function buildTextRuns(text: string, { left = 50, top = 50 } = {}): TextRun[] {
  return text.split('\n').flatMap((line, lineIndex) => {
    const fontSize = line.startsWith('# ') ? 14 : 10;
    const fontId = /^[#*]/.test(line) ? 'bold' : 'regular';
    const baseline = top + lineIndex * LINE_HEIGHT_PT;
    return line
      .replace(/^# |^\*/, '')
      .split('\t')
      .map((cellText, cellIndex) => {
        const width = (cellText.length * fontSize) / 2;
        const cellLeft = cellIndex === 0 ? left : RIGHT_MARGIN_PT - width;
        return {
          text: cellText,
          left: cellLeft,
          right: cellLeft + width,
          baseline,
          fontSize,
          fontId,
        };
      });
  });
}

const HEADER = '# Amara Okafor\namara@example.com | 07700 900123';

export const JOB_TEXT =
  '*Staff Nurse\tMar 2021 – Present\nEastfield Hospital\n• Cared for twelve patients a shift.';

/** Parses a one-page CV that has a name, contact details and then `body`. */
export function parseCvBody(body: string): ParsedCv {
  return parseCv([buildTextRuns(`${HEADER}\n${body}`)]);
}

/** Parses one section whose columns of text start at the given x coordinates. */
export function parseColumns(heading: string, textByLeft: Record<number, string>): CvContent {
  const runs = Object.entries(textByLeft).flatMap(([left, text]) =>
    buildTextRuns(text, { left: Number(left), top: 110 }),
  );
  return parseCv([[...buildTextRuns(`${HEADER}\n# ${heading}`), ...runs]]).content;
}

export function listTexts(items: CvTextItem[]): string[] {
  return items.map((item) => item.text);
}
