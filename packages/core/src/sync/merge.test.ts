import { expect, test } from 'vitest';
import { getChangedFields, mergeChange, type HistoryEntry } from './merge';

const current = { name: 'DP-2', notes: '', deleted: false };
type Fields = typeof current;

const RENAME_TIME_MS = 60_000;
const rename: HistoryEntry<Fields> = {
  changeId: 'rename',
  authorId: 'crew',
  version: 2,
  updatedAt: RENAME_TIME_MS,
  fields: { name: 'DP-2', deleted: false },
};

/** A change that is concurrent with `rename`, made `offsetMs` after it. */
function buildChange(offsetMs: number, fields: Partial<Fields> = { name: 'DP-3' }) {
  const updatedAt = RENAME_TIME_MS + offsetMs;
  const baseChangeIds: string[] = [];
  return {
    changeId: 'incoming',
    authorId: 'dozer',
    baseVersion: 1,
    baseChangeIds,
    updatedAt,
    fields,
  };
}

test('keeps both of two concurrent changes to different fields', () => {
  const result = mergeChange(current, buildChange(0, { notes: 'Gate locked' }), [rename]);

  expect(result).toEqual({
    fields: { ...current, notes: 'Gate locked' },
    overwrites: [],
    conflicts: [],
  });
});

test('an earlier change loses a field to a concurrent change, and is reported', () => {
  const { fields, overwrites } = mergeChange(current, buildChange(-10_000), [rename]);

  expect(fields.name).toBe('DP-2');
  expect(overwrites).toMatchObject([{ loser: { authorId: 'dozer', fields: { name: 'DP-3' } } }]);
});

test('a later change wins a field from a concurrent change, which is reported', () => {
  const { fields, overwrites } = mergeChange(current, buildChange(10_000), [rename]);

  expect(fields.name).toBe('DP-3');
  expect(overwrites).toMatchObject([{ loser: { authorId: 'crew', fields: { name: 'DP-2' } } }]);
});

test('a change that loses one field still applies its others', () => {
  const change = buildChange(-10_000, { name: 'DP-3', notes: 'Gate locked' });

  expect(mergeChange(current, change, [rename]).fields).toEqual({
    ...current,
    notes: 'Gate locked',
  });
});

test('does not report a concurrent value that had already been replaced', () => {
  const replaced = { ...rename, changeId: 'replaced', fields: { name: 'DP-9' } };

  const { overwrites } = mergeChange(current, buildChange(10_000), [
    replaced,
    { ...rename, version: 3 },
  ]);

  expect(overwrites.map(({ loser }) => loser.changeId)).toEqual(['rename']);
});

test('a delete reports only the last of the edits by one author', () => {
  const history = [rename, { ...rename, changeId: 'last', version: 3 }];

  const { overwrites } = mergeChange(current, buildChange(10_000, { deleted: true }), history);

  expect(overwrites.map(({ loser }) => loser.changeId)).toEqual(['last']);
});

test.each([
  ['at baseVersion', { baseVersion: 2 }],
  ['in baseChangeIds', { baseChangeIds: ['rename'] }],
])('a history entry %s is not concurrent, whatever its time', (_description, base) => {
  const result = mergeChange(current, { ...buildChange(-1000), ...base }, [rename]);

  expect(result).toEqual({ fields: { ...current, name: 'DP-3' }, overwrites: [], conflicts: [] });
});

test.each([
  [10_000, true],
  [-10_000, false],
])('a delete made %i ms after a concurrent edit leaves deleted %s', (offsetMs, expected) => {
  const deletion = buildChange(offsetMs, { deleted: true });

  expect(mergeChange(current, deletion, [rename]).fields.deleted).toBe(expected);
});

test('different values written within 5 s give a conflict that holds both', () => {
  const { conflicts } = mergeChange(current, buildChange(5000), [rename]);

  expect(conflicts.map(({ winner, loser }) => [winner.fields, loser.fields])).toEqual([
    [{ name: 'DP-3' }, { name: 'DP-2' }],
  ]);
});

test('different values written more than 5 s apart give no conflict', () => {
  expect(mergeChange(current, buildChange(-5001), [rename]).conflicts).toEqual([]);
});

test('equal values written within 5 s give no conflict', () => {
  expect(mergeChange(current, buildChange(1000, { name: 'DP-2' }), [rename]).conflicts).toEqual([]);
});

test('getChangedFields compares values structurally', () => {
  const original = { name: 'H-1', position: [1, 2] };

  expect(getChangedFields(original, { name: 'H-2', position: [1, 2] })).toEqual({ name: 'H-2' });
});
