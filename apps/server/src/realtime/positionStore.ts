import { POSITION_RETENTION_MS, type LivePosition } from '@wildland/core/location/livePosition';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { publishPositionRemoved, publishPositions } from './events';
import type { PositionTables } from './positionTables';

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

/** The retained positions on every incident of which `userId` is a member. */
export async function listVisiblePositions(
  { db, clock }: ServerContext,
  userId: string,
): Promise<LivePosition[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('positions', 'positions.incidentId', 'memberships.incidentId')
    .selectAll('positions')
    .where('memberships.userId', '=', userId)
    .where('recordedAt', '>', new Date(clock.getTimeMs() - POSITION_RETENTION_MS))
    .execute();
  return parsePositionRows(rows);
}

export async function purgeExpiredPositions({ db, clock }: ServerContext): Promise<void> {
  await db
    .deleteFrom('positions')
    .where('recordedAt', '<=', new Date(clock.getTimeMs() - POSITION_RETENTION_MS))
    .execute();
}
