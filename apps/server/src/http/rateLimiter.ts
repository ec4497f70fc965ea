import { SECOND_MS } from '@wildland/core/time/durations';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashToken } from '../auth/tokens';

interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

export interface RateLimiter {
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
