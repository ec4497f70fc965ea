import { randomUUID } from 'node:crypto';
import {
  CHUNK_BYTES,
  MAX_MAP_ATTACHMENT_BYTES,
  type Attachment,
} from '@wildland/core/attachments/attachment';
import {
  deleteAttachmentEndpoint,
  downloadChunkEndpoint,
  listAttachmentsEndpoint,
  startUploadEndpoint,
  uploadChunkEndpoint,
} from '@wildland/core/attachments/attachmentEndpoints';
import { DELETION_RETENTION_MS } from '@wildland/core/sync/retention';
import { buildFeatureChange, buildIncidentChange } from '@wildland/core/testing/syncFactories';
import { describe, expect, test } from 'vitest';
import { purgeDeletedRecords } from '../sync/purge';
import { createIncidentWithFeature } from '../sync/testing/syncFixtures';
import { setUpTestServer } from '../testing/TestServer';

const server = setUpTestServer();

/** An incident whose owner has started to upload a photo of `sizeBytes`. */
async function startPhotoUpload(sizeBytes = 10) {
  const { incident, owner, creation, postEdit } = await createIncidentWithFeature(server);
  const attachmentId = randomUUID();
  const photo = {
    id: attachmentId,
    incidentId: incident.id,
    featureId: creation.featureId,
    authorId: null,
    fileName: 'Photo.jpg',
    sizeBytes,
    createdAt: 0,
  };

  function startUpload(overrides: Partial<Attachment> = {}, user = owner) {
    return server.postRequest(user, startUploadEndpoint, { ...photo, ...overrides });
  }

  function uploadChunk(byteCount = sizeBytes, user = owner) {
    const base64 = Buffer.alloc(byteCount).toString('base64');
    return server.postRequest(user, uploadChunkEndpoint, { attachmentId, chunkIndex: 0, base64 });
  }

  function editIncident(fields: object) {
    const updatedAt = server.clock.getTimeMs();
    const change = buildIncidentChange({
      incidentId: incident.id,
      baseVersion: 1,
      updatedAt,
      fields,
    });
    return server.postSync(owner, { changes: [change] });
  }

  async function countChunksAfter(delayMs: number) {
    await purgeDeletedRecords(server.db, server.clock.getTimeMs() + delayMs);
    const chunks = server.db.selectFrom('attachmentChunks').select('chunkIndex');
    return (await chunks.where('attachmentId', '=', attachmentId).execute()).length;
  }

  await startUpload();
  return {
    incident,
    owner,
    attachmentId,
    postEdit,
    startUpload,
    uploadChunk,
    editIncident,
    countChunksAfter,
  };
}

test.each([
  { actor: 'a non-member', role: null, status: 'active', expectedActions: [] },
  { actor: 'an expired editor', role: 'editor', status: 'expired', expectedActions: [] },
  { actor: 'a viewer', role: 'viewer', status: 'active', expectedActions: ['list', 'download'] },
  {
    actor: 'an editor',
    role: 'editor',
    status: 'active',
    expectedActions: ['list', 'download', 'add', 'delete'],
  },
] as const)('$actor can do $expectedActions', async ({ role, status, expectedActions }) => {
  const { incident, attachmentId, startUpload, uploadChunk } = await startPhotoUpload();
  await uploadChunk();
  const overrides = { entitlementStatus: status };
  const user = await (role
    ? server.addMember(incident, role, overrides)
    : server.createUser(overrides));

  const listing = await server.postRequest(user, listAttachmentsEndpoint, { digest: null });
  const responses = {
    ...(JSON.stringify(listing).includes(attachmentId) && { list: listing }),
    download: await server.postRequest(user, downloadChunkEndpoint, {
      attachmentId,
      chunkIndex: 0,
    }),
    overwrite: await uploadChunk(10, user),
    add: await startUpload({ id: randomUUID() }, user),
    delete: await server.postRequest(user, deleteAttachmentEndpoint, { attachmentId }),
  };

  const allowedActions = Object.entries(responses).flatMap(([name, response]) =>
    response.status === 200 ? name : [],
  );
  expect(allowedActions).toEqual(expectedActions);
});

