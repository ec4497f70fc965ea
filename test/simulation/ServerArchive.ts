import type { Conflict } from '@wildland/core/model/feature';
import type { Overwrite } from '@wildland/core/sync/protocol';
import type { Database } from '@wildland/server/db/database';
import type { FeatureRow } from '@wildland/server/sync/featureRows';

/** The server's tables, read directly. Updated before each purge, so it outlasts purged content. */
export class ServerArchive {
  /** The last content of each feature. */
  readonly rowsById = new Map<string, FeatureRow>();
  readonly purgedFeatureIds = new Set<string>();
  readonly revivedFeatureIds = new Set<string>();
  readonly acceptedChangeIds = new Set<string>();
  readonly conflictsById = new Map<string, Conflict>();
  readonly notices: { userId: string; overwrite: Overwrite }[] = [];

  async updateArchive(db: Database, scopeIds: string[]): Promise<void> {
    const features = db.selectFrom('features').selectAll().where('scopeId', 'in', scopeIds);
    for (const row of await features.execute()) {
      if (!row.fields) this.purgedFeatureIds.add(row.featureId);
      else if (this.purgedFeatureIds.has(row.featureId)) this.revivedFeatureIds.add(row.featureId);
      else this.rowsById.set(row.featureId, row);
      for (const conflict of row.conflicts ?? []) this.conflictsById.set(conflict.id, conflict);
    }

    const history = db.selectFrom('history').select('changeId').where('scopeId', 'in', scopeIds);
    for (const { changeId } of await history.execute()) this.acceptedChangeIds.add(changeId);

    const notices = db.selectFrom('notices').selectAll().where('scopeId', 'in', scopeIds);
    for (const { userId, overwrite } of await notices.execute()) {
      if ('featureId' in overwrite) this.notices.push({ userId, overwrite });
    }
  }
}
