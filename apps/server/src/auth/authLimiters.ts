import { DAY_MS, MINUTE_MS } from '@wildland/core/time/durations';
import type { Pool } from 'pg';
import { createCallerRateLimiter, type CallerRateLimiter } from '../http/rateLimiter';

const PASSWORD_LIMIT = { name: 'password', maxAttemptCount: 10, windowMs: 15 * MINUTE_MS };
const MAIL_LIMIT = { name: 'mail', maxAttemptCount: 5, windowMs: 15 * MINUTE_MS };
// Each new mail allows 5 more guesses, so wrong codes also have a daily limit. Links do not.
const CODE_LIMIT = { name: 'code', maxAttemptCount: 30, windowMs: DAY_MS };

/** Each limiter is keyed by email address. */
export type AuthLimiters = Record<'password' | 'mail' | 'code', CallerRateLimiter>;

export function createAuthLimiters(pool: Pool): AuthLimiters {
  return {
    password: createCallerRateLimiter(pool, PASSWORD_LIMIT),
    mail: createCallerRateLimiter(pool, MAIL_LIMIT),
    code: createCallerRateLimiter(pool, CODE_LIMIT),
  };
}
