import { expect, test } from 'vitest';
import type { Position } from '../model/geometry';
import { buildLine } from '../testing/factories';
import { buildFeatureChange } from '../testing/syncFactories';
import { estimateByteCount, takePage } from './paging';

test('ends a page before the item that exceeds the byte limit', () => {
  expect(takePage([600_000, 400_000, 100_000, 1], (size) => size)).toEqual([600_000, 400_000]);
});

test('gives an oversized first item a page of its own', () => {
  expect(takePage([3_000_000, 1], (size) => size)).toEqual([3_000_000]);
});

test.each([
  ['geometry', buildLine(...Array<Position>(1000).fill([-119.1234567, 37.1234567]))],
  ['notes', 'x'.repeat(50_000)],
  ['attributes', { remarks: 'x'.repeat(50_000) }],
])('estimates the size of a change with large %s within a quarter', (fieldName, value) => {
  const change = buildFeatureChange({ fields: { [fieldName]: value } });

  const ratio = estimateByteCount(change) / JSON.stringify(change).length;

  expect(Math.abs(ratio - 1)).toBeLessThan(0.25);
});
