import { getCapabilities, type Capabilities } from '@wildland/core/access/capabilities';
import type { SignInResponse } from '@wildland/core/api/authEndpoints';
import type { Account } from '@wildland/core/model/account';
import { NO_ENTITLEMENT, type Entitlement } from '@wildland/core/model/entitlement';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { dequal as isEqual } from 'dequal/lite';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SecureStorage } from '../services/SecureStorage';
import type { Collection } from './database/collection';
import type { DocumentStore } from './database/DocumentStore';
import type { WriteBatch } from './database/WriteBatch';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_ID = 'current';

const accountCollection: Collection<Account> = { name: 'account', getId: () => ACCOUNT_ID };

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
  async startSession({
    token,
    account,
  }: SignInResponse): Promise<Result<null, 'different_account'>> {
    const previousAccount = this.state.getState().account;
    if (previousAccount && previousAccount.userId !== account.userId) {
      return createFailure('different_account');
    }
    await this.secureStorage.setItem(TOKEN_KEY, token);
    await this.documents.writeBatch((batch) => batch.putDocument(accountCollection, account));
    this.state.setState({ account, token });
    return createSuccess(null);
  }

  /** Ignores an account that is not the stored one, such as one from a response after sign-out. */
  async updateAccount(account: Account): Promise<void> {
    if (isEqual(account, this.state.getState().account)) return;
    const isStored = await this.documents.writeBatch(async (batch) => {
      const [storedAccount] = await this.documents.readDocuments(accountCollection);
      if (storedAccount?.userId !== account.userId) return false;
      batch.putDocument(accountCollection, account);
      return true;
    });
    if (isStored) this.state.setState({ account });
  }

  async updateEntitlement(entitlement: Entitlement): Promise<void> {
    const { account } = this.state.getState();
    if (account) await this.updateAccount({ ...account, entitlement });
  }

  /** Removes the account in the same batch as the documents that `removeData` removes. */
  async removeAccount(removeData: (batch: WriteBatch) => Promise<void>): Promise<void> {
    await this.documents.writeBatch(async (batch) => {
      await removeData(batch);
      batch.removeDocument(accountCollection, ACCOUNT_ID);
    });
    this.state.setState({ account: null });
  }

  /** Forgets `refusedToken` if it is still the current one. The account's data stays. */
  async expireToken(refusedToken: string): Promise<void> {
    if (this.state.getState().token !== refusedToken) return;
    this.state.setState({ token: null });
    await this.secureStorage.removeItem(TOKEN_KEY);
  }
}
