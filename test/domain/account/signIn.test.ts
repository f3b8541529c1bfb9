import { extractSignInCode } from '@/domain/account/signIn';

describe('extractSignInCode', () => {
  it.each([
    ['481', '481'],
    [' 481 516 ', '481516'],
    ['481-516', '481516'],
    ['４８１５１６', '481516'],
    ['Valid for 10 minutes: 481516', '481516'],
    ['4815162', '481516'],
  ])('reads "%s" as "%s"', (text, expectedCode) => {
    expect(extractSignInCode(text)).toBe(expectedCode);
  });
});
