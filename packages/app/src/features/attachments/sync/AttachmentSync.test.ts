import { randomBytes } from 'node:crypto';
import { removeMemberEndpoint } from '@wildland/core/api/incidentEndpoints';
import { CHUNK_BYTES } from '@wildland/core/attachments/attachment';
import { MemoryFileStore } from '@wildland/core/testing/MemoryFileStore';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../../../apps/server/src/testing/TestServer';
import { attachmentCollection } from '../../../data/attachmentCollection';
import { featureCollection } from '../../../data/collections';
import { openSharedIncident, type TestDevice } from '../../../data/testing/testDevice';
import { getAttachmentRepository } from '../storage/AttachmentRepository';
import { copyFeatures } from '../storage/copyFeatures';
import { removeOrphans } from '../storage/removeOrphans';
import { getAttachmentSync } from './AttachmentSync';

const PHOTO = randomBytes(2.5 * CHUNK_BYTES);

const server = setUpTestServer();

/** Adds a file store, and a connection that fails after `link.chunkLimit` chunks. */
function extendDevice(device: TestDevice) {
  const fileStore = new MemoryFileStore();
  const runtime = { ...device, services: { ...device.services, fileStore } };
  const link = { chunkLimit: Infinity, chunkCount: 0 };
  const { network } = device.services;
  const sendRequest = network.fetch.bind(network);
  network.fetch = async (url, init) => {
    if (url.endsWith('-chunk')) {
      if (link.chunkCount >= link.chunkLimit) throw new Error('Connection lost');
      link.chunkCount += 1;
    }
    return sendRequest(url, init);
  };
  const repository = getAttachmentRepository(runtime);
  const readAttachments = () => device.documents.readDocuments(attachmentCollection);

  async function syncAll() {
    await device.sync.requestSync();
    // A copy of the runtime has no transfer state in memory, as after a restart.
    await getAttachmentSync({ ...runtime }).requestRefresh();
  }

  /** The status of each attachment whose stored bytes equal `PHOTO`. */
  async function readPhotoStatuses() {
    const statuses = [];
    for (const attachment of await readAttachments()) {
      if (PHOTO.equals(await repository.files.readBytes(attachment)))
        statuses.push(attachment.status);
    }
    return statuses;
  }

  return { runtime, fileStore, link, repository, readAttachments, syncAll, readPhotoStatuses };
}

/** A shared incident whose editor has added a photo and not sent it. */
async function addUnsentPhoto() {
  const shared = await openSharedIncident(server);
  const editor = extendDevice(shared.editor);
  const fields = {
    incidentId: shared.incident.id,
    featureId: shared.feature.id,
    fileName: 'Photo.jpg',
    createdAt: 0,
  };
  await editor.repository.addAttachment(fields, PHOTO);
  return { ...shared, editor, owner: extendDevice(shared.owner) };
}

async function addSharedPhoto() {
  const fixture = await addUnsentPhoto();
  await fixture.editor.syncAll();
  await fixture.owner.syncAll();
  return fixture;
}

test('no chunk is sent while a feature change is waiting', async () => {
  const { editor, feature } = await addUnsentPhoto();
  await editor.runtime.features.updateFeature(feature, { name: 'DP-2' });

  await getAttachmentSync(editor.runtime).requestTransfers();

  expect(editor.link.chunkCount).toBe(0);
});

test('an interrupted upload resumes without repeating a chunk', async () => {
  const { editor, owner } = await addUnsentPhoto();
  editor.link.chunkLimit = 2;
  await editor.syncAll();

  editor.link.chunkLimit = 3;
  await editor.syncAll();
  await owner.syncAll();

  expect(await owner.readPhotoStatuses()).toEqual(['synced']);
});

test('an interrupted download resumes without repeating a chunk', async () => {
  const { editor, owner } = await addUnsentPhoto();
  await editor.syncAll();
  owner.link.chunkLimit = 2;
  await owner.syncAll();

  owner.link.chunkLimit = 3;
  await owner.syncAll();

  expect(await owner.readPhotoStatuses()).toEqual(['synced']);
});

test('a damaged file is rejected instead of being retried', async () => {
  const { editor } = await addUnsentPhoto();
  const [photo] = await editor.readAttachments();
  await editor.repository.files.writeChunk(photo.id, 1, new Uint8Array(10));

  await editor.syncAll();

  expect(await editor.readAttachments()).toMatchObject([
    { status: 'rejected', problem: 'unreadable' },
  ]);
});

test('a deletion erases the photo from other devices', async () => {
  const { editor, owner } = await addSharedPhoto();
  const [photo] = await owner.readAttachments();

  await owner.repository.deleteAttachment(photo);
  await owner.syncAll();
  await editor.syncAll();

  expect(await editor.readAttachments()).toEqual([]);
  expect(editor.fileStore.files.size).toBe(0);
});

test('a removed member loses the photos that were shared', async () => {
  const { editor, incident, editorKey } = await addSharedPhoto();
  await server.postRequest(incident.owner, removeMemberEndpoint, editorKey);

  await editor.runtime.sync.requestSync();
  await removeOrphans(editor.runtime);

  expect(editor.fileStore.files.size).toBe(0);
});

test.each([0, 2])(
  'a removed member’s photo with %i chunks sent syncs with the copy on their personal map',
  async (sentChunkCount) => {
    const { editor, incident, editorKey } = await addUnsentPhoto();
    editor.link.chunkLimit = sentChunkCount;
    await editor.syncAll();
    await server.postRequest(incident.owner, removeMemberEndpoint, editorKey);

    editor.link.chunkLimit = Infinity;
    await editor.syncAll();

    const [copy] = await editor.runtime.documents.readDocuments(featureCollection);
    expect(await editor.readAttachments()).toMatchObject([
      { incidentId: null, featureId: copy.id },
    ]);
    expect(await editor.readPhotoStatuses()).toEqual(['synced']);
  },
);

test('a late refusal does not mark a photo that has moved to the personal map', async () => {
  const { editor, incident, editorKey } = await addUnsentPhoto();
  const [photo] = await editor.readAttachments();
  await server.postRequest(incident.owner, removeMemberEndpoint, editorKey);
  await editor.runtime.sync.requestSync();

  await editor.repository.setStatus(photo, 'rejected', 'forbidden');

  expect(await editor.readPhotoStatuses()).toEqual(['uploading']);
});

test('a photo that a restored server lacks is uploaded again', async () => {
  const { editor, owner } = await addUnsentPhoto();
  await editor.syncAll();
  await server.db.deleteFrom('attachments').execute();

  await editor.syncAll();
  await owner.syncAll();

  expect(await owner.readPhotoStatuses()).toEqual(['synced']);
});

test('a feature copied to another map takes its photos', async () => {
  const { owner, feature } = await addSharedPhoto();

  const {
    value: [copy],
  } = await copyFeatures(owner.runtime, [feature], null);
  await owner.syncAll();

  expect(await owner.readAttachments()).toContainEqual(
    expect.objectContaining({ incidentId: null, featureId: copy.id, status: 'synced' }),
  );
});

test('a feature is not copied while its photo is downloading', async () => {
  const { editor, owner, feature } = await addUnsentPhoto();
  await editor.syncAll();
  owner.link.chunkLimit = 1;
  await owner.syncAll();

  expect(await copyFeatures(owner.runtime, [feature], null)).toEqual({
    ok: false,
    error: 'photos_downloading',
  });
});
