import { execFileSync } from 'node:child_process';
import SqliteDatabase from 'better-sqlite3';

/** Plain SQL, without the comments, settings and psql commands that vary between versions. */
export function dumpPostgres(databaseUrl: string): string {
  const args = ['--dbname', databaseUrl, '--inserts', '--no-owner', '--no-privileges'];
  return execFileSync('pg_dump', args, { encoding: 'utf8' }).replace(
    /^(--.*|\\.*|SET .*|SELECT pg_catalog\.set_config.*|)\n/gm,
    '',
  );
}

export function dumpSqlite(databasePath: string): string {
  const database = new SqliteDatabase(databasePath, { readonly: true });
  const readValues = (query: string) => database.prepare(query).pluck().all();
  const statements = [
    `PRAGMA user_version = ${database.pragma('user_version', { simple: true })}`,
    ...readValues('SELECT sql FROM sqlite_master WHERE sql IS NOT NULL'),
  ];
  for (const table of readValues("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    const columns = readValues(`SELECT name FROM pragma_table_info('${table}')`);
    const literals = columns.map((column) => `quote("${column}")`).join(" || ', ' || ");
    const rows = readValues(`SELECT ${literals} FROM "${table}"`);
    statements.push(...rows.map((row) => `INSERT INTO "${table}" VALUES (${row})`));
  }
  database.close();
  return statements.map((statement) => `${statement};\n`).join('');
}
