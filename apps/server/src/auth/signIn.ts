import type { SignInResponse } from '@wildland/core/api/authEndpoints';
import type { ServerContext } from '../context';
import { readAccount } from './accounts';
import { createSession } from './sessions';

export async function signInUser(
  context: ServerContext,
  userId: string,
  deviceName?: string,
): Promise<SignInResponse> {
  return {
    token: await createSession(context, userId, deviceName),
    account: await readAccount(context.db, userId),
  };
}
