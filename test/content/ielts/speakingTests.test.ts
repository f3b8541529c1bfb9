import { SPEAKING_TESTS } from '@/content/ielts/speaking';
import { listSpeakingSteps } from '@/domain/ielts/speaking/speakingTest';

describe('SPEAKING_TESTS', () => {
  it('has 12 tests with distinct ids', () => {
    expect(new Set(SPEAKING_TESTS.map((test) => test.id)).size).toBe(12);
  });

  it('repeats none of its 132 questions', () => {
    const questions = SPEAKING_TESTS.flatMap(listSpeakingSteps).map((step) => step.question);

    expect(new Set(questions).size).toBe(132);
  });

  it.each(SPEAKING_TESTS)('words the cue card of $id in the exam form', ({ cueCard }) => {
    expect(`${cueCard.task} ${cueCard.finalPoint}`).toMatch(/^Describe .+\. and explain .+\.$/);
  });
});
