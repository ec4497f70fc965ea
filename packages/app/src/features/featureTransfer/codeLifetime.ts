import { MINUTE_MS } from '@wildland/core/time/durations';

/** The sender rebuilds its code this often, which bounds the delay that a scanner must allow for. */
export const CODE_REBUILD_INTERVAL_MS = 5 * MINUTE_MS;

export const MAX_SCAN_DELAY_MS = 2 * CODE_REBUILD_INTERVAL_MS;
