import { passwordSignInEndpoint, signOutEndpoint } from '@wildland/core/api/authEndpoints';
import { createFailure, createSuccess } from '@wildland/core/result';
import { MINUTE_MS } from '@wildland/core/time/durations';
import type { ServerContext } from '../context';
import { createRateLimiter } from '../http/rateLimiter';
import { registerEndpoint, registerPublicEndpoint } from '../http/registerEndpoint';
import { readAccount } from './accounts';
import { verifyPassword } from './passwords';
import { createSession, deleteSession } from './sessions';

const EMAIL_LIMIT = { name: 'password-email', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };
// A whole fire camp can share one satellite IP address, so this limit is far higher.
const IP_LIMIT = { name: 'password-ip', maxAttemptCount: 2000, windowMs: 15 * MINUTE_MS };

export function registerAuthRoutes(context: ServerContext): void {
  const { db, pool } = context;
  const emailLimiter = createRateLimiter(pool, EMAIL_LIMIT);
  const ipLimiter = createRateLimiter(pool, IP_LIMIT);

  registerPublicEndpoint(context, passwordSignInEndpoint, async ({ body, ipAddress }) => {
    const isAllowed =
      (await ipLimiter.consumeAttempt(ipAddress)) &&
      (await emailLimiter.consumeAttempt(body.email));
    if (!isAllowed) return createFailure('rate_limited');

    const user = await db
      .selectFrom('users')
      .select(['userId', 'passwordHash'])
      .where('email', '=', body.email)
      .executeTakeFirst();
    const isVerified = await verifyPassword(body.password, user?.passwordHash ?? null);
    if (!user || !isVerified) return createFailure('invalid_credentials');

    await emailLimiter.refundAttempt(body.email);
    return createSuccess({
      token: await createSession(context, user.userId),
      account: await readAccount(db, user.userId),
    });
  });

  registerEndpoint(context, signOutEndpoint, async ({ session }) => {
    await deleteSession(context, session);
    return createSuccess({});
  });
}
