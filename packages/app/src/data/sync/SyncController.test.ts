import { buildPoint } from '@wildland/core/testing/factories';
import { HOUR_MS } from '@wildland/core/time/durations';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openSharedIncident, openTestDevice } from '../testing/testDevice';

const server = setUpTestServer();

async function openConnectedDevice(entitlementStatus: 'active' | 'expired') {
  const { sync, services } = await openTestDevice(
    server,
    await server.createUser({ entitlementStatus }),
  );
  const socket = { onmessage: vi.fn(), close: vi.fn() };
  vi.spyOn(services.network, 'openSocket').mockReturnValue(socket);
  onTestFinished(sync.startAutomaticSync());
  await sync.restartSync();
  const receiveHeartbeat = () => socket.onmessage({ data: '{"type":"heartbeat"}' });
  return { sync, network: services.network, receiveHeartbeat };
}

test('a heartbeat confirms that an idle device is still in sync', async () => {
  const { sync, receiveHeartbeat } = await openConnectedDevice('active');
  await server.clock.advanceTime(HOUR_MS);

  receiveHeartbeat();

  expect(sync.confirmedAt.getState()).toBe(server.clock.getTimeMs());
});

test('a heartbeat confirms nothing after a failed sync', async () => {
  const { sync, network, receiveHeartbeat } = await openConnectedDevice('active');
  vi.spyOn(network, 'fetch').mockRejectedValue(new Error('Timeout'));
  await sync.requestSync();

  receiveHeartbeat();

  expect(sync.confirmedAt.getState()).toBe(0);
});

test('a heartbeat confirms nothing while sync is paused', async () => {
  const { sync, receiveHeartbeat } = await openConnectedDevice('expired');

  receiveHeartbeat();

  expect(sync.confirmedAt.getState()).toBe(0);
});

test('pulls what changed while the socket was closed when it reconnects', async () => {
  const { incident, editor } = await openSharedIncident(server);
  onTestFinished(editor.sync.startAutomaticSync());
  await editor.sync.restartSync();
  editor.realtime.closeConnection();
  await editor.sync.requestSync();
  await server.addFeatures(incident, [{ name: 'DP-2', geometry: buildPoint() }]);

  editor.realtime.restartConnection();

  await expect.poll(() => editor.readNames(incident.id)).toEqual(['DP-1', 'DP-2']);
});
