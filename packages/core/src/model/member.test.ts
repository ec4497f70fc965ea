import { expect, test } from 'vitest';
import { getInitials, getMemberName, sortMembers } from './member';

test.each([
  ['DIV A', 'DA'],
  ['DOZER 12', 'D12'],
  ['E-341', 'E3'],
  ['Field Observer 1', 'F1'],
  ['dispatch', 'DI'],
  ['🔥 Crew', '🔥C'],
  ['-', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('sorts the owner first, then by the name that is shown', () => {
  const members = [
    { role: 'editor', displayName: 'Assistant', callsign: 'MEDIC 4' },
    { role: 'viewer', displayName: 'Crew 7', callsign: null },
    { role: 'owner', displayName: 'Operations', callsign: null },
  ] as const;

  const names = sortMembers(members).map(getMemberName);

  expect(names).toEqual(['Operations', 'Crew 7', 'MEDIC 4']);
});
