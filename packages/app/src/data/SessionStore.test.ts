import { startTrialEndpoint } from '@wildland/core/api/billingEndpoints';
import { DAY_MS } from '@wildland/core/time/durations';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, onTestFinished, test } from 'vitest';
import { startSessionRefresh } from '../features/account/sessionRefresh';
import { openDataLayer } from './dataLayer';
import { createDataServices } from './testing/dataServices';

const server = setUpTestServer();

async function openDevice(services = { ...createDataServices(server.url), clock: server.clock }) {
  return { ...(await openDataLayer(services)), services };
}

test('refuses another account while the data of the first is on the device', async () => {
  const { session } = await openDevice();
  const user = await server.createUser();
  await session.startSession(user);
  await session.expireToken(user.token);

  const result = await session.startSession(await server.createUser());

  expect(result).toEqual({ ok: false, error: 'different_account' });
});

test('a response that arrives after sign-out does not restore the account', async () => {
  const { session } = await openDevice();
  const user = await server.createUser();
  await session.startSession(user);
  await session.removeAccount(async () => undefined);

  await session.updateAccount(user.account);

  expect(session.state.getState().account).toBeNull();
});

test.each([
  [13, true],
  [15, false],
])(
  'offline after a restart, %i days into a trial, canSync is %s',
  async (dayCount, expectedValue) => {
    const { session, sync, services } = await openDevice();
    const user = await server.createUser({ entitlementStatus: 'none' });
    await session.startSession(user);
    await server.postRequest(user, startTrialEndpoint, {});
    await sync.requestSync();
    services.network.setIsOnline(false);

    const restarted = await openDevice(services);

    const nowMs = server.clock.getTimeMs() + dayCount * DAY_MS;
    expect(restarted.session.getCapabilities(nowMs).canSync).toBe(expectedValue);
  },
);

test('a device that syncs outlives the 90 days of an unused session', async () => {
  const device = await openDevice();
  const user = await server.createUser();
  await device.session.startSession(user);
  onTestFinished(startSessionRefresh(device));
  await server.clock.advanceTime(80 * DAY_MS);

  await device.sync.requestSync();

  const sessions = server.db
    .selectFrom('sessions')
    .select('expiresAt')
    .where('userId', '=', user.userId);
  const expiresAt = new Date(server.clock.getTimeMs() + 90 * DAY_MS);
  await expect.poll(() => sessions.execute()).toEqual([{ expiresAt }]);
});
