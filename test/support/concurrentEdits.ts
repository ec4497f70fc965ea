import type { FeatureFields } from '@wildland/core/model/feature';
import type { FeatureChange } from '@wildland/core/sync/protocol';
import { buildFeatureEdit } from '@wildland/core/testing/syncFactories';
import type { TestClient, TestUser } from './TestClient';

/** Sends edits that each build on version 1 of a feature, as if made `ageMs` ago. */
export async function postConcurrentEdits(
  server: TestClient,
  creation: FeatureChange,
  edits: [user: TestUser, fields: Partial<FeatureFields>, ageMs?: number][],
) {
  const nowMs = server.clock.getTimeMs();
  for (const [user, fields, ageMs = 0] of edits) {
    const edit = { fields: { deleted: false, ...fields }, updatedAt: nowMs - ageMs };
    await server.postSync(user, { changes: [buildFeatureEdit(creation, edit)] });
  }
}
