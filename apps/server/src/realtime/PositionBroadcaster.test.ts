import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PositionBroadcaster } from './PositionBroadcaster';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Every room has 400 sockets, which is the limit for 100 ms. One of them records its messages. */
function createBroadcaster() {
  const messages: unknown[] = [];
  const receivers = [
    { sendPositionUpdate: (bytes: Buffer) => void messages.push(JSON.parse(String(bytes))) },
    ...Array.from({ length: 399 }, () => ({ sendPositionUpdate: () => undefined })),
  ];
  return { broadcaster: new PositionBroadcaster(() => receivers), messages };
}

/** A broadcaster that has just sent to one room, and so delays the next. */
function createThrottledBroadcaster() {
  const { broadcaster, messages } = createBroadcaster();
  broadcaster.addUpdate(buildUpdate('other-incident', 'other-user'));
  messages.length = 0;
  return { broadcaster, messages };
}

function buildUpdate(incidentId: string, userId: string, timestamp = 0) {
  const position = { userId, lat: 37, lon: -119, accuracyM: 4, headingDeg: null, timestamp };
  return { type: 'position' as const, incidentId, positions: [position] };
}

test('sends an update at once while idle', () => {
  const { broadcaster, messages } = createBroadcaster();

  broadcaster.addUpdate(buildUpdate('ridge', 'crew'));

  expect(messages).toEqual([buildUpdate('ridge', 'crew')]);
});

test('serializes an update once for all sockets of its room', () => {
  const receiver = { sendPositionUpdate: vi.fn() };

  new PositionBroadcaster(() => [receiver, receiver]).addUpdate(buildUpdate('ridge', 'crew'));

  expect(new Set(receiver.sendPositionUpdate.mock.calls.flat()).size).toBe(1);
});

test('sends to waiting rooms in order, within 4,000 socket writes a second', () => {
  const { broadcaster, messages } = createThrottledBroadcaster();
  for (const incidentId of ['first', 'second', 'third']) {
    broadcaster.addUpdate(buildUpdate(incidentId, 'crew'));
  }

  vi.advanceTimersByTime(299);

  expect(messages).toMatchObject([{ incidentId: 'first' }, { incidentId: 'second' }]);
});

test("merges a waiting room's updates into each member's latest position", () => {
  const { broadcaster, messages } = createThrottledBroadcaster();
  broadcaster.addUpdate(buildUpdate('ridge', 'crew', 1));
  broadcaster.addUpdate(buildUpdate('ridge', 'dozer', 2));
  broadcaster.addUpdate(buildUpdate('ridge', 'crew', 3));

  vi.runAllTimers();

  const positions = [
    { userId: 'crew', timestamp: 3 },
    { userId: 'dozer', timestamp: 2 },
  ];
  expect(messages).toMatchObject([{ positions }]);
});

test('does not send a waiting position after its removal', () => {
  const { broadcaster, messages } = createThrottledBroadcaster();
  const removal = { type: 'position-removed', incidentId: 'ridge', userId: 'crew' } as const;
  broadcaster.addUpdate(buildUpdate('ridge', 'crew'));
  broadcaster.addUpdate(buildUpdate('ridge', 'dozer'));

  broadcaster.addUpdate(removal);
  vi.runAllTimers();

  expect(messages).toEqual([removal, buildUpdate('ridge', 'dozer')]);
});
