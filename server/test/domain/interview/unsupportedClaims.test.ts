import { describe, expect, it } from 'vitest';

import {
  removeRepeatedErrors,
  removeUnsupportedClaims,
} from '../../../src/domain/interview/unsupportedClaims.js';

describe('removeUnsupportedClaims', () => {
  it.each([
    'You used no filler words.',
    'You answered without any fillers.',
    'Your answers were filler-free.',
    'You didn’t use filler words.',
    'You avoided ums and uhs.',
  ])('removes the praise "%s"', (praise) => {
    expect(removeUnsupportedClaims(`Good examples. ${praise}`, true)).toBe('Good examples.');
  });

  it.each(['Good pace, with a few fillers early on.', 'Avoid fillers by pausing.'])(
    'keeps the criticism "%s"',
    (criticism) => {
      expect(removeUnsupportedClaims(criticism, true)).toBe(criticism);
    },
  );

  it('removes a remark on the voice when every answer was typed', () => {
    expect(removeUnsupportedClaims('Your voice was steady. Polite wording.', false)).toBe(
      'Polite wording.',
    );
  });
});

describe('removeRepeatedErrors', () => {
  it('replaces only the sentence that repeats the error', () => {
    const suggestedAnswer = 'I add an index. An index speeds up every write. Then I measure.';

    expect(removeRepeatedErrors(suggestedAnswer, ['index speeds up every write'])).toBe(
      'I add an index. [give the corrected point here]. Then I measure.',
    );
  });
});
