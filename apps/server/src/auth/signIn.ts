import type { SignInResponse } from '@wildland/core/api/authEndpoints';
import { MAX_DISPLAY_NAME_LENGTH } from '@wildland/core/model/account';
import type { ServerContext } from '../context';
import { createUser, findUserId, readAccount } from './accounts';
import { createSession } from './sessions';

export async function signInUser(
  context: ServerContext,
  userId: string,
  deviceName: string | undefined,
): Promise<SignInResponse> {
  return {
    token: await createSession(context, userId, deviceName),
    account: await readAccount(context.db, userId),
  };
}

/** Returns the user for an address that a mailed link or code has proved, creating one if needed. */
export async function ensureUser(
  { db }: ServerContext,
  email: string,
): Promise<{ userId: string; isNewAccount: boolean }> {
  const existingUserId = await findUserId(db, email);
  if (existingUserId) return { userId: existingUserId, isNewAccount: false };

  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
  return { userId: await createUser(db, { email, displayName }), isNewAccount: true };
}
