import { describe, expect, it } from 'vitest';

import { getClientNetwork } from '../../../src/domain/account/getClientNetwork.js';

describe('getClientNetwork', () => {
  it.each([
    ['203.0.113.9', '203.0.113.9'],
    ['::ffff:203.0.113.9', '::ffff:203.0.113.9'],
    ['2001:db8:0:1:a:b:c:d', '2001:0db8:0000:0001::/64'],
    ['2001:db8::1:a:b:c:d', '2001:0db8:0000:0001::/64'],
    ['2001:db8::d', '2001:0db8:0000:0000::/64'],
    ['::1', '0000:0000:0000:0000::/64'],
  ])('maps %s to %s', (ipAddress, expectedNetwork) => {
    expect(getClientNetwork(ipAddress)).toBe(expectedNetwork);
  });
});
