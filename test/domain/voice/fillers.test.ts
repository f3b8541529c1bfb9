import { findFillers } from '@/domain/voice/fillers';

function getFillerTexts(transcript: string): string[] {
  return findFillers(transcript).map((range) => transcript.slice(range.startIndex, range.endIndex));
}

describe('findFillers', () => {
  it.each([
    ['Um, I, uh, led, um, the team', ['Um', 'uh', 'um']],
    ['So, you know, it was, like, erm, slow', ['you know', 'like', 'erm']],
    ['It was hard, you know.', ['you know']],
    ['🙂 ummm yes', ['ummm']],
  ])('finds the fillers in "%s"', (transcript, expectedTexts) => {
    expect(getFillerTexts(transcript)).toEqual(expectedTexts);
  });

  it.each([
    'I like the team',
    'As you know, I kind of inherited it',
    'I triaged patients in the ER with a 5 mm needle',
    'The umbrella summer number, uh-huh',
  ])('finds none in "%s"', (transcript) => {
    expect(findFillers(transcript)).toEqual([]);
  });
});
