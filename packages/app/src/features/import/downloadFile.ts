import { concatenateBytes } from '@wildland/core/files/concatenateBytes';
import { assertFileSize } from '@wildland/core/formats/import/limits';
import type { Clock } from '@wildland/core/time/clock';
import { SECOND_MS } from '@wildland/core/time/durations';
import type { Network } from '../../services/Network';

const STALL_TIMEOUT_MS = 30 * SECOND_MS;

/** `message` gives the cause in the user's words. */
export class DownloadError extends Error {}

interface DownloadOptions {
  network: Pick<Network, 'fetch'>;
  clock: Clock;
  signal: AbortSignal;
  /** `totalBytes` is 0 when the server does not declare it. */
  onProgress: (receivedBytes: number, totalBytes: number) => void;
}

function describeStatus(status: number): string {
  if (status === 404 || status === 410)
    return 'There’s no file at this link. It may have been moved or replaced.';
  if (status === 401 || status === 403)
    return 'This link needs a sign-in. Open it in a browser and download the file there.';
  return 'The site had a problem. Try again in a moment.';
}

function throwConnectionError(cause: unknown): never {
  throw new DownloadError(
    'The site couldn’t be reached. Check your signal, or open the link in a browser.',
    { cause },
  );
}

/** Stops as soon as the file proves larger than the import limit. */
export async function downloadFile(
  url: string,
  { network, clock, signal, onProgress }: DownloadOptions,
): Promise<Uint8Array> {
  const request = new AbortController();
  const abortRequest = (): void => request.abort();
  signal.addEventListener('abort', abortRequest);
  let cancelTimeout = clock.setTimer(abortRequest, STALL_TIMEOUT_MS);
  try {
    const response = await network
      .fetch(url, { signal: request.signal, credentials: 'omit' })
      .catch(throwConnectionError);
    if (!response.ok || !response.body) throw new DownloadError(describeStatus(response.status));
    const totalBytes = Number(response.headers.get('content-length')) || 0;
    assertFileSize(totalBytes);

    const reader = response.body.getReader();
    const chunks: Uint8Array[] = [];
    let receivedBytes = 0;
    for (;;) {
      const { done, value: chunk } = await reader.read().catch(throwConnectionError);
      if (done) return concatenateBytes(chunks);
      chunks.push(chunk);
      receivedBytes += chunk.length;
      assertFileSize(receivedBytes);
      onProgress(receivedBytes, totalBytes);
      cancelTimeout();
      cancelTimeout = clock.setTimer(abortRequest, STALL_TIMEOUT_MS);
    }
  } finally {
    cancelTimeout();
    abortRequest();
  }
}
