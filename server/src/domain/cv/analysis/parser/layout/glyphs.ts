import { getWidth } from './geometry.js';
import type { TextRun } from './types.js';

const BULLET = '•';
/** Fonts that draw this and the apostrophe with one glyph report both as this. */
const MODIFIER_APOSTROPHE = '\u02BC';

/** Ligatures, Arabic presentation forms and CJK radicals, which fonts emit for plain letters. */
const PRESENTATION_FORM_PATTERN = /[\u2F00-\u2FDF\uFB00-\uFDFF\uFE70-\uFEFC]/g;
const LATIN_LIGATURE_PATTERN = /[\uFB00-\uFB06]/g;
/** Adobe's private-use small capitals and old-style digits are their ASCII code plus 0xF700. */
const ADOBE_VARIANT_PATTERN = /[\uF730-\uF739\uF761-\uF77A]/g;
const ADOBE_VARIANT_OFFSET = 0xf700;
/** The Symbol and Wingdings code points that word processors use as list markers. */
const SYMBOL_BULLET_PATTERN = /^\s*[\uF06C\uF06E\uF076\uF0A7\uF0A8\uF0B7\uF0D8\uF0FC]/gm;
const ICON_PATTERN = /[\p{Co}☎☏✆✉⌂📞📱📧📩📍🏠🌐🔗📅💼🎓👤]\uFE0F?/gu;
const UNMAPPED_GLYPH_PATTERN = /[\0\uFFFD]/g;
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF\p{Cs}]|[^\P{Cc}\0\s]/gu;

/** A font without a Unicode map yields NUL for a ligature. The letters around it tell which. */
const LIGATURE_RULES: [RegExp, string][] = [
  [/(?<=\bo)\0(?=ine|oad)/gi, 'ffl'],
  [/(?<=\b(?:e|o|su|tra|di|ine|coe))\0(?=c)|(?<=\ba)\0(?=liat)|(?<=\bsta)\0(?=ng)/gi, 'ffi'],
  [/(?<=\b(?:e|o|a|di|sta|su|co|hando|tari|gri))\0(?=[aeo]|(?!\p{L}))/giu, 'ff'],
  [/\0(?=ow|ex|u[eit]|ect|ict|ag|ight|oor|as[hk]|ak|eet|at|y)/gi, 'fl'],
  [/(?<=\p{L})\0|\0(?=\p{L})/gu, 'fi'],
];

/** TeX's default encoding draws an accent as a character of its own, before the letter. */
const COMBINING_MARK_BY_ACCENT: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030A',
  ˇ: '\u030C',
  '¸': '\u0327',
};
/** People also type ´ and ` as apostrophes, so those count only before a lower-case vowel. */
const DETACHED_ACCENT_PATTERN = /([ˆ˜˘˙¨˚ˇ¸]|(?<=\p{L})[`´](?=[aeiıou]))([A-Za-zı])/gu;

const MIN_SPACED_LETTER_COUNT = 3;
const MIN_SPACED_LETTER_SHARE = 0.6;
// Widths are multiples of the font size.
const MIN_ICON_WIDTH = 0.3;
const MAX_ICON_WIDTH = 1.3;

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Counts the characters that stand for letters but do not extract as plain letters. */
export function countBrokenGlyphs(text: string): number {
  return [UNMAPPED_GLYPH_PATTERN, ADOBE_VARIANT_PATTERN, LATIN_LIGATURE_PATTERN]
    .map((pattern) => countMatches(text, pattern))
    .reduce((sum, count) => sum + count);
}

function mapVariantGlyphs(text: string): string {
  return text
    .replace(SYMBOL_BULLET_PATTERN, BULLET)
    .replaceAll(MODIFIER_APOSTROPHE, '’')
    .replace(PRESENTATION_FORM_PATTERN, (glyph) => glyph.normalize('NFKC'))
    .replace(ADOBE_VARIANT_PATTERN, (glyph) =>
      String.fromCharCode(glyph.charCodeAt(0) - ADOBE_VARIANT_OFFSET),
    );
}

export function countIcons(text: string): number {
  return countMatches(mapVariantGlyphs(text), ICON_PATTERN);
}

/** Some icon fonts map a glyph to its name, which yields a long word as wide as one character. */
export function isIconName(run: TextRun): boolean {
  const width = getWidth(run) / run.fontSize;
  return width >= MIN_ICON_WIDTH && width <= MAX_ICON_WIDTH && /^[A-Za-z-]{5,}$/.test(run.text);
}

/** Kerned pairs stay together in letter-spaced text, as in `E D U C AT I O N`. */
export function isLetterSpaced(text: string): boolean {
  if (/\S{5}|[,;|·•]/.test(text)) return false;
  const tokens = text.trim().split(' ');
  const letterCount = tokens.filter((token) => /^[A-Za-zÀ-ɏЀ-ӿ\d.]$/.test(token)).length;
  return (
    letterCount >= MIN_SPACED_LETTER_COUNT && letterCount >= tokens.length * MIN_SPACED_LETTER_SHARE
  );
}

function removeLetterSpacing(text: string): string {
  // The word breaks are lost, except the one between a month and its year.
  return isLetterSpaced(text)
    ? text.replaceAll(' ', '').replace(/(?<=\p{L}{3})(?=\d{4})/gu, ' ')
    : text;
}

function isPrintableAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}

/** Keeps NUL, which `cleanCellText` resolves once the letters on both sides are known. */
export function cleanRunText(text: string): string {
  if (isPrintableAscii(text)) return removeLetterSpacing(text);
  return removeLetterSpacing(
    mapVariantGlyphs(text).replace(ICON_PATTERN, ' ').replace(INVISIBLE_PATTERN, ''),
  );
}

function attachAccents(text: string): string {
  return text.replace(
    DETACHED_ACCENT_PATTERN,
    (_match, accent: string, letter: string) =>
      letter.replace('ı', 'i') + COMBINING_MARK_BY_ACCENT[accent],
  );
}

export function cleanCellText(text: string): string {
  const restoredText = text.includes('\0')
    ? LIGATURE_RULES.reduce((result, [pattern, letters]) => result.replace(pattern, letters), text)
    : text;
  const plainText = attachAccents(restoredText)
    .replace(UNMAPPED_GLYPH_PATTERN, '')
    .replace(/(?:[._] ?){5,}/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return removeLetterSpacing(plainText).normalize('NFC');
}
