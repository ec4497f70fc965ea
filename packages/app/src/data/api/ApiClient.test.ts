import { setImmediate } from 'node:timers/promises';
import { defineEndpoint } from '@wildland/core/api/endpoint';
import { createFailure, createSuccess } from '@wildland/core/result';
import { buildAccount } from '@wildland/core/testing/factories';
import { FakeClock } from '@wildland/core/testing/FakeClock';
import { HOUR_MS } from '@wildland/core/time/durations';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { openDataLayer } from '../dataLayer';
import { createDataServices } from '../testing/dataServices';

const SLOW_LINK_BYTES_PER_MS = 8;

const endpoint = defineEndpoint({
  path: '/test',
  requestSchema: v.unknown(),
  responseSchema: v.array(v.number()),
  errorStatuses: {},
});

/** A signed-in device whose requests take as long to upload as on a 64 kbit/s link. */
async function openDevice(buildResponse: (clock: FakeClock, signal: AbortSignal) => Response) {
  const clock = new FakeClock();
  const services = { ...createDataServices('http://server.invalid'), clock };
  services.network.fetch = (_url, { body, signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      const uploadMs = body.length / SLOW_LINK_BYTES_PER_MS;
      clock.setTimer(() => resolve(buildResponse(clock, signal)), uploadMs);
    });
  const { api, session } = await openDataLayer(services);
  await session.startSession({ token: 'token', account: buildAccount() });

  async function callEndpoint(body: unknown = {}) {
    const result = api.callEndpoint(endpoint, body);
    await setImmediate();
    await clock.advanceTime(HOUR_MS);
    return result;
  }
  return { session, callEndpoint };
}

/** A response whose body, "[1,2]", arrives one character every `intervalMs`. */
function buildSlowResponse(clock: FakeClock, signal: AbortSignal, intervalMs: number) {
  const bytes = [...Buffer.from('[1,2]')];
  const stream = new ReadableStream({
    start: (controller) => signal.addEventListener('abort', () => controller.error()),
    async pull(controller) {
      await new Promise<void>((resolve) => clock.setTimer(resolve, intervalMs));
      controller.enqueue(new Uint8Array(bytes.splice(0, 1)));
      if (bytes.length === 0) controller.close();
    },
  });
  return new Response(stream);
}

test('uploads a perimeter of 72,250 vertices over a 64 kbit/s link', async () => {
  const { callEndpoint } = await openDevice(() => new Response('[]'));
  const ring = Array.from({ length: 72_250 }, () => [-119 - Math.random(), 37 + Math.random()]);

  expect(await callEndpoint(ring)).toEqual(createSuccess([]));
});

test('keeps reading a response that makes progress every 9 s', async () => {
  const device = await openDevice((clock, signal) => buildSlowResponse(clock, signal, 9000));

  expect(await device.callEndpoint()).toEqual(createSuccess([1, 2]));
});

test('times out after 10 s without progress', async () => {
  const device = await openDevice((clock, signal) => buildSlowResponse(clock, signal, 11_000));

  expect(await device.callEndpoint()).toEqual(createFailure('unreachable'));
});

test.each([
  ["the server's refusal", null, '{"code":"unauthorized"}'],
  ["a captive portal's sign-in page", 'token', '<html>'],
])('after %s the token is %s', async (_description, expectedToken, body) => {
  const { session, callEndpoint } = await openDevice(() => new Response(body, { status: 401 }));

  await callEndpoint();

  expect(session.state.getState().token).toBe(expectedToken);
});
