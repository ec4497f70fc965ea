import { sql, type RawBuilder } from 'kysely';

type ElementType = 'uuid' | 'integer' | 'float8' | 'json' | 'text';
/** Must not contain a line break. JSON text has none. */
type Element = string | number | null | undefined;

/** Separating `values` by line breaks is several times faster than the driver's array escaping. */
function toArrayParameter(type: ElementType, values: Element[]): RawBuilder<unknown> {
  const text = values.map((value) => value ?? 'null').join('\n');
  return sql`string_to_array(${text}, chr(10), 'null')::${sql.raw(type)}[]`;
}

/** The table `input`, with `columns` and each row's `ordinal`. Each column is one parameter. */
export function toInputTable<Row>(
  rows: Row[],
  columns: Record<string, [type: ElementType, getValue: (row: Row) => Element]>,
): RawBuilder<unknown> {
  const arrays = Object.values(columns).map(([type, getValue]) =>
    toArrayParameter(type, rows.map(getValue)),
  );
  const names = Object.keys(columns).map((name) => sql.id(name));
  return sql`unnest(${sql.join(arrays)}) WITH ORDINALITY AS input (${sql.join(names)}, ordinal)`;
}

/** The right side of `column = any(ids)`. The subquery keeps the planner from estimating each id. */
export function matchAnyId(ids: string[]): RawBuilder<string> {
  return sql`any((SELECT ${toArrayParameter('uuid', ids)})::uuid[])`;
}
