import { dequal as isEqual } from 'dequal/lite';
import { SECOND_MS } from '../time/durations';

const CONFLICT_WINDOW_MS = 5 * SECOND_MS;

/** The values that one change wrote, or a subset of them. */
export interface Edit<Fields> {
  changeId: string;
  authorId: string | null;
  updatedAt: number;
  fields: Partial<Fields>;
}

/** An accepted change, as the history keeps it. */
export interface HistoryEntry<Fields> extends Edit<Fields> {
  /** The version of the record that this change produced. */
  version: number;
}

interface IncomingChange<Fields> extends Edit<Fields> {
  baseVersion: number;
  baseChangeIds: string[];
}

/** Two concurrent edits, each reduced to the fields in which they differ. */
export interface EditPair<Fields> {
  winner: Edit<Fields>;
  loser: Edit<Fields>;
}

interface MergeResult<Fields> {
  fields: Fields;
  /** Values that this merge replaced or kept out, although the winner's author had not seen them. */
  overwrites: EditPair<Fields>[];
  /** Edits so close in time that their order says nothing about which one is right. */
  conflicts: EditPair<Fields>[];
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

function omitFields<Fields>({ changeId, authorId, updatedAt }: Edit<Fields>): Edit<Fields> {
  return { changeId, authorId, updatedAt, fields: {} };
}

function addPairField<Fields>(
  pairs: EditPair<Fields>[],
  { winner, loser }: EditPair<Fields>,
  name: keyof Fields,
): void {
  let pair = pairs.find(
    (other) => other.winner.changeId === winner.changeId && other.loser.changeId === loser.changeId,
  );
  if (!pair) {
    pair = { winner: omitFields(winner), loser: omitFields(loser) };
    pairs.push(pair);
  }
  pair.winner.fields[name] = winner.fields[name];
  pair.loser.fields[name] = loser.fields[name];
}

function takeFirstPerAuthor<Fields>(edits: Edit<Fields>[]): Edit<Fields>[] {
  return edits.filter((edit) => edit === edits.find(({ authorId }) => authorId === edit.authorId));
}

function orderByTime<Fields>(change: Edit<Fields>, entry: Edit<Fields>): EditPair<Fields> {
  return entry.updatedAt > change.updatedAt
    ? { winner: entry, loser: change }
    : { winner: change, loser: entry };
}

/**
 * Applies `change` to `current`, one field at a time. A field keeps its current value only when a
 * concurrent change (one that the author of `change` had not seen) wrote a different value later.
 */
export function mergeChange<Fields extends object>(
  current: Fields,
  change: IncomingChange<Fields>,
  history: HistoryEntry<Fields>[],
): MergeResult<Fields> {
  const baseChangeIds = new Set(change.baseChangeIds);
  const concurrentEntries = history
    .filter((entry) => entry.version > change.baseVersion && !baseChangeIds.has(entry.changeId))
    .sort((a, b) => b.version - a.version);

  const winningFields: Partial<Fields> = {};
  const overwrites: EditPair<Fields>[] = [];
  const conflicts: EditPair<Fields>[] = [];

  for (const name in change.fields) {
    const value = change.fields[name];
    if (isEqual(value, current[name])) continue;
    const competingEntries = concurrentEntries.filter(
      (entry) => name in entry.fields && !isEqual(entry.fields[name], value),
    );

    const laterEntry = competingEntries.find((entry) => entry.updatedAt > change.updatedAt);
    if (laterEntry) {
      addPairField(overwrites, { winner: laterEntry, loser: change }, name);
    } else {
      winningFields[name] = value;
      const replacedEntries = competingEntries.filter((entry) =>
        isEqual(entry.fields[name], current[name]),
      );
      for (const loser of takeFirstPerAuthor(replacedEntries)) {
        addPairField(overwrites, { winner: change, loser }, name);
      }
    }

    const simultaneousEntry = competingEntries.find(
      (entry) => Math.abs(entry.updatedAt - change.updatedAt) <= CONFLICT_WINDOW_MS,
    );
    if (simultaneousEntry) addPairField(conflicts, orderByTime(change, simultaneousEntry), name);
  }
  return { fields: { ...current, ...winningFields }, overwrites, conflicts };
}
