import { signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { createPhoneOAuthClient } from '@/services/account/phoneOAuthClient';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce-1',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));

const client = createPhoneOAuthClient('google-client-id');

/** Answers the prompt as the browser does, with a redirect that carries `query`. */
function mockGoogleRedirect(query: string) {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function (
    this: AuthRequest,
  ) {
    return this.parseReturnUrl(`app.aplomb.coach:/oauthredirect?state=${this.state}&${query}`);
  });
}

describe('Google', () => {
  it('exchanges the code for an ID token', async () => {
    mockGoogleRedirect('code=code-1');
    jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'token-1' });

    expect(await client.requestIdentity('google')).toEqual({
      provider: 'google',
      idToken: 'token-1',
      nonce: 'nonce-1',
    });
  });

  it('returns null when the user refuses consent', async () => {
    mockGoogleRedirect('error=access_denied');

    expect(await client.requestIdentity('google')).toBeNull();
  });

  it('rejects for any other error', async () => {
    mockGoogleRedirect('error=invalid_scope');

    await expect(client.requestIdentity('google')).rejects.toThrow('invalid_scope');
  });
});

describe('Apple', () => {
  it('gives Apple the digest of the nonce, and the server the nonce', async () => {
    jest.mocked(signInAsync).mockResolvedValue({ identityToken: 'token-1' });

    const identity = await client.requestIdentity('apple');

    expect(jest.mocked(signInAsync).mock.lastCall[0].nonce).toBe('SHA-256(nonce-1)');
    expect(identity.nonce).toBe('nonce-1');
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(signInAsync).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await client.requestIdentity('apple')).toBeNull();
  });
});
