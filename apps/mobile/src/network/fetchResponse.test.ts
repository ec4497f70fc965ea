import { fetchResponse } from './fetchResponse';

const { NativeResponse } = globalThis.expo.modules.ExpoFetchModule;

/**
 * Runs the library's JavaScript over a native response that declares 4 bytes. The native
 * `startStreaming` returns `bufferedBody` if it has stopped reading, and otherwise null.
 */
function openResponse(bufferedBody: Uint8Array | null, { signal, headers = [] } = {}) {
  Object.assign(NativeResponse.prototype, {
    _rawHeaders: [['content-length', '4'], ...headers],
    startStreaming: async () => bufferedBody,
  });
  return fetchResponse('https://api.example.com/tiles/terrain/1/0/0', { signal });
}

test('reads a body that arrives in parts', async () => {
  const response = await openResponse(null);
  const reading = response.arrayBuffer();

  response.emit('didReceiveResponseData', Uint8Array.of(1, 2));
  response.emit('didReceiveResponseData', Uint8Array.of(3, 4));
  response.emit('didComplete');

  expect(new Uint8Array(await reading)).toEqual(Uint8Array.of(1, 2, 3, 4));
});

test('rejects when the connection drops during a read', async () => {
  const response = await openResponse(null);
  const reading = response.arrayBuffer();

  response.emit('didReceiveResponseData', Uint8Array.of(1, 2));
  response.emit('didFailWithError', 'Connection reset');

  await expect(reading).rejects.toThrow('Connection reset');
});

test('rejects the partial body that Android returns after an error before the first read', async () => {
  const response = await openResponse(Uint8Array.of(1, 2));

  await expect(response.arrayBuffer()).rejects.toThrow('after 2 of 4 bytes');
});

test('the stream also rejects a partial body', async () => {
  const reader = (await openResponse(Uint8Array.of(1, 2))).body.getReader();
  await reader.read();

  await expect(reader.read()).rejects.toThrow('after 2 of 4 bytes');
});

test('accepts a body that is shorter than its encoded length', async () => {
  const headers = [['content-encoding', 'gzip']];

  const response = await openResponse(Uint8Array.of(1, 2), { headers });

  expect((await response.arrayBuffer()).byteLength).toBe(2);
});

test('leaves the body readable as JSON', async () => {
  jest.spyOn(NativeResponse.prototype, 'text').mockResolvedValue('true');

  const response = await openResponse(null);

  expect(await response.json()).toBe(true);
});

test('an abort ends the read that iOS leaves pending after an error before the first read', async () => {
  const controller = new AbortController();
  const response = await openResponse(null, { signal: controller.signal });
  response.emit('readyForJSFinalization');
  const reading = response.body.getReader().read();

  controller.abort();

  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
});