test('an archived incident takes no attachment', async () => {
  const { startUpload, editIncident } = await startPhotoUpload();
  await editIncident({ status: 'archived' });

  expect((await startUpload({ id: randomUUID() })).body).toEqual({ code: 'forbidden' });
});

test('a photo cannot name a feature of another map', async () => {
  const { startUpload } = await startPhotoUpload();

  const response = await startUpload({ id: randomUUID(), incidentId: null });

  expect(response.body).toEqual({ code: 'feature_missing' });
});

describe('an unfinished upload that is moved to a personal map', () => {
  async function moveUpload(role: 'author' | 'editor') {
    const { incident, owner, startUpload, uploadChunk } = await startPhotoUpload(2 * CHUNK_BYTES);
    await uploadChunk(CHUNK_BYTES);
    const user = role === 'author' ? owner : await server.addMember(incident, role);
    const copy = buildFeatureChange({ incidentId: null });
    await server.postSync(user, { changes: [copy] });
    return startUpload({ incidentId: null, featureId: copy.featureId }, user);
  }

  test('starts again for its author', async () => {
    expect((await moveUpload('author')).body).toEqual({ receivedChunkCount: 0 });
  });

  test('is refused for another member', async () => {
    expect((await moveUpload('editor')).body).toEqual({ code: 'forbidden' });
  });
});

test('a repeated chunk is counted once', async () => {
  const { uploadChunk } = await startPhotoUpload(3 * CHUNK_BYTES);
  await uploadChunk(CHUNK_BYTES);

  expect((await uploadChunk(CHUNK_BYTES)).body).toEqual({ receivedChunkCount: 1 });
});

test('a chunk beyond the declared size is refused', async () => {
  const { uploadChunk } = await startPhotoUpload(10);

  expect((await uploadChunk(11)).body).toEqual({ code: 'wrong_chunk_size' });
});

test('a file over the size limit is refused before any of it is sent', async () => {
  const { startUpload } = await startPhotoUpload();

  expect((await startUpload({ id: randomUUID(), sizeBytes: 5e6 })).status).toBe(400);
});

test("a file over the incident's quota is refused", async () => {
  const { attachmentId, startUpload } = await startPhotoUpload();
  await server.db
    .updateTable('attachments')
    .set({ sizeBytes: MAX_MAP_ATTACHMENT_BYTES })
    .where('attachmentId', '=', attachmentId)
    .execute();

  expect((await startUpload({ id: randomUUID() })).body).toEqual({ code: 'quota_exceeded' });
});

describe('the 30-day purge', () => {
  test('erases the photos of a deleted feature, and not earlier', async () => {
    const { owner, uploadChunk, postEdit, countChunksAfter } = await startPhotoUpload();
    await uploadChunk();
    await postEdit(owner, { deleted: true });

    expect(await countChunksAfter(DELETION_RETENTION_MS / 2)).toBe(1);
    expect(await countChunksAfter(DELETION_RETENTION_MS)).toBe(0);
  });

  test('erases the attachments of a deleted incident', async () => {
    const { uploadChunk, editIncident, countChunksAfter } = await startPhotoUpload();
    await uploadChunk();
    await editIncident({ deleted: true });

    expect(await countChunksAfter(DELETION_RETENTION_MS)).toBe(0);
  });

  test('erases an abandoned upload', async () => {
    const { uploadChunk, countChunksAfter } = await startPhotoUpload(2 * CHUNK_BYTES);
    await uploadChunk(CHUNK_BYTES);

    expect(await countChunksAfter(DELETION_RETENTION_MS)).toBe(0);
  });

  test('keeps the photos of a live feature', async () => {
    const { uploadChunk, countChunksAfter } = await startPhotoUpload();
    await uploadChunk();

    expect(await countChunksAfter(DELETION_RETENTION_MS)).toBe(1);
  });
});
