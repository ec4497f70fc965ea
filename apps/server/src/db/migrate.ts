import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { accountsSql } from './migrations/0001-accounts';
import { entitlementsSql } from './migrations/0002-entitlements';
import { syncSql } from './migrations/0003-sync';
import { incidentsSql } from './migrations/0004-incidents';
import { positionsSql } from './migrations/0005-positions';
import { liveFireSql } from './migrations/0006-live-fire';
import { attachmentsSql } from './migrations/0007-attachments';
import { deleteTriggersSql } from './migrations/0008-delete-triggers';

function defineMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

// A released migration never changes; a schema change is a new entry.
const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': defineMigration(accountsSql),
  '0002-entitlements': defineMigration(entitlementsSql),
  '0003-sync': defineMigration(syncSql),
  '0004-incidents': defineMigration(incidentsSql),
  '0005-positions': defineMigration(positionsSql),
  '0006-live-fire': defineMigration(liveFireSql),
  '0007-attachments': defineMigration(attachmentsSql),
  '0008-delete-triggers': defineMigration(deleteTriggersSql),
};

/** Applies pending migrations under a lock, so replicas can start at the same time. */
export async function migrateDatabase(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
