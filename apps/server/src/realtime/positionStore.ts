import { POSITION_RETENTION_MS, type LivePosition } from '@wildland/core/location/livePosition';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { batchReads, groupRowsByKey } from '../db/batchReads';
import type { Database } from '../db/database';
import { publishPositionRemoved, publishPositions } from './events';
import type { PositionReading, PositionTables } from './positionTables';

function parsePositionRows(rows: PositionTables['positions'][]): LivePosition[] {
  return rows.flatMap(({ incidentId, userId, reading }) =>
    reading ? { incidentId, userId, ...reading } : [],
  );
}

/** Returns the rows written: those of current members that are newer than the stored row. */
function upsertRows(
  db: Database,
  rows: PositionTables['positions'][],
): Promise<PositionTables['positions'][]> {
  // The row locks make a concurrent member removal wait instead of failing the foreign key, and
  // the sort order keeps two replicas from deadlocking.
  const memberRows = sql`
    SELECT "incidentId", "userId", reading, "recordedAt"
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS input("incidentId" uuid, "userId" uuid, reading json, "recordedAt" timestamptz)
    JOIN memberships ON incident_id = "incidentId" AND user_id = "userId"
    ORDER BY "incidentId", "userId"
    FOR KEY SHARE OF memberships
  `;
  return db
    .insertInto('positions')
    .columns(['incidentId', 'userId', 'reading', 'recordedAt'])
    .expression(memberRows)
    .onConflict((conflict) =>
      conflict
        .columns(['incidentId', 'userId'])
        .doUpdateSet({ reading: sql`excluded.reading`, recordedAt: sql`excluded.recorded_at` })
        .where(
          sql<boolean>`excluded.reading IS NULL OR excluded.recorded_at > positions.recorded_at`,
        ),
    )
    .returningAll()
    .execute();
}

/** Stores and broadcasts `positions`, which must hold at most one per member and incident. */
export async function savePositions(db: Database, positions: LivePosition[]): Promise<void> {
  const rows = positions.map(({ incidentId, userId, ...reading }) => ({
    incidentId,
    userId,
    reading,
    recordedAt: new Date(reading.timestamp),
  }));
  await db.transaction().execute(async (transaction) => {
    await publishPositions(transaction, parsePositionRows(await upsertRows(transaction, rows)));
  });
}

export async function removePosition(
  { db, clock }: ServerContext,
  member: Pick<LivePosition, 'incidentId' | 'userId'>,
): Promise<void> {
  const tombstone = { ...member, reading: null, recordedAt: new Date(clock.getTimeMs()) };
  await db.transaction().execute(async (transaction) => {
    const writtenRows = await upsertRows(transaction, [tombstone]);
    if (writtenRows.length > 0) await publishPositionRemoved(transaction, member);
  });
}

const readIncidentPositions = batchReads(async (db, incidentIds: readonly string[]) => {
  // One row for each incident, because the cost of a result is mostly its number of rows.
  const rows = await db
    .selectFrom('positions')
    .select([
      'incidentId as key',
      sql<[string, PositionReading][]>`json_agg(json_build_array(user_id, reading))`.as('entries'),
    ])
    .where('incidentId', 'in', incidentIds)
    .where('reading', 'is not', null)
    .groupBy('incidentId')
    .execute();
  return groupRowsByKey(incidentIds, rows);
});

/** The positions on `incidentIds` that are within the retention period. */
export async function listRetainedPositions(
  { db, clock }: ServerContext,
  incidentIds: string[],
): Promise<LivePosition[]> {
  const positions = await Promise.all(
    incidentIds.map(async (incidentId) => {
      const [row] = await readIncidentPositions(db, incidentId);
      return row?.entries.map(([userId, reading]) => ({ incidentId, userId, ...reading })) ?? [];
    }),
  );
  const minTimestamp = clock.getTimeMs() - POSITION_RETENTION_MS;
  return positions.flat().filter(({ timestamp }) => timestamp > minTimestamp);
}

export async function purgeExpiredPositions({ db, clock }: ServerContext): Promise<void> {
  await db
    .deleteFrom('positions')
    .where('recordedAt', '<=', new Date(clock.getTimeMs() - POSITION_RETENTION_MS))
    .execute();
}
