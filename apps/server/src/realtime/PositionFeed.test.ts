import { expect, test } from 'vitest';
import { PositionFeed } from './PositionFeed';

const UPDATE = Buffer.from('{"type":"position"}');

function createFeed(bufferedAmount: number) {
  const sentTypes: string[] = [];
  const socket = {
    bufferedAmount,
    send: (data: unknown) => void sentTypes.push(JSON.parse(String(data)).type),
  };
  return { feed: new PositionFeed(socket), socket, sentTypes };
}

test('skips updates while the socket is congested', () => {
  const { feed, sentTypes } = createFeed(100_000);

  feed.sendUpdate(UPDATE);

  expect(sentTypes).toEqual([]);
  expect(feed.needsSnapshot()).toBe(false);
});

test('needs a snapshot once a socket that skipped an update has drained', () => {
  const { feed, socket } = createFeed(100_000);
  feed.sendUpdate(UPDATE);

  socket.bufferedAmount = 0;

  expect(feed.needsSnapshot()).toBe(true);
});

test('sends an update that arrives during the snapshot query after the snapshot', async () => {
  const { feed, sentTypes } = createFeed(0);

  await feed.sendSnapshot(async () => {
    feed.sendUpdate(UPDATE);
    return [];
  });

  expect(sentTypes).toEqual(['position-snapshot', 'position']);
});
