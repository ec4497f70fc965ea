import { expect, test } from 'vitest';
import { filterMembers } from './filterMembers';

const ENGINE = { displayName: 'Engine Captain', callsign: 'E-341' };
const CREW = { displayName: 'Cañada Crew', callsign: null };

test.each([
  ['an empty query', '', [ENGINE, CREW]],
  ['a callsign without its hyphen', 'e341', [ENGINE]],
  ['part of a name', 'capt', [ENGINE]],
  ['a name without its accent', 'canada', [CREW]],
  ['an unknown name', 'dozer', []],
])('filters by %s', (_description, query, expectedMembers) => {
  expect(filterMembers([ENGINE, CREW], query)).toEqual(expectedMembers);
});
