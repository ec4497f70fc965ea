import { expect, test } from 'vitest';
import { getFileSizeQuantity } from './fileSize';
import { formatQuantity } from './quantities';

test.each([
  [0, '0 MB'],
  [20_000, '1 MB'],
  [999_500_000, '1 GB'],
  [1_840_000_000, '1.8 GB'],
  [52_300_000_000, '52 GB'],
])('%i bytes are %s', (sizeBytes, expected) => {
  expect(formatQuantity(getFileSizeQuantity(sizeBytes))).toBe(expected);
});
