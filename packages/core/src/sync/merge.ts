import { dequal as isEqual } from 'dequal/lite';

/** An accepted change, as the history keeps it. */
export interface HistoryEntry<Fields> {
  changeId: string;
  /** The version of the record that this change produced. */
  version: number;
  updatedAt: number;
  fields: Partial<Fields>;
}

interface IncomingChange<Fields> {
  baseVersion: number;
  baseChangeIds: string[];
  updatedAt: number;
  fields: Partial<Fields>;
}

/** Returns the entries of `edited` whose values differ from `original`. */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in edited) {
    if (edited[name] !== undefined && !isEqual(edited[name], original[name])) {
      changedFields[name] = edited[name];
    }
  }
  return changedFields;
}

/**
 * Applies `change` to `current`, one field at a time. A field keeps its current value only when a
 * concurrent change (one that the author of `change` had not seen) wrote a different value later.
 */
export function mergeChange<Fields extends object>(
  current: Fields,
  change: IncomingChange<Fields>,
  history: HistoryEntry<Fields>[],
): Fields {
  const laterConcurrentEntries = history.filter(
    (entry) =>
      entry.version > change.baseVersion &&
      entry.updatedAt > change.updatedAt &&
      !change.baseChangeIds.includes(entry.changeId),
  );

  const winningFields: Partial<Fields> = {};
  for (const name in change.fields) {
    const isSuperseded = laterConcurrentEntries.some(
      (entry) => name in entry.fields && !isEqual(entry.fields[name], change.fields[name]),
    );
    if (!isSuperseded) winningFields[name] = change.fields[name];
  }
  return { ...current, ...winningFields };
}
