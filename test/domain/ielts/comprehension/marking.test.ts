import {
  applyOptionPress,
  countAnsweredMarks,
  countMarksByType,
  markAnswers,
} from '@/domain/ielts/comprehension/marking';
import {
  buildDoubleChoiceQuestion,
  buildSingleChoiceQuestion,
  buildTextQuestion,
} from '@test/support/ielts/questionFactories';

describe('markAnswers', () => {
  it.each([
    [['A'], 'correct'],
    [['B'], 'incorrect'],
    [[], 'unanswered'],
  ])('marks the choice %j as %s when the key is A', (answer, expectedVerdict) => {
    const [mark] = markAnswers([buildSingleChoiceQuestion({ answerKey: 'A' })], { 0: answer });

    expect(mark.verdict).toBe(expectedVerdict);
  });

  it.each([
    { answer: ['B', 'D'], expectedVerdicts: ['correct', 'correct'] },
    { answer: ['D', 'B'], expectedVerdicts: ['correct', 'correct'] },
    { answer: ['D', 'A'], expectedVerdicts: ['incorrect', 'correct'] },
    { answer: ['B'], expectedVerdicts: ['correct', 'incorrect'] },
  ])('gives $answer one mark per option of the key B, D', ({ answer, expectedVerdicts }) => {
    const marks = markAnswers([buildDoubleChoiceQuestion()], { 0: answer });

    expect(marks.map((mark) => mark.verdict)).toEqual(expectedVerdicts);
  });

  it('gives a "choose two" question two numbers', () => {
    const marks = markAnswers([buildDoubleChoiceQuestion(), buildTextQuestion()], {});

    expect(marks.map((mark) => [mark.number, mark.question.format])).toEqual([
      [1, 'double_choice'],
      [2, 'double_choice'],
      [3, 'text'],
    ]);
  });
});

describe('countAnsweredMarks', () => {
  it('counts each selected option and ignores blank text', () => {
    expect(countAnsweredMarks({ 0: ['B', 'D'], 1: ['  '], 2: ['library'], 3: [] })).toBe(3);
  });
});

describe('countMarksByType', () => {
  it('counts an unanswered question as incorrect', () => {
    const questions = [buildDoubleChoiceQuestion(), buildTextQuestion()];
    const marks = markAnswers(questions, { 0: ['B', 'C'] });

    expect(countMarksByType(marks)).toEqual([
      { type: 'multiple_choice', correctCount: 1, incorrectCount: 1 },
      { type: 'note_completion', correctCount: 0, incorrectCount: 1 },
    ]);
  });
});

describe('applyOptionPress', () => {
  it('replaces the answer of a single-choice question', () => {
    expect(applyOptionPress(buildSingleChoiceQuestion(), ['A'], 'B')).toEqual(['B']);
  });

  it('keeps the answer of a single-choice question after a double tap', () => {
    expect(applyOptionPress(buildSingleChoiceQuestion(), ['A'], 'A')).toEqual(['A']);
  });

  it('clears one of two options when it is pressed again', () => {
    expect(applyOptionPress(buildDoubleChoiceQuestion(), ['A', 'B'], 'A')).toEqual(['B']);
  });

  it('replaces the oldest of two options with a third', () => {
    expect(applyOptionPress(buildDoubleChoiceQuestion(), ['A', 'B'], 'C')).toEqual(['B', 'C']);
  });
});
