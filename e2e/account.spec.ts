import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

for (const provider of ['Google', 'Apple']) {
  test(`${provider} sign-in passes the server's token verification`, async ({ app, page }) => {
    await page.goto('/');

    await app.pressButton(`Continue with ${provider}`);

    await expect(app.getText('What should we call you?')).toBeVisible();
  });
}

test('the profile is there after signing out and in again', async ({ app }) => {
  const { email } = await app.signUp();
  await app.signOut();

  await app.signIn(email);

  await expect(app.getText('Hello, Amara')).toBeVisible();
});

test("a deleted account's token gets 401", async ({ app, request }) => {
  const { token } = await app.signUp();

  await app.deleteAccount();

  const response = await request.get(`${API_URL}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(response.status()).toBe(401);
});
