import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../dev/server/localPostgres';

export interface TemporaryDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `wildland_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(name), dropDatabase: () => dropDatabase(name) };
}
