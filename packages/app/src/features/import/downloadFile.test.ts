import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { FakeClock } from '@wildland/core/testing/FakeClock';
import { expect, onTestFinished, test } from 'vitest';
import { downloadFile } from './downloadFile';

async function downloadFrom(
  handleRequest: RequestListener,
  options: Partial<Parameters<typeof downloadFile>[1]> = {},
) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return downloadFile(`http://127.0.0.1:${(server.address() as AddressInfo).port}/map.kmz`, {
    network: { fetch },
    clock: new FakeClock(),
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}

test('returns the bytes of the response', async () => {
  expect(await downloadFrom((_request, response) => response.end('ab'))).toEqual(
    Uint8Array.of(97, 98),
  );
});

test.each([
  [404, 'no file at this link'],
  [403, 'needs a sign-in'],
  [503, 'had a problem'],
])('explains status %i', async (status, expectedCause) => {
  await expect(
    downloadFrom((_request, response) => response.writeHead(status).end()),
  ).rejects.toThrow(expectedCause);
});

test('refuses a declared size over the limit before any content arrives', async () => {
  const download = downloadFrom((_request, response) =>
    response.writeHead(200, { 'content-length': 60e6 }).flushHeaders(),
  );

  await expect(download).rejects.toThrow('50 MB');
});

test('stops a response of undeclared size at the limit', async () => {
  await expect(
    downloadFrom((_request, response) => response.write(Buffer.alloc(60e6))),
  ).rejects.toThrow('50 MB');
});

test('times out when the response stalls', async () => {
  const clock = new FakeClock();

  const download = downloadFrom((_request, response) => response.write('a'), {
    clock,
    onProgress: () => setImmediate(() => clock.advanceTime(30_000)),
  });

  await expect(download).rejects.toThrow('Check your signal');
});

test('ends the request when the signal aborts', async () => {
  const controller = new AbortController();

  await expect(
    downloadFrom(() => controller.abort(), { signal: controller.signal }),
  ).rejects.toMatchObject({ cause: { name: 'AbortError' } });
});
