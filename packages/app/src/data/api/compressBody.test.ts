import { gunzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { compressBody } from './compressBody';

/** A clock on which every step exceeds a time slice. */
function createSlowClock() {
  let timeMs = 0;
  const setTimer = vi.fn((callback: () => void) => {
    callback();
    return () => undefined;
  });
  return { getTimeMs: () => (timeMs += 100), setTimer };
}

function buildBody(valueCount: number): Buffer {
  return Buffer.from(JSON.stringify(Array.from({ length: valueCount }, (_, index) => index / 7)));
}

test('round-trips a body that is compressed in time slices', async () => {
  const clock = createSlowClock();
  const body = buildBody(20_000);

  const compressedBody = await compressBody(body, { clock });

  expect(clock.setTimer).toHaveBeenCalled();
  expect(gunzipSync(compressedBody).equals(body)).toBe(true);
});

test('compresses a small body without a timer', async () => {
  const clock = createSlowClock();

  await compressBody(buildBody(2000), { clock });

  expect(clock.setTimer).not.toHaveBeenCalled();
});
