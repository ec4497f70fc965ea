import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import type { AttachmentTables } from '../attachments/attachmentTables';
import type { AuthTables } from '../auth/authTables';
import type { BillingTables } from '../billing/billingTables';
import type { IncidentTables } from '../incidents/incidentTables';
import type { LiveFireTables } from '../liveFire/liveFireTables';
import type { PositionTables } from '../realtime/positionTables';
import type { SyncTables } from '../sync/syncTables';

type Tables = AttachmentTables &
  AuthTables &
  BillingTables &
  IncidentTables &
  LiveFireTables &
  PositionTables &
  SyncTables;

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
