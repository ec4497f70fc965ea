import { expect, test } from 'vitest';
import { buildLineGeometry } from './shape';
import { splitLine } from './splitLine';
import { parsePath } from './testing/draftFactories';

function parseLine(...parts: string[]) {
  return buildLineGeometry(parts.map(parsePath));
}

const line = parseLine('0 0, 2 0, 4 0');

test('splits within the segment nearest to the target', () => {
  expect(splitLine(line, [3, 1])).toEqual({
    position: [3, 0],
    head: parseLine('0 0, 2 0, 3 0'),
    tail: parseLine('3 0, 4 0'),
  });
});

test('splits at a vertex without repeating it', () => {
  expect(splitLine(line, [2, 1])).toMatchObject({
    head: parseLine('0 0, 2 0'),
    tail: parseLine('2 0, 4 0'),
  });
});

test.each(parsePath('-1 0, 5 0'))('does not split beyond the end at longitude %d', (lon, lat) => {
  expect(splitLine(line, [lon, lat])).toBeNull();
});

test('keeps the other parts of a multi-part line on their side of the split', () => {
  expect(splitLine(parseLine('0 0, 1 0', '2 0, 4 0', '5 0, 6 0'), [3, 0])).toMatchObject({
    head: parseLine('0 0, 1 0', '2 0, 3 0'),
    tail: parseLine('3 0, 4 0', '5 0, 6 0'),
  });
});

test('splits a multi-part line at its gap', () => {
  expect(splitLine(parseLine('0 0, 1 0', '2 0, 3 0'), [1.2, 0])).toMatchObject({
    head: parseLine('0 0, 1 0'),
    tail: parseLine('2 0, 3 0'),
  });
});
