import { expect, test } from 'vitest';
import { NO_ENTITLEMENT } from '../model/entitlement';
import { getCapabilities } from './capabilities';

test.each([
  ['none', false],
  ['expired', false],
  ['trial', true],
  ['active', true],
] as const)('status %s gives canSync %s', (status, expectedCanSync) => {
  expect(getCapabilities({ ...NO_ENTITLEMENT, status }, 0).canSync).toBe(expectedCanSync);
});

test('an active entitlement gives the free capabilities from expiresAt on', () => {
  const entitlement = { ...NO_ENTITLEMENT, status: 'active', expiresAt: 1000 } as const;

  expect(getCapabilities(entitlement, 1000)).toEqual(getCapabilities(NO_ENTITLEMENT, 0));
});

test('the free tier allows one incident', () => {
  expect(getCapabilities(NO_ENTITLEMENT, 0).maxIncidentCount).toBe(1);
});
