import type { ProfileFields } from '@/domain/account/profile';
import type { Account, AuthSession, Entitlement, Quota } from '@/generated';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const OTHER_USER_ID = '22222222-2222-4222-8222-222222222222';

export const CREDENTIALS = { token: 'test-token', userId: USER_ID, email: 'amara@example.com' };

export const PREMIUM_ENTITLEMENT: Entitlement = {
  active: true,
  productId: 'premium_yearly',
  expiresAt: '2999-01-01T00:00:00.000Z',
};

export function buildProfileFields(overrides: Partial<ProfileFields> = {}): ProfileFields {
  return {
    displayName: 'Amara',
    stage: 'professional',
    targetRole: 'Product Manager',
    level: 'mid',
    ieltsTrack: 'academic',
    ...overrides,
  };
}

export function buildAuthSession(userId = USER_ID): AuthSession {
  return { token: `token-${userId}`, user: { id: userId, email: CREDENTIALS.email } };
}

/** `usage` holds the units used this month. */
export function buildAccount(usage: Partial<Quota> = {}, entitlement?: Entitlement): Account {
  return {
    user: { id: USER_ID, email: CREDENTIALS.email },
    entitlement: entitlement ?? { active: false, productId: null, expiresAt: null },
    quota: {
      period: '2998-12',
      renewsAt: '2999-01-01T00:00:00.000Z',
      interviews: 0,
      ieltsEvaluations: 0,
      cvAnalyses: 0,
      ...usage,
    },
  };
}
