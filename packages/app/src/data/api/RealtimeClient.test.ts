import { CLOSE_CODES, HEARTBEAT_INTERVAL_MS } from '@wildland/core/api/realtimeMessages';
import { buildPositionReport } from '@wildland/core/location/livePosition';
import { buildAccount } from '@wildland/core/testing/factories';
import { FakeClock } from '@wildland/core/testing/FakeClock';
import { buildFix } from '@wildland/core/testing/locationFactories';
import { SECOND_MS } from '@wildland/core/time/durations';
import { expect, test, vi } from 'vitest';
import { openDataLayer } from '../dataLayer';
import { createDataServices } from '../testing/dataServices';

const POSITION_MESSAGE = { type: 'position', ...buildPositionReport('id', buildFix()) } as const;

class FakeSocket {
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = vi.fn();
  close = vi.fn();
}

async function connectClient() {
  const clock = new FakeClock();
  const services = { ...createDataServices('https://api.example.com'), clock };
  const socket = new FakeSocket();
  const openSocket = vi
    .spyOn(services.network, 'openSocket')
    .mockReturnValue(socket as unknown as WebSocket);
  const { realtime, session } = await openDataLayer(services);
  await session.startSession({ token: 'token', account: buildAccount() });
  realtime.restartConnection();
  return { clock, openSocket, realtime, session, socket };
}

test('drops a message until the socket is subscribed', async () => {
  const { realtime, socket } = await connectClient();

  const wasSentBefore = realtime.sendMessage(POSITION_MESSAGE);
  socket.onmessage?.({ data: '{"type":"subscribed"}' });
  const wasSentAfter = realtime.sendMessage(POSITION_MESSAGE);

  expect([wasSentBefore, wasSentAfter]).toEqual([false, true]);
  expect(socket.send).toHaveBeenCalledOnce();
});

test('ignores a message type that it does not know', async () => {
  const { realtime, socket } = await connectClient();
  const listener = vi.fn();
  realtime.subscribe(listener);

  socket.onmessage?.({ data: '{"type":"from-a-newer-server"}' });

  expect(listener).not.toHaveBeenCalled();
});

test('reconnects within 9 s after the socket closes', async () => {
  const { clock, openSocket, socket } = await connectClient();

  socket.onclose?.({ code: 1006 });
  await clock.advanceTime(9 * SECOND_MS);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('replaces a socket that misses its heartbeats', async () => {
  const { clock, openSocket } = await connectClient();

  await clock.advanceTime(3 * HEARTBEAT_INTERVAL_MS);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test('ends the session when the server refuses the token', async () => {
  const { session, socket } = await connectClient();

  socket.onclose?.({ code: CLOSE_CODES.unauthorized });

  expect(session.state.getState().token).toBeNull();
});
