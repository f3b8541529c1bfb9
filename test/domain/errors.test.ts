import { getErrorMessage, RequestError } from '@/domain/errors';

describe('getErrorMessage', () => {
  it.each([
    [20, '20 seconds'],
    [61, '2 minutes'],
    [3600, '60 minutes'],
    [7000, '2 hours'],
  ])('names a rate limit wait of %i s as %s', (retryAfterSec, expectedWait) => {
    expect(getErrorMessage(new RequestError('rate_limited', retryAfterSec))).toBe(
      `Too many tries for now. Please try again in ${expectedWait}.`,
    );
  });
});
