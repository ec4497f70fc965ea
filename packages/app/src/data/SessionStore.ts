import { getCapabilities, type Capabilities } from '@wildland/core/access/capabilities';
import type { Account } from '@wildland/core/model/account';
import { NO_ENTITLEMENT } from '@wildland/core/model/entitlement';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { dequal as isEqual } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecureStorage } from '../services/SecureStorage';
import type { Collection } from './database/collection';
import type { DocumentStore } from './database/DocumentStore';

const TOKEN_KEY = 'sessionToken';

const accountCollection: Collection<Account> = { name: 'account', getId: () => 'current' };

export interface SessionState {
  /** The account that the device's data belongs to; null until the first sign-in. */
  account: Account | null;
  /** Null with an `account` means that the session has expired. */
  token: string | null;
}

export class SessionStore {
  private constructor(
    private readonly documents: DocumentStore,
    private readonly secureStorage: SecureStorage,
    readonly state: StoreApi<SessionState>,
  ) {}

  static async loadSession(
    documents: DocumentStore,
    secureStorage: SecureStorage,
  ): Promise<SessionStore> {
    const [account = null] = await documents.readDocuments(accountCollection);
    // The iOS keychain outlives the app, so a token without an account is from an earlier install.
    const token = account ? await secureStorage.getItem(TOKEN_KEY) : null;
    return new SessionStore(
      documents,
      secureStorage,
      createStore(() => ({ account, token })),
    );
  }

  getCapabilities(nowMs: number): Capabilities {
    return getCapabilities(this.state.getState().account?.entitlement ?? NO_ENTITLEMENT, nowMs);
  }

  /** Refuses a second account, so that one account's outbox is never sent as another's. */
  async startSession(session: {
    token: string;
    account: Account;
  }): Promise<Result<null, 'different_account'>> {
    const { token, account } = session;
    const previousAccount = this.state.getState().account;
    if (previousAccount && previousAccount.userId !== account.userId) {
      return createFailure('different_account');
    }
    await this.secureStorage.setItem(TOKEN_KEY, token);
    await this.documents.writeBatch((batch) => batch.putDocument(accountCollection, account));
    this.state.setState({ account, token });
    return createSuccess(null);
  }

  async updateAccount(account: Account): Promise<void> {
    if (isEqual(account, this.state.getState().account)) return;
    await this.documents.writeBatch((batch) => batch.putDocument(accountCollection, account));
    this.state.setState({ account });
  }

  /** Forgets `refusedToken` if it is still the current one. The account's data stays. */
  async expireToken(refusedToken: string): Promise<void> {
    if (this.state.getState().token !== refusedToken) return;
    this.state.setState({ token: null });
    await this.secureStorage.removeItem(TOKEN_KEY);
  }
}
