import { describe, expect, it } from 'vitest';

import {
  locateAnnotations,
  type QuotedAnnotation,
} from '../../../src/domain/ielts/locateAnnotations.js';

function buildQuoted(originalText: string, overrides = {}): QuotedAnnotation {
  return {
    category: 'grammar',
    context: '',
    originalText,
    suggestedText: 'corrected',
    explanation: 'A reason.',
    ...overrides,
  };
}

function locateOffsets(text: string, ...quoted: QuotedAnnotation[]) {
  return locateAnnotations(text, quoted).map(({ startIndex, endIndex }) => [startIndex, endIndex]);
}

describe('locateAnnotations', () => {
  it('picks the occurrence of a repeated phrase that lies in the context', () => {
    const quoted = buildQuoted('have made', { context: 'remote work have made' });

    expect(locateOffsets('They have made it. Remote work have made it.', quoted)).toEqual([
      [31, 40],
    ]);
  });

  it('prefers an occurrence inside the context to one that only overlaps it', () => {
    const quoted = buildQuoted('a big', { context: 'big van and a big shed' });

    expect(locateOffsets('a big van and a big shed', quoted)).toEqual([[14, 19]]);
  });

  it('uses a context that holds only part of the quote', () => {
    const quoted = buildQuoted('a big', { context: 'van and a' });

    expect(locateOffsets('a big van and a big shed', quoted)).toEqual([[14, 19]]);
  });

  it('gives repeated annotations successive occurrences', () => {
    expect(locateOffsets('he go and he go', buildQuoted('he go'), buildQuoted('he go'))).toEqual([
      [0, 5],
      [10, 15],
    ]);
  });

  it('picks the occurrence after the previous annotation when there is no context', () => {
    expect(locateOffsets('they go, but he go', buildQuoted('but'), buildQuoted('go'))).toEqual([
      [9, 12],
      [16, 18],
    ]);
  });

  it('does not move a duplicate annotation to an occurrence outside its context', () => {
    const quoted = buildQuoted('go', { context: 'he go' });

    expect(locateOffsets('he go and they go', quoted, quoted)).toEqual([[3, 5]]);
  });

  it('counts an emoji as its UTF-16 code units', () => {
    expect(locateOffsets('👩‍💻 😀 he go', buildQuoted('he go'))).toEqual([[9, 14]]);
  });

  it('matches across a CRLF that the model wrote as a space', () => {
    const [annotation] = locateAnnotations('One.\r\n\r\nhe\r\ngo', [buildQuoted('he go')]);

    expect(annotation).toMatchObject({ startIndex: 8, endIndex: 14, originalText: 'he\r\ngo' });
  });

  it('prefers the occurrence with the quoted case', () => {
    expect(locateOffsets('I think i can', buildQuoted('i'))).toEqual([[8, 9]]);
  });

  it('includes the punctuation at the edges of a quote', () => {
    expect(locateOffsets('It rained ,we left.', buildQuoted(',we left.'))).toEqual([[10, 19]]);
  });

  it('does not match inside a longer word', () => {
    expect(locateOffsets('This is it', buildQuoted('is'))).toEqual([[5, 7]]);
  });

  it.each(['never written', '', '...'])('drops the quote %j, which is absent', (originalText) => {
    expect(locateOffsets('he go home', buildQuoted(originalText))).toEqual([]);
  });

  it('drops an annotation that overlaps an earlier one', () => {
    expect(locateOffsets('he go home', buildQuoted('he go'), buildQuoted('go home'))).toEqual([
      [0, 5],
    ]);
  });

  it('drops a correction that changes nothing', () => {
    expect(locateOffsets('he goes', buildQuoted('goes', { suggestedText: 'goes' }))).toEqual([]);
  });

  it('keeps the words of a strength as its suggestion', () => {
    const [annotation] = locateAnnotations('he goes', [
      buildQuoted('goes', { category: 'strength' }),
    ]);

    expect(annotation.suggestedText).toBe('goes');
  });

  it('sorts annotations into text order', () => {
    expect(locateOffsets('he go home', buildQuoted('home'), buildQuoted('he'))).toEqual([
      [0, 2],
      [6, 10],
    ]);
  });
});
