import { MINUTE_MS, SECOND_MS } from './durations';

const INITIAL_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Exponential backoff. The jitter keeps devices that failed together from retrying together. */
export function getRetryDelayMs(failureCount: number): number {
  const upperBoundMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return upperBoundMs * (0.5 + Math.random() / 2);
}

const RECONNECT_SPREAD_MS = 8 * SECOND_MS;

/** Every socket of a replica closes at the same instant, so reconnects are spread further. */
export function getReconnectDelayMs(failureCount: number): number {
  return getRetryDelayMs(failureCount) + Math.random() * RECONNECT_SPREAD_MS;
}
