import { setPasswordEndpoint } from '@wildland/core/api/accountEndpoints';
import { passwordSignInEndpoint, resetPasswordEndpoint } from '@wildland/core/api/authEndpoints';
import { createFailure, createSuccess } from '@wildland/core/result';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { registerEndpoint, registerPublicEndpoint } from '../http/registerEndpoint';
import { ensureUser, readAccount } from './accounts';
import type { AuthLimiters } from './authLimiters';
import { verifyMailedCode } from './mailedCodes';
import { hashPassword, verifyPassword } from './passwords';
import { deleteOtherSessions } from './sessions';
import { signInUser } from './signIn';

/** Replacing a password ends every session but `sessionId`, since the old one may have leaked. */
async function storePassword(
  db: Database,
  { userId, sessionId }: { userId: string; sessionId: string | null },
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (transaction) => {
    const previous = await transaction
      .selectFrom('users')
      .select('passwordHash')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('users')
      .set({ passwordHash })
      .where('userId', '=', userId)
      .execute();
    if (previous.passwordHash !== null) await deleteOtherSessions(transaction, userId, sessionId);
  });
}

export function registerPasswordRoutes(context: ServerContext, limiters: AuthLimiters): void {
  const { db } = context;

  registerPublicEndpoint(context, passwordSignInEndpoint, async ({ body, ipAddress }) => {
    const isAllowed = await limiters.password.consumeAttempt(body.email, ipAddress);
    if (!isAllowed) return createFailure('rate_limited');

    const user = await db
      .selectFrom('users')
      .select(['userId', 'passwordHash'])
      .where('email', '=', body.email)
      .executeTakeFirst();
    const isVerified = await verifyPassword(body.password, user?.passwordHash ?? null);
    if (!user || !isVerified) return createFailure('invalid_credentials');

    await limiters.password.refundAttempt(body.email, ipAddress);
    return createSuccess(await signInUser(context, user.userId, body.deviceName));
  });

  registerPublicEndpoint(context, resetPasswordEndpoint, async ({ body, ipAddress }) => {
    const verification = await verifyMailedCode(context, limiters, { ...body, ipAddress });
    if (!verification.ok) return verification;

    const userId = await ensureUser(db, body.email);
    await storePassword(db, { userId, sessionId: null }, body.password);
    return createSuccess(await signInUser(context, userId, body.deviceName));
  });

  registerEndpoint(context, setPasswordEndpoint, async ({ body, ipAddress, session }) => {
    const { email } = await readAccount(db, session.userId);
    const verification = await verifyMailedCode(context, limiters, { ...body, email, ipAddress });
    if (!verification.ok) return verification;

    await storePassword(db, session, body.password);
    return createSuccess({});
  });
}
