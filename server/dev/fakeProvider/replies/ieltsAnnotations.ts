import type { QuotedAnnotation } from '../../../src/domain/ielts/locateAnnotations.js';

type Correction = [QuotedAnnotation['category'], string, string, string];

const CORRECTIONS: Correction[] = [
  ['grammar', 'people is', 'people are', '“People” is plural, so the verb is plural too.'],
  ['grammar', 'am agree', 'agree', '“Agree” is a verb, so it needs no “am”.'],
  ['grammar', 'more easier', 'easier', '“Easier” is already a comparative.'],
  ['spelling', 'goverment', 'government', 'There is an “n” before “-ment”.'],
  ['vocabulary', 'very good', 'highly beneficial', 'A precise adjective shows more range.'],
  ['vocabulary', 'a lot of', 'a great deal of', '“A lot of” is too informal here.'],
  ['cohesion', 'And also', 'In addition', 'Open the sentence with one formal linking phrase.'],
];

/** Praises the opening words, and corrects each listed phrase that `text` contains. */
export function buildAnnotations(text: string): QuotedAnnotation[] {
  const corrections = CORRECTIONS.filter(([, phrase]) => text.includes(phrase)).map(
    ([category, originalText, suggestedText, explanation]) => ({
      category,
      context: originalText,
      originalText,
      suggestedText,
      explanation,
    }),
  );
  const opening = text.trim().split(/\s+/).slice(0, 4).join(' ');
  return [
    ...corrections,
    {
      category: 'strength',
      context: opening,
      originalText: opening,
      suggestedText: '',
      explanation: 'You introduce the topic straight away.',
    },
  ];
}
