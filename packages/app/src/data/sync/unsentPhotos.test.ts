import { randomUUID } from 'node:crypto';
import { removeMemberEndpoint, setMemberRoleEndpoint } from '@wildland/core/api/incidentEndpoints';
import type { Feature } from '@wildland/core/model/feature';
import { buildPoint } from '@wildland/core/testing/factories';
import { setUpTestServer } from '@wildland/server/testing/TestServer';
import { expect, test } from 'vitest';
import { attachmentCollection } from '../attachmentCollection';
import { openSharedIncident, syncInOrder } from '../testing/testDevice';
import { rejectedEditCollection } from './syncCollections';

const server = setUpTestServer();

async function openEditorDevice() {
  const { incident, editor, editorKey, feature } = await openSharedIncident(server);

  function addUnsentPhoto({ id: featureId, incidentId }: Feature) {
    const file = { id: randomUUID(), fileName: 'photo.jpg', sizeBytes: 1, createdAt: 0 };
    const photo = { ...file, incidentId, featureId, authorId: null, status: 'uploading' as const };
    return editor.documents.writeBatch((batch) => batch.putDocument(attachmentCollection, photo));
  }

  /** The map and the feature that the device's one photo is on. */
  async function readPhotoTarget() {
    const [{ incidentId, featureId }] = await editor.documents.readDocuments(attachmentCollection);
    const { name, incidentId: featureIncidentId } = await editor.readFeature(featureId);
    expect(incidentId).toBe(featureIncidentId);
    return { incidentId, name };
  }

  async function setRole(role: 'editor' | 'viewer') {
    await server.postRequest(incident.owner, setMemberRoleEndpoint, { ...editorKey, role });
    await syncInOrder(editor);
  }

  async function removeEditor() {
    await server.postRequest(incident.owner, removeMemberEndpoint, editorKey);
    await syncInOrder(editor);
  }

  const createSpotFire = () =>
    editor.features.createFeature(incident.id, { name: 'Spot 1', geometry: buildPoint() });
  const readRejectedEdits = () => editor.documents.readDocuments(rejectedEditCollection);
  const actions = { addUnsentPhoto, createSpotFire, setRole, removeEditor };
  return { ...editor, ...actions, feature, readPhotoTarget, readRejectedEdits };
}

test("a removed member's unsent photo follows its feature to the personal map", async () => {
  const device = await openEditorDevice();
  await device.addUnsentPhoto(await device.createSpotFire());

  await device.removeEditor();

  expect(await device.readPhotoTarget()).toEqual({ incidentId: null, name: 'Spot 1' });
});

test('a removal copies a synced feature whose only unsent work is a photo', async () => {
  const device = await openEditorDevice();
  await device.addUnsentPhoto(device.feature);

  await device.removeEditor();

  expect(await device.readPhotoTarget()).toEqual({ incidentId: null, name: 'DP-1' });
});

test("a viewer's unsent photo follows a rejected edit to the personal map", async () => {
  const device = await openEditorDevice();
  await device.addUnsentPhoto(
    await device.features.updateFeature(device.feature, { name: 'DP-2' }),
  );
  await device.setRole('viewer');

  await device.reviews.copyRejectedEdits(await device.readRejectedEdits());

  expect(await device.readPhotoTarget()).toEqual({ incidentId: null, name: 'DP-2' });
});

test('a photo that the incident can still accept stays when a rejected edit is copied', async () => {
  const device = await openEditorDevice();
  const { incidentId } = device.feature;
  await device.addUnsentPhoto(
    await device.features.updateFeature(device.feature, { name: 'DP-2' }),
  );
  await device.setRole('viewer');
  await device.setRole('editor');

  await device.reviews.copyRejectedEdits(await device.readRejectedEdits());

  expect(await device.readPhotoTarget()).toEqual({ incidentId, name: 'DP-1' });
});

test('an unsent photo follows a rejected feature that is sent again', async () => {
  const device = await openEditorDevice();
  const { incidentId } = device.feature;
  await device.addUnsentPhoto(await device.createSpotFire());
  await device.setRole('viewer');
  await device.setRole('editor');
  const [rejectedEdit] = await device.readRejectedEdits();

  await device.reviews.retryRejectedEdit(rejectedEdit);

  expect(await device.readPhotoTarget()).toEqual({ incidentId, name: 'Spot 1' });
});
