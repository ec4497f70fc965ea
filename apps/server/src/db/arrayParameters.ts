import { sql, type RawBuilder } from 'kysely';

// Columns for `unnest`, which inserts any number of rows with one parameter per column.

/** A `json[]`. JSON text has no raw line break, so one separates the values without escaping. */
export function toJsonArray(values: (object | null)[]): RawBuilder<unknown> {
  const text = values.map((value) => JSON.stringify(value)).join('\n');
  return sql`string_to_array(${text}, chr(10), 'null')::json[]`;
}

/** A `timestamptz[]`. */
export function toTimestampArray(dates: (Date | null)[]): RawBuilder<unknown> {
  return sql`${dates.map((date) => date?.toISOString())}::timestamptz[]`;
}
