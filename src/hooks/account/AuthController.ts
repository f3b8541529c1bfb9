import { createStore } from 'zustand';

import { deleteServerAccount, fetchAccount, revokeToken } from '@/api/account';
import { type ApiClient, createApiClient } from '@/api/client';
import type { OpenAccount } from '@/context/AccountContext';
import type { Credentials } from '@/domain/account/credentials';
import { getFailureCode } from '@/domain/errors';
import type { AuthSession } from '@/generated';
import type { Services } from '@/services/Services';

import { openAccount } from './openAccount';

export type SignOutReason = 'expired' | 'deleted';

export type AuthState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'signed_out'; reason?: SignOutReason }
  | { status: 'signed_in'; credentials: Credentials; account: OpenAccount }
  | { status: 'deleting'; credentials: Credentials };

/** Moves the app between signed out, signed in and deleting an account. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({ status: 'loading' }));
  readonly publicApi: ApiClient;

  constructor(private readonly services: Services) {
    this.publicApi = createApiClient({ baseUrl: services.apiBaseUrl });
  }

  /** Needs no network, so the app opens offline. */
  async restoreSession(): Promise<void> {
    try {
      const credentials = await this.services.credentialStorage.readCredentials();
      if (!credentials) this.setState({ status: 'signed_out' });
      else if (credentials.isDeletionPending) this.setState({ status: 'deleting', credentials });
      else await this.enterAccount(credentials);
    } catch (error) {
      this.setState({ status: 'failed', error });
    }
  }

  async signIn({ token, user }: AuthSession): Promise<void> {
    const credentials = { token, userId: user.id, email: user.email };
    await this.services.credentialStorage.writeCredentials(credentials);
    await this.enterAccount(credentials);
  }

  /** Leaves the account's records on the device. */
  async signOut(reason?: 'expired'): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signed_in') return;

    await this.services.credentialStorage.deleteCredentials();
    this.setState({ status: 'signed_out', reason });
    await state.account.close();
    // A token that cannot be revoked now, because the device is offline, expires by itself.
    if (!reason) revokeToken(this.createTokenClient(state.credentials)).catch(() => undefined);
  }

  /** Proves the token valid first, so that a 401 during deletion can only mean "deleted". */
  async startDeletion(): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'signed_in') return;

    await fetchAccount(state.account.api);
    const credentials = { ...state.credentials, isDeletionPending: true };
    await this.services.credentialStorage.writeCredentials(credentials);
    await state.account.close();
    this.setState({ status: 'deleting', credentials });
  }

  /** Safe to repeat after a failure at any step. */
  async finishDeletion(): Promise<void> {
    const state = this.store.getState();
    if (state.status !== 'deleting') return;

    try {
      await deleteServerAccount(this.createTokenClient(state.credentials));
    } catch (error) {
      if (getFailureCode(error) !== 'unauthorized') throw error;
    }
    await this.services.databaseStorage.deleteDatabase(state.credentials.userId);
    await this.services.createFileStore(state.credentials.userId).deleteDirectory('');
    await this.services.credentialStorage.deleteCredentials();
    this.setState({ status: 'signed_out', reason: 'deleted' });
  }

  /**
   * Android can destroy the root view and keep the process. expo-sqlite counts references to a
   * database, and refuses to delete one that an earlier root view left open.
   */
  async dispose(): Promise<void> {
    const state = this.store.getState();
    this.setState({ status: 'loading' });
    if (state.status === 'signed_in') await state.account.close();
  }

  private async enterAccount(credentials: Credentials): Promise<void> {
    const account = await openAccount(this.services, credentials, () => this.signOut('expired'));
    this.setState({ status: 'signed_in', credentials, account });
  }

  private createTokenClient({ token }: Credentials): ApiClient {
    return createApiClient({ baseUrl: this.services.apiBaseUrl, getToken: () => token });
  }

  private setState(state: AuthState): void {
    this.store.setState(state, true);
  }
}
