import { SECOND_MS } from '@wildland/core/time/durations';

// Below the app's 10 s timeout, so that a device still receives the last good copy.
const TIMEOUT_MS = 8 * SECOND_MS;

/** The error names only the host, because the rest of `url` can hold a key or a position. */
export async function fetchText(url: string, headers?: Record<string, string>): Promise<string> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const text = await response.text();
  if (!response.ok) throw new Error(`${new URL(url).host} returned status ${response.status}`);
  return text;
}
