import type { Database } from '@nozbe/watermelondb';
import type { SQLiteArg, SQLiteQuery } from '@nozbe/watermelondb/adapters/sqlite/type';
import { splitArray } from '@wildland/core/splitArray';
import { CHUNK_TABLE, type ChunkRow } from './schema';

// The limit of the SQLite versions that ship with Android 11 and earlier.
const MAX_PARAMETER_COUNT = 999;

const COLUMNS = 'id, document_key, collection_name, partition_key, chunk_index, content';
const PARAMETERS_PER_ROW = 6;

function buildDeleteStatement(documentKeys: string[]): SQLiteQuery {
  const placeholders = documentKeys.map(() => '?').join();
  return [`DELETE FROM ${CHUNK_TABLE} WHERE document_key IN (${placeholders})`, documentKeys];
}

function buildInsertStatement(rows: ChunkRow[]): SQLiteQuery {
  const placeholders = rows.map(() => `('synced', '', ?, ?, ?, ?, ?, ?)`).join();
  const parameters: SQLiteArg[] = [];
  for (const { id, document_key, collection_name, partition_key, chunk_index, content } of rows) {
    parameters.push(id, document_key, collection_name, partition_key, chunk_index, content);
  }
  // An error rolls back the transaction, so `OR FAIL` only spares each statement its own journal.
  return [
    `INSERT OR FAIL INTO ${CHUNK_TABLE} (_status, _changed, ${COLUMNS}) VALUES ${placeholders}`,
    parameters,
  ];
}

/**
 * `DatabaseDriver.replaceRows` for the SQLite adapter, which runs `sqls` in one transaction. The
 * cost of its `batch` grows with the table: from 1,000 operations it rebuilds every index, and on
 * Android each delete searches a list of all the ids created since launch.
 */
export function replaceSqliteRows(
  database: Database,
  documentKeys: string[],
  rows: ChunkRow[],
): Promise<void> {
  const maxRowCount = Math.floor(MAX_PARAMETER_COUNT / PARAMETERS_PER_ROW);
  const sqls = [
    ...splitArray(documentKeys, MAX_PARAMETER_COUNT).map(buildDeleteStatement),
    ...splitArray(rows, maxRowCount).map(buildInsertStatement),
  ];
  return database.adapter.unsafeExecute({ sqls });
}
