import { concatenateBytes } from '@wildland/core/files/concatenateBytes';
import { fetch } from 'expo/fetch';

/**
 * On Android, the library's own `arrayBuffer` resolves with a partial body after a network error
 * or an abort. Its stream reports either, except an error that precedes the first read.
 */
async function readArrayBuffer(response: Response): Promise<ArrayBuffer> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  for (let step = await reader?.read(); step?.value; step = await reader?.read()) {
    chunks.push(step.value);
  }
  const { buffer } = concatenateBytes(chunks);
  const contentLength = Number(response.headers.get('content-length'));
  if (buffer.byteLength < contentLength) {
    throw new Error(`The response body ended after ${buffer.byteLength} of ${contentLength} bytes`);
  }
  return buffer;
}

/** expo/fetch, which can stream a response, corrected for a connection that drops within a body. */
export async function fetchResponse(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  // On iOS, an error that precedes the first read leaves the stream open and detaches `signal`.
  init?.signal?.addEventListener('abort', () => response.abort());
  response.arrayBuffer = () => readArrayBuffer(response);
  return response;
}
