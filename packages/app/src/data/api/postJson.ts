import type { Clock } from '@wildland/core/time/clock';
import { SECOND_MS } from '@wildland/core/time/durations';
import type { Network } from '../../services/Network';
import { compressBody } from './compressBody';

const IDLE_TIMEOUT_MS = 10 * SECOND_MS;
// Half of a 64 kbit/s link. `fetch` reports no upload progress, so the timeout grows with the body.
const MIN_UPLOAD_BYTES_PER_MS = 4;
const MIN_COMPRESSED_BYTES = 1024;

interface JsonRequest {
  url: string;
  body: unknown;
  token: string | null;
  signal?: AbortSignal;
}

async function buildRequestInit(
  { body, token, signal }: JsonRequest,
  clock: Clock,
): Promise<RequestInit & { body: Uint8Array<ArrayBuffer> }> {
  const bytes = new TextEncoder().encode(JSON.stringify(body));
  const isCompressed = bytes.length >= MIN_COMPRESSED_BYTES;
  return {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(isCompressed && { 'content-encoding': 'gzip' }),
      ...(token !== null && { authorization: `Bearer ${token}` }),
    },
    body: isCompressed ? await compressBody(bytes, { clock, signal }) : bytes,
  };
}

async function readText(response: Response, onProgress: () => void): Promise<string> {
  if (!response.body) return '';
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  for (;;) {
    onProgress();
    const { done, value } = await reader.read();
    if (done) return text;
    text += decoder.decode(value, { stream: true });
  }
}

/** Rejects on a network error, on `request.signal`, and after 10 s without progress. */
export async function postJson(
  { network, clock }: { network: Network; clock: Clock },
  request: JsonRequest,
): Promise<{ isOk: boolean; text: string }> {
  const init = await buildRequestInit(request, clock);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  if (request.signal?.aborted) abortRequest();
  request.signal?.addEventListener('abort', abortRequest);
  let cancelTimeout = clock.setTimer(
    abortRequest,
    IDLE_TIMEOUT_MS + init.body.length / MIN_UPLOAD_BYTES_PER_MS,
  );

  try {
    const response = await network.fetch(request.url, { ...init, signal: controller.signal });
    const text = await readText(response, () => {
      cancelTimeout();
      cancelTimeout = clock.setTimer(abortRequest, IDLE_TIMEOUT_MS);
    });
    return { isOk: response.ok, text };
  } finally {
    cancelTimeout();
    request.signal?.removeEventListener('abort', abortRequest);
  }
}
