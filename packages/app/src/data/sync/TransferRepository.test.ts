import { randomUUID } from 'node:crypto';
import { getSyncState } from '@wildland/core/sync/syncState';
import { buildPoint } from '@wildland/core/testing/factories';
import { DAY_MS } from '@wildland/core/time/durations';
import { purgeDeletedRecords } from '@wildland/server/sync/purge';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test } from 'vitest';
import {
  openSharedIncident,
  openTestDevice,
  syncInOrder,
  type TestDevice,
} from '../testing/testDevice';

const SPOT_FIRE = { name: 'Spot 1', geometry: buildPoint() };

const server = setUpTestServer();

async function transferFeature(sender: TestDevice, receiver: TestDevice, featureId: string) {
  await receiver.transfers.acceptTransfer(await sender.transfers.buildTransfer([featureId]));
}

test.each(['sender', 'receiver'])(
  'leaves one copy and no conflict when the %s syncs first',
  async (firstToSync) => {
    const { incident, owner: sender, editor: receiver } = await openSharedIncident(server);
    const { id } = await sender.features.createFeature(incident.id, SPOT_FIRE);
    await transferFeature(sender, receiver, id);
    await receiver.features.updateFeature(await receiver.readFeature(id), { name: 'Spot 2' });

    await syncInOrder(firstToSync === 'sender' ? sender : receiver, receiver, sender);

    expect(await sender.readNames(incident.id)).toEqual(['DP-1', 'Spot 2']);
    expect(getSyncState(await sender.readFeature(id))).toBe('synced');
  },
);

test('delivers a feature under its author when only the receiver ever syncs', async () => {
  const { incident, owner, editor } = await openSharedIncident(server);
  const { id } = await owner.features.createFeature(incident.id, SPOT_FIRE);
  await transferFeature(owner, editor, id);

  await syncInOrder(editor);

  const authorId = incident.owner.userId;
  expect(await editor.readFeature(id)).toMatchObject({ version: 1, authorId });
});

test("keeps the receiver's own unsent edit, and merges both at the next sync", async () => {
  const { owner, editor, feature } = await openSharedIncident(server);
  await owner.features.updateFeature(feature, { notes: 'Gate locked' });
  await editor.features.updateFeature(feature, { name: 'DP-2' });

  await transferFeature(owner, editor, feature.id);
  const beforeSync = await editor.readFeature(feature.id);
  await syncInOrder(editor);

  expect(beforeSync).toMatchObject({ name: 'DP-2', notes: '' });
  expect(await editor.readFeature(feature.id)).toMatchObject({
    name: 'DP-2',
    notes: 'Gate locked',
  });
});

test('gives a viewer one copy on the personal map, however often it is received', async () => {
  const { incident, owner } = await openSharedIncident(server);
  const viewer = await openTestDevice(server, await server.addMember(incident, 'viewer'));
  const { id } = await owner.features.createFeature(incident.id, SPOT_FIRE);

  await transferFeature(owner, viewer, id);
  await transferFeature(owner, viewer, id);

  expect(await viewer.readNames(null)).toEqual(['Spot 1']);
  expect(await viewer.readNames(incident.id)).toEqual(['DP-1']);
});

test('works between two devices that have no account', async () => {
  const [sender, receiver] = [await openTestDevice(server), await openTestDevice(server)];
  const { id } = await sender.features.createFeature(null, SPOT_FIRE);

  await transferFeature(sender, receiver, id);

  expect(await receiver.readNames(null)).toEqual(['Spot 1']);
});

test('does not bring a purged feature back to the incident', async () => {
  const { incident, owner, editor, feature } = await openSharedIncident(server);
  await owner.features.updateFeature(feature, { deleted: true });
  await syncInOrder(owner);
  await purgeDeletedRecords(server.db, server.clock.getTimeMs() + 30 * DAY_MS);
  await syncInOrder(owner);

  await transferFeature(editor, owner, feature.id);

  expect(await owner.readNames(incident.id)).toEqual([]);
});

test('copies the features of a sender that is in another epoch', async () => {
  const { owner, editor, feature } = await openSharedIncident(server);
  const transfer = await owner.transfers.buildTransfer([feature.id]);

  const plannedItems = await editor.transfers.planTransfer({ ...transfer, epoch: randomUUID() });

  expect(plannedItems).toMatchObject([{ action: 'copy' }]);
});
