import { featureFieldsSchema, type FeatureFields } from '@wildland/core/model/feature';
import type { HistoryItem } from '@wildland/core/sync/historyEndpoints';
import { sql } from 'kysely';
import * as v from 'valibot';
import type { Database } from '../db/database';
import { findIncidentRecord } from '../incidents/incidentRecords';

const HISTORY_PAGE_LENGTH = 100;
const MAX_PREVIEW_BYTES = 1024;

interface ReadableFeature {
  featureId: string;
  scopeId: string;
  version: number;
}

/** Undefined for a feature that is unknown, purged, or in a scope that `userId` cannot read. */
export async function findReadableFeature(
  db: Database,
  featureId: string,
  userId: string,
): Promise<ReadableFeature | undefined> {
  const feature = await db
    .selectFrom('features')
    .select(['featureId', 'scopeId', 'version'])
    .where('featureId', '=', featureId)
    .where('fields', 'is not', null)
    .executeTakeFirst();
  if (!feature || feature.scopeId === userId) return feature;
  return (await findIncidentRecord(db, feature.scopeId, userId)) && feature;
}

export async function listHistoryItems(
  db: Database,
  feature: ReadableFeature,
  beforeVersion = feature.version + 1,
): Promise<HistoryItem[]> {
  const rows = await db
    .selectFrom('history')
    .leftJoin('users as author', 'author.userId', 'authorId')
    .leftJoin('users as relay', 'relay.userId', 'relayId')
    .select(['changeId', 'version', 'history.updatedAt', 'fieldNames', 'lostFieldNames'])
    .select(({ fn }) => [
      fn.coalesce('author.callsign', 'author.displayName').as('authorName'),
      fn.coalesce('relay.callsign', 'relay.displayName').as('relayName'),
      sql<Partial<FeatureFields>>`
        CASE WHEN pg_column_size(fields) <= ${MAX_PREVIEW_BYTES} THEN fields ELSE '{}' END
      `.as('previewFields'),
    ])
    .where('scopeId', '=', feature.scopeId)
    .where('recordId', '=', feature.featureId)
    .where('version', '<', beforeVersion)
    .orderBy('version', 'desc')
    .limit(HISTORY_PAGE_LENGTH)
    .execute();
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.getTime() }));
}

/** Rebuilds the feature at `version`, reading for each field only the last change that set it. */
export async function findFeatureVersion(
  db: Database,
  feature: ReadableFeature,
  version: number,
): Promise<FeatureFields | undefined> {
  if (version < 1 || version > feature.version) return undefined;
  const history = db
    .selectFrom('history')
    .where('scopeId', '=', feature.scopeId)
    .where('recordId', '=', feature.featureId)
    .orderBy('version');

  const summaries = await history
    .select(['version', 'fieldNames', 'lostFieldNames'])
    .where('version', '<=', version)
    .execute();
  const versionsByFieldName = new Map<string, number>();
  for (const summary of summaries) {
    summary.fieldNames
      .filter((name) => summary.version === version || !summary.lostFieldNames.includes(name))
      .forEach((name) => versionsByFieldName.set(name, summary.version));
  }

  const entries = await history
    .select(['version', 'fields'])
    .where('version', 'in', [...versionsByFieldName.values()])
    .execute();
  const fieldEntries = entries.flatMap((entry) =>
    Object.entries(entry.fields).filter(
      ([name]) => versionsByFieldName.get(name) === entry.version,
    ),
  );
  return v.parse(featureFieldsSchema, Object.fromEntries(fieldEntries));
}
