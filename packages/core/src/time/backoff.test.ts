import { expect, test } from 'vitest';
import { getRetryDelayMs } from './backoff';

test.each([
  [1, 500, 1000],
  [4, 4000, 8000],
  [2000, 150_000, 300_000],
])('after %i failures the delay is between %i and %i ms', (failureCount, minMs, maxMs) => {
  const delayMs = getRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
