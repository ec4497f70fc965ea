import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';
import { loadEnvironment } from './environment';
import { describePostgresError } from './postgresErrors';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const MAINTENANCE_DATABASE_NAME = 'postgres';
const DEFAULT_DEV_DATABASE_NAME = 'wildland_dev';

// Not `new URL`, which refuses a valid socket address such as postgres://user@/name?host=/tmp.
const DATABASE_URL_PATTERN = /^(\w+:\/\/[^/?]*)\/?([^?]*)/;

/** `DATABASE_URL`, or else the server that `psql` would use: the `PG*` variables or the local socket. */
function getServerUrl(): string {
  const { DATABASE_URL, PGHOST, PGUSER, PGPORT = '5432' } = loadEnvironment();
  if (DATABASE_URL) return DATABASE_URL;

  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${PGPORT}`),
  );
  const host = PGHOST ?? socketDirectory ?? 'localhost';
  const user = PGUSER ?? userInfo().username;
  return `postgres:///?${new URLSearchParams({ host, user }).toString()}`;
}

function getDatabaseUrl(databaseName: string): string {
  return getServerUrl().replace(DATABASE_URL_PATTERN, `$1/${databaseName}`);
}

export function getDevDatabaseName(): string {
  return DATABASE_URL_PATTERN.exec(getServerUrl())?.[2] || DEFAULT_DEV_DATABASE_NAME;
}

async function runMaintenance(runQueries: (client: Client) => Promise<unknown>): Promise<void> {
  const client = new Client({ connectionString: getDatabaseUrl(MAINTENANCE_DATABASE_NAME) });
  try {
    await client.connect();
    await runQueries(client);
  } catch (error) {
    throw new Error(describePostgresError(error as NodeJS.ErrnoException, client));
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName: string): Promise<string> {
  await runMaintenance(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount) return;
    await client.query(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
  return getDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runMaintenance((client) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)}`),
  );
}
