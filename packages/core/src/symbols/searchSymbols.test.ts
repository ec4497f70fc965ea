import { expect, test } from 'vitest';
import { searchSymbols } from './searchSymbols';

test.each([
  ['DP', 'drop-point'],
  ['icp', 'incident-command-post'],
  ['S.Z.', 'safety-zone'],
  ['cat line', 'completed-dozer-line'],
  ['planned cat', 'planned-dozer-line'],
  ['snag', 'hazard-tree'],
  ['H', 'helispot'],
  ['spot', 'hot-spot-spot-fire'],
])('ranks the intended symbol first for %j', (query, expectedCode) => {
  expect(searchSymbols(query)[0]?.code).toBe(expectedCode);
});

test('finds the symbols of a group by its name', () => {
  expect(searchSymbols('water').map(({ code }) => code)).toContain('hydrant');
});

test('finds nothing for an unknown word', () => {
  expect(searchSymbols('submarine')).toEqual([]);
});
