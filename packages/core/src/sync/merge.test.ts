import { expect, test } from 'vitest';
import { getChangedFields, mergeChange } from './merge';

const current = { name: 'DP-2', notes: '' };
const rename = { changeId: 'rename', version: 2, updatedAt: 2000, fields: { name: 'DP-2' } };
const earlierChange = {
  baseVersion: 1,
  baseChangeIds: [],
  updatedAt: 1000,
  fields: { name: 'DP-3' },
};

test('keeps both of two concurrent changes to different fields', () => {
  const change = { ...earlierChange, fields: { notes: 'Gate locked' } };

  expect(mergeChange(current, change, [rename])).toEqual({ name: 'DP-2', notes: 'Gate locked' });
});

test('an earlier change loses a field to a concurrent change', () => {
  expect(mergeChange(current, earlierChange, [rename]).name).toBe('DP-2');
});

test('a later change wins a field from a concurrent change', () => {
  expect(mergeChange(current, { ...earlierChange, updatedAt: 3000 }, [rename]).name).toBe('DP-3');
});

test('a history entry at baseVersion is not concurrent, whatever its time', () => {
  expect(mergeChange(current, { ...earlierChange, baseVersion: 2 }, [rename]).name).toBe('DP-3');
});

test('a history entry in baseChangeIds is not concurrent, whatever its time', () => {
  const change = { ...earlierChange, baseChangeIds: ['rename'] };

  expect(mergeChange(current, change, [rename]).name).toBe('DP-3');
});

test('getChangedFields compares values structurally', () => {
  const original = { name: 'H-1', position: [1, 2] };

  expect(getChangedFields(original, { name: 'H-2', position: [1, 2] })).toEqual({ name: 'H-2' });
});
