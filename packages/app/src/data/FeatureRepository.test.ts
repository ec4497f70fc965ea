import { buildAccount, buildPoint } from '@wildland/core/testing/factories';
import { FakeClock } from '@wildland/core/testing/FakeClock';
import { DAY_MS } from '@wildland/core/time/durations';
import { expect, test, vi } from 'vitest';
import { featureCollection } from './collections';
import { openDataLayer } from './dataLayer';
import { purgeLocalDeletions } from './sync/purgeLocalDeletions';
import { createDataServices } from './testing/dataServices';

async function openDeviceWithFeature() {
  const services = { ...createDataServices('http://server.invalid'), clock: new FakeClock() };
  const device = await openDataLayer(services);
  const feature = await device.features.createFeature(null, {
    name: 'H-1',
    geometry: buildPoint(),
  });
  return { services, device, feature };
}

test('writes a feature and its outbox entry in one database batch', async () => {
  const { services, device, feature } = await openDeviceWithFeature();
  const writeBatch = vi.spyOn((await services.openDatabaseDriver()).adapter, 'batch');

  await device.features.updateFeature(feature, { name: 'H-2' });

  expect(writeBatch).toHaveBeenCalledTimes(1);
  expect(device.outbox.getChanges()).toHaveLength(2);
});

test('an outbox entry holds only the changed fields, and the changes that it builds on', async () => {
  const { device, feature } = await openDeviceWithFeature();

  await device.features.updateFeature(feature, { name: 'H-2', notes: feature.notes });

  const [, change] = device.outbox.getChanges();
  expect(change?.fields).toEqual({ name: 'H-2', deleted: false });
  expect(change?.baseChangeIds).toEqual(feature.localChangeIds);
});

test('saves none of several edits when one is invalid', async () => {
  const { device, feature } = await openDeviceWithFeature();

  const save = device.features.saveEdits([
    { type: 'update', original: feature, fields: { name: 'H-2' } },
    { type: 'create', incidentId: null, feature: { geometry: buildPoint([0, 91]) } },
  ]);

  await expect(save).rejects.toThrow('Latitude');
  expect(await device.documents.readDocuments(featureCollection)).toEqual([feature]);
});

test('keeps the order of the outbox across a restart', async () => {
  const { services, feature } = await openDeviceWithFeature();
  const restartedDevice = await openDataLayer(services);

  await restartedDevice.features.updateFeature(feature, { name: 'H-2' });

  const names = restartedDevice.outbox.getChanges().map(({ fields }) => fields.name);
  expect(names).toEqual(['H-1', 'H-2']);
});

test.each([
  { dayCount: 29, hasAccount: false, expectedCount: 1 },
  { dayCount: 30, hasAccount: false, expectedCount: 0 },
  { dayCount: 30, hasAccount: true, expectedCount: 1 },
])(
  'the local purge leaves $expectedCount deleted after $dayCount days when hasAccount is $hasAccount',
  async ({ dayCount, hasAccount, expectedCount }) => {
    const { services, device, feature } = await openDeviceWithFeature();
    if (hasAccount) await device.session.startSession({ token: 'token', account: buildAccount() });
    await device.features.updateFeature(feature, { deleted: true });
    await services.clock.advanceTime(dayCount * DAY_MS);

    await purgeLocalDeletions(device);

    expect(await device.documents.readDocuments(featureCollection)).toHaveLength(expectedCount);
  },
);
