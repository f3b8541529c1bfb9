import { buildCustomAttempt } from '@/domain/ielts/writing/customPrompt';

describe('buildCustomAttempt', () => {
  it.each([
    ['Is homework\r\nuseful?', 'Is homework useful?'],
    ['Some people think that homework is useless.', 'Some people think that homework is…'],
    ['😀'.repeat(60), `${'😀'.repeat(48)}…`],
  ])('derives a title from %j', (promptText, expected) => {
    expect(buildCustomAttempt('academic', promptText).title).toBe(expected);
  });

  it('removes the preamble of a question pasted from a practice book', () => {
    const inputText =
      'WRITING TASK 2\r\nYou should spend about 40 minutes on this task.\r\n\r\nWrite about the following topic:\r\nIs homework useful?';

    expect(buildCustomAttempt('academic', inputText).promptText).toBe('Is homework useful?');
  });

  it('keeps a question that is only a preamble', () => {
    expect(buildCustomAttempt('academic', 'Task 2').promptText).toBe('Task 2');
  });

  it('joins the lines of a sentence, and keeps the break after it', () => {
    const inputText = 'Many schools in \r\nEurope set no\nhomework.\nDo you agree?';

    expect(buildCustomAttempt('academic', inputText).promptText).toBe(
      'Many schools in Europe set no homework.\nDo you agree?',
    );
  });
});
