import { expect, test } from 'vitest';
import { takePage } from './paging';

test('ends a page before the item that exceeds the byte limit', () => {
  expect(takePage([600_000, 400_000, 100_000, 1], (size) => size)).toEqual([600_000, 400_000]);
});

test('gives an oversized first item a page of its own', () => {
  expect(takePage([3_000_000, 1], (size) => size)).toEqual([3_000_000]);
});
