import {
  getAnswerStartIndex,
  listExcerptRecordingIds,
} from '@/domain/ielts/speaking/speakingAttempt';
import type { SpeakingTurn } from '@/domain/ielts/speaking/speakingReducer';
import { buildSpokenAnswer } from '@test/support/ielts/speakingFactories';

const TURNS: SpeakingTurn[] = [
  { part: 1, question: 'Where?', answer: buildSpokenAnswer('attempt/0', 'By the sea') },
  { part: 1, question: 'Why?', answer: null },
  { part: 2, question: 'Describe a skill.', answer: buildSpokenAnswer('attempt/2', 'I bake') },
  { part: 3, question: 'Who?', answer: buildSpokenAnswer('attempt/3', 'Adults') },
];

describe('getAnswerStartIndex', () => {
  it('counts the separators of a skipped question', () => {
    expect(getAnswerStartIndex(TURNS, 2)).toBe(14);
  });
});

describe('listExcerptRecordingIds', () => {
  it('puts the long turn first and Part 1 last', () => {
    expect(listExcerptRecordingIds(TURNS)).toEqual(['attempt/2', 'attempt/3', 'attempt/0']);
  });
});
