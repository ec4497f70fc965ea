import { MINUTE_MS, SECOND_MS } from '@wildland/core/time/durations';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashToken } from '../auth/tokens';

// A whole fire camp can share one satellite IP address.
const IP_LIMIT = { maxAttemptCount: 2000, windowMs: 15 * MINUTE_MS };

interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

interface RateLimiter {
  /** Counts one attempt for `key`, and returns whether it is within the limit. */
  consumeAttempt: (key: string) => Promise<boolean>;
  /** Takes back one attempt, for limits that count only failures. */
  refundAttempt: (key: string) => Promise<void>;
}

/** Counters are kept in PostgreSQL, so a limit holds across replicas. Keys are stored hashed. */
export function createRateLimiter(pool: Pool, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxAttemptCount,
    duration: limit.windowMs / SECOND_MS,
  });

  return {
    async consumeAttempt(key) {
      const { consumedPoints } = await limiter.penalty(hashToken(key));
      return consumedPoints <= limit.maxAttemptCount;
    },
    async refundAttempt(key) {
      await limiter.reward(hashToken(key));
    },
  };
}

export interface CallerRateLimiter {
  /** Counts one attempt, and returns whether both `key` and `ipAddress` are within their limits. */
  consumeAttempt: (key: string, ipAddress: string) => Promise<boolean>;
  /** Takes back one attempt from both limits. */
  refundAttempt: (key: string, ipAddress: string) => Promise<void>;
}

/** Applies `limit` to each key, and a far higher limit to each IP address. */
export function createCallerRateLimiter(
  pool: Pool,
  limit: RateLimit,
  ipLimit = IP_LIMIT,
): CallerRateLimiter {
  const keyLimiter = createRateLimiter(pool, limit);
  const ipLimiter = createRateLimiter(pool, { ...ipLimit, name: `${limit.name}-ip` });

  return {
    async consumeAttempt(key, ipAddress) {
      if (!(await ipLimiter.consumeAttempt(ipAddress))) return false;
      if (await keyLimiter.consumeAttempt(key)) return true;
      // Otherwise one device that keeps retrying would use up the limit of its whole camp.
      await ipLimiter.refundAttempt(ipAddress);
      return false;
    },
    async refundAttempt(key, ipAddress) {
      await keyLimiter.refundAttempt(key);
      await ipLimiter.refundAttempt(ipAddress);
    },
  };
}
