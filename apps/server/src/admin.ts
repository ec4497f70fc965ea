import { systemClock } from '@wildland/core/time/clock';
import { Pool } from 'pg';
import { runAdminCommand } from './billing/adminCommand';
import { parseConfig } from './config';
import { createDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';

const { DATABASE_URL } = parseConfig(process.env);
const db = createDatabase(new Pool({ connectionString: DATABASE_URL }));
await migrateDatabase(db);
const result = await runAdminCommand({ db, clock: systemClock }, process.argv.slice(2));
await db.destroy();

if (result.ok) {
  console.log(result.value);
} else {
  console.error(result.error);
  process.exitCode = 1;
}
