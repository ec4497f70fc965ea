import { listDevicesEndpoint, revokeDeviceEndpoint } from '@wildland/core/api/accountEndpoints';
import {
  passwordSignInEndpoint,
  refreshSessionEndpoint,
  signOutEndpoint,
} from '@wildland/core/api/authEndpoints';
import { CLOSE_CODES } from '@wildland/core/api/realtimeMessages';
import { DAY_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { setUpTestServer, type TestUser } from '../testing/TestServer';
import { connectSocket } from '../testing/testSocket';

const server = setUpTestServer();

function postRefresh(device: { token: string }) {
  return server.postRequest(device, refreshSessionEndpoint, {});
}

async function addDevice({ email, password }: TestUser, deviceName = 'iPad') {
  const request = { email, password, deviceName };
  const { token } = (await server.postRequest(null, passwordSignInEndpoint, request)).body;
  const devices = (await server.postRequest({ token }, listDevicesEndpoint, {})).body;
  return { token, sessionId: devices.find(({ isCurrent }) => isCurrent)?.sessionId ?? '' };
}

test('stores only a hash of the session token', async () => {
  const user = await server.createUser();

  const sessions = await server.db.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(sessions)).not.toContain(user.token);
});

test('refuses a token after sign-out', async () => {
  const user = await server.createUser();

  await server.postRequest(user, signOutEndpoint, {});

  expect(await postRefresh(user)).toEqual({ status: 401, body: { code: 'unauthorized' } });
});

test.each([
  [42, 200],
  [91, 401],
])('a session unused for %i days gets status %i', async (dayCount, expectedStatus) => {
  const user = await server.createUser();

  await server.clock.advanceTime(dayCount * DAY_MS);

  expect((await postRefresh(user)).status).toBe(expectedStatus);
});

test('a refresh extends the session', async () => {
  const user = await server.createUser();
  await server.clock.advanceTime(80 * DAY_MS);

  await postRefresh(user);
  await server.clock.advanceTime(80 * DAY_MS);

  expect((await postRefresh(user)).status).toBe(200);
});

test('lists the devices of the user, most recently used first', async () => {
  const user = await server.createUser();
  await server.clock.advanceTime(DAY_MS);
  await addDevice(user, 'Pixel 9');

  const response = await server.postRequest(user, listDevicesEndpoint, {});

  expect(response.body).toMatchObject([
    { deviceName: 'Pixel 9', isCurrent: false },
    { deviceName: null, isCurrent: true },
  ]);
});

test('revoking a device ends its session and its socket', async () => {
  const user = await server.createUser();
  const device = await addDevice(user);
  const socket = await connectSocket(server, device);

  await server.postRequest(user, revokeDeviceEndpoint, { sessionId: device.sessionId });

  expect((await postRefresh(device)).status).toBe(401);
  expect(await socket.closeCode).toBe(CLOSE_CODES.unauthorized);
});

test('a user cannot revoke the device of another user', async () => {
  const device = await addDevice(await server.createUser());
  const otherUser = await server.createUser();

  await server.postRequest(otherUser, revokeDeviceEndpoint, { sessionId: device.sessionId });

  expect((await postRefresh(device)).status).toBe(200);
});
