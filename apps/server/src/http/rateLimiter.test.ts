import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';
import { createCallerRateLimiter } from './rateLimiter';

const CAMP_IP_ADDRESS = '192.0.2.1';

const server = setUpTestServer();

/** Allows one attempt for each key, and two for each IP address. */
function createLimiter() {
  return createCallerRateLimiter(
    server.context.pool,
    { name: randomUUID(), maxAttemptCount: 1, windowMs: MINUTE_MS },
    { maxAttemptCount: 2, windowMs: MINUTE_MS },
  );
}

test('refuses a new key from an IP address that has reached its limit', async () => {
  const limiter = createLimiter();

  for (const key of ['first', 'second']) await limiter.consumeAttempt(key, CAMP_IP_ADDRESS);

  expect(await limiter.consumeAttempt('third', CAMP_IP_ADDRESS)).toBe(false);
});

test('does not count refunded attempts against the IP address', async () => {
  const limiter = createLimiter();

  for (const key of ['first', 'second']) {
    await limiter.consumeAttempt(key, CAMP_IP_ADDRESS);
    await limiter.refundAttempt(key, CAMP_IP_ADDRESS);
  }

  expect(await limiter.consumeAttempt('third', CAMP_IP_ADDRESS)).toBe(true);
});

test('does not count the retries of a refused key against the IP address', async () => {
  const limiter = createLimiter();

  for (let index = 0; index < 3; index++) await limiter.consumeAttempt('first', CAMP_IP_ADDRESS);

  expect(await limiter.consumeAttempt('second', CAMP_IP_ADDRESS)).toBe(true);
});
