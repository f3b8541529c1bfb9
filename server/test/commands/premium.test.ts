import { describe, expect, it } from 'vitest';

import { executePremiumCommand } from '../../src/commands/executePremiumCommand.js';
import { getEntitlement } from '../../src/services/billing/entitlements.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

await startTestServer();

describe('the premium command', () => {
  it('grants Premium by address in any case', async () => {
    const user = await createUser();

    await executePremiumCommand(['grant', user.email.toUpperCase()]);

    expect(await getEntitlement(user.id)).toEqual({
      active: true,
      productId: 'operator_grant',
      expiresAt: null,
    });
  });

  it('grants Premium by user id through the last day', async () => {
    const user = await createUser();

    await executePremiumCommand(['grant', user.id, '2099-06-30']);

    expect((await getEntitlement(user.id)).expiresAt).toBe('2099-06-30T23:59:59.000Z');
  });

  it('revokes Premium', async () => {
    const user = await createUser({ isPremium: true });

    await executePremiumCommand(['revoke', user.email]);

    expect((await getEntitlement(user.id)).active).toBe(false);
  });

  it('refuses a last day in the past', async () => {
    const user = await createUser();

    await expect(executePremiumCommand(['grant', user.id, '2020-01-01'])).rejects.toThrow(
      'LAST_DAY must not be in the past, received 2020-01-01.',
    );
  });

  it('names an address that has no account', async () => {
    await expect(executePremiumCommand(['grant', 'nobody@example.com'])).rejects.toThrow(
      'No account matches nobody@example.com.',
    );
  });

  it.each([[[]], [['give', 'ada@example.com']], [['grant', 'ada@example.com', '30/06/2099']]])(
    'prints the usage for %j',
    async (commandArguments) => {
      await expect(executePremiumCommand(commandArguments)).rejects.toThrow(/^Usage:/);
    },
  );
});
