import { FakeClock } from '@wildland/core/testing/FakeClock';
import { expect, test, vi } from 'vitest';
import { createTileFetcher } from './tileFetcher';

const TILE = { z: 14, x: 2752, y: 6335 };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
const TIMEOUT_MS = 5000;

/** With no `response`, the request hangs until it is aborted. */
function setUpFetcher(response?: Response) {
  const clock = new FakeClock();
  const fetch = vi.fn(
    async (_url: string, { signal }: RequestInit) =>
      response ??
      new Promise<Response>((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  const options = { apiUrl: 'https://api.example.com', timeoutMs: TIMEOUT_MS };
  return {
    clock,
    fetch,
    fetchTile: createTileFetcher({ ...options, clock, fetch, getToken: () => 'secret' }),
  };
}

test('sends the session token for a premium layer', async () => {
  const { fetch, fetchTile } = setUpFetcher(new Response(JPEG_BYTES));

  expect(await fetchTile('terrain', TILE)).toEqual({ ok: true, value: JPEG_BYTES });
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.com/tiles/terrain/14/2752/6335',
    expect.objectContaining({ headers: { authorization: 'Bearer secret' } }),
  );
});

test.each([
  [404, 'not_found', 'not_found'],
  [402, 'subscription_required', 'subscription_required'],
  [500, 'server_error', 'unavailable'],
])('reads status %i with code %s as %s', async (status, code, expectedError) => {
  const { fetchTile } = setUpFetcher(Response.json({ code }, { status }));

  expect(await fetchTile('terrain', TILE)).toEqual({ ok: false, error: expectedError });
});

test.each([200, 404])(
  'a captive portal’s page with status %i means no connection',
  async (status) => {
    const { fetchTile } = setUpFetcher(new Response('<html>Sign in to Wi-Fi', { status }));

    expect(await fetchTile('national-map', TILE)).toEqual({ ok: false, error: 'unreachable' });
  },
);

test('aborts the request after the timeout', async () => {
  const { clock, fetchTile } = setUpFetcher();
  const result = fetchTile('national-map', TILE);

  await clock.advanceTime(TIMEOUT_MS);

  expect(await result).toEqual({ ok: false, error: 'unreachable' });
});
