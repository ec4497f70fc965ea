import { concatenateBytes } from '@wildland/core/files/concatenateBytes';
import { fetch } from 'expo/fetch';

type Body = ReadableStream<Uint8Array>;

/** On Android, an error that precedes the first read ends the stream as if it were complete. */
function checkBodyLength(body: Body, headers: Headers): Body {
  // With an encoding, the header gives the encoded length, which can exceed the decoded one.
  const expectedBytes = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  let receivedBytes = 0;
  let reader: ReadableStreamDefaultReader<Uint8Array> | undefined;
  return new ReadableStream(
    {
      async pull(controller) {
        const { done, value } = await (reader ??= body.getReader()).read();
        receivedBytes += value?.length ?? 0;
        if (!done) controller.enqueue(value);
        else if (receivedBytes >= expectedBytes) controller.close();
        else throw new Error(`The body ended after ${receivedBytes} of ${expectedBytes} bytes`);
      },
      cancel: (reason) => (reader ?? body).cancel(reason),
    },
    // Reading ahead would lock `body`, and make the response's `json` throw.
    { highWaterMark: 0 },
  );
}

/** On Android, the library's `arrayBuffer` resolves with a partial body after an error or abort. */
async function readArrayBuffer(body: Body): Promise<ArrayBuffer> {
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  for (;;) {
    const { done, value } = await reader.read();
    if (done) return concatenateBytes(chunks).buffer;
    chunks.push(value);
  }
}

/** expo/fetch, which can stream a response, corrected for a connection that drops within a body. */
export async function fetchResponse(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  // On iOS, an error that precedes the first read leaves the stream open and detaches `signal`.
  init?.signal?.addEventListener('abort', () => response.abort());
  if (!response.body) return response;

  const body = checkBodyLength(response.body, response.headers);
  return Object.defineProperties(response, {
    body: { value: body },
    arrayBuffer: { value: () => readArrayBuffer(body) },
  });
}
