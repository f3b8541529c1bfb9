import {
  buildBinaryOutcome,
  type Check,
  type CheckInput,
  type CheckOutcome,
  formatCount,
  formatList,
} from './check.js';
import { findHeadingKind, findQualifiedHeadingKind } from '../parser/vocabulary/headings.js';

function evaluateContact({ content: { contact } }: CheckInput): CheckOutcome {
  const missingDetails = [
    ...(contact.name ? [] : ['your name']),
    ...(contact.email || contact.phone ? [] : ['a way to contact you']),
  ];
  return {
    credit: 1 - missingDetails.length / 2,
    finding:
      missingDetails.length === 0
        ? 'We found your name and how to reach you.'
        : `We couldn't find ${missingDetails.join(' or ')}.`,
  };
}

function evaluateHeadings({ layout: { headings }, content }: CheckInput): CheckOutcome {
  if (headings.length === 0) return { credit: 0, finding: 'We found no section headings.' };
  if (content.experience.length > 0 && !headings.some(({ kind }) => kind === 'experience')) {
    return { credit: 0.4, finding: 'Your jobs are not under a heading such as “Experience”.' };
  }
  const unusualHeadings = headings
    .filter(
      ({ kind, heading }) =>
        kind === 'other' && !findHeadingKind(heading) && !findQualifiedHeadingKind(heading),
    )
    .map(({ heading }) => `“${heading}”`);
  return {
    credit: 1 - unusualHeadings.length / headings.length,
    finding:
      unusualHeadings.length === 0
        ? 'Every heading is a familiar one.'
        : `Software may not recognise ${formatList(unusualHeadings.slice(0, 3))}.`,
  };
}

function evaluateGlyphs({ layout }: CheckInput): CheckOutcome {
  const { pageCount, textlessPageNumbers, brokenGlyphCount, iconCount } = layout;
  if (textlessPageNumbers.length > 0) {
    const pageList = formatList(textlessPageNumbers.map((pageNumber) => `page ${pageNumber}`));
    return {
      credit: 1 - textlessPageNumbers.length / pageCount,
      finding: `We read nothing on ${pageList}. Software skips a scanned or blank page.`,
    };
  }
  const problems = [
    ...(brokenGlyphCount > 0 ? [formatCount(brokenGlyphCount, 'letter')] : []),
    ...(iconCount > 0 ? [formatCount(iconCount, 'icon')] : []),
  ];
  return {
    credit: 1 - (brokenGlyphCount > 0 ? 0.7 : 0) - (iconCount > 0 ? 0.3 : 0),
    finding:
      problems.length === 0
        ? 'Every character comes out as plain text.'
        : `${formatList(problems)} did not come out as plain text.`,
  };
}

export const COMPATIBILITY_CHECKS: Check[] = [
  {
    id: 'single_column',
    title: 'One column',
    fix: 'Move the sidebar into the main text, so the CV reads from top to bottom.',
    maxPoints: 25,
    evaluate: ({ layout }) =>
      buildBinaryOutcome(
        !layout.hasColumns,
        'The text reads from top to bottom.',
        'The text runs in columns, which some software mixes together.',
      ),
  },
  {
    id: 'contact_found',
    title: 'Contact details',
    fix: 'Put your name, email and phone number at the top, as ordinary text.',
    maxPoints: 25,
    evaluate: evaluateContact,
  },
  {
    id: 'standard_headings',
    title: 'Standard headings',
    fix: 'Use plain headings such as Summary, Experience, Education and Skills.',
    maxPoints: 20,
    evaluate: evaluateHeadings,
  },
  {
    id: 'plain_characters',
    title: 'Readable characters',
    fix: 'Use a standard font, turn off ligatures and small capitals, and replace icons and scans with typed text.',
    maxPoints: 20,
    evaluate: evaluateGlyphs,
  },
  {
    id: 'letter_spacing',
    title: 'Normal letter spacing',
    fix: 'Remove the extra spacing between letters in your name and headings.',
    maxPoints: 10,
    evaluate: ({ layout }) =>
      buildBinaryOutcome(
        !layout.hasLetterSpacing,
        'Words come out whole.',
        'Spaced-out words come out as s e p a r a t e letters.',
      ),
  },
];
