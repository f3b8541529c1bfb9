import type { Account, AuthSession, EmailVerifyRequest, Flags, OAuthRequest } from '@/generated';
import { zAccount, zAuthSession, zFlags } from '@/generated/zod.gen';

import type { ApiClient } from './client';

/** Screens wait for these reads before they start practice, so they fail early. */
const STATUS_TIMEOUT_MS = 5000;

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest({ method: 'post', url: '/auth/email/start', data: { email } });
}

export function verifySignInCode(api: ApiClient, data: EmailVerifyRequest): Promise<AuthSession> {
  return api.fetchJson(zAuthSession, { method: 'post', url: '/auth/email/verify', data });
}

export function verifyIdentityToken(api: ApiClient, data: OAuthRequest): Promise<AuthSession> {
  return api.fetchJson(zAuthSession, { method: 'post', url: '/auth/oauth', data });
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'post', url: '/auth/sign-out' });
}

export function fetchAccount(api: ApiClient): Promise<Account> {
  return api.fetchJson(zAccount, { url: '/account', timeout: STATUS_TIMEOUT_MS });
}

export function fetchFlags(api: ApiClient): Promise<Flags> {
  return api.fetchJson(zFlags, { url: '/flags', timeout: STATUS_TIMEOUT_MS });
}

export async function deleteServerAccount(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'delete', url: '/account' });
}
