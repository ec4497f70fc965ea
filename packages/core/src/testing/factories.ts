import { randomUUID } from 'node:crypto';
import { normalizeSignedDeg } from '../geo/sphere';
import type { Account } from '../model/account';
import { NO_ENTITLEMENT } from '../model/entitlement';
import { buildFeatureFields, type Feature } from '../model/feature';
import type { Position } from '../model/geometry';
import type { IncidentDetails } from '../model/incident';

export function buildPoint(coordinates: Position = [-119.5145, 37.7369]) {
  return { type: 'Point' as const, coordinates };
}

export function buildLine(...coordinates: Position[]) {
  return { type: 'LineString' as const, coordinates };
}

export function buildPolygon(...rings: Position[][]) {
  return { type: 'Polygon' as const, coordinates: rings };
}

export function buildSquareRing([west, south]: Position, sizeDeg: number): Position[] {
  const east = normalizeSignedDeg(west + sizeDeg);
  const north = south + sizeDeg;
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function buildFeature(overrides: Partial<Feature> = {}): Feature {
  return {
    ...buildFeatureFields({ geometry: buildPoint(), name: 'Waypoint 1' }, 0),
    id: randomUUID(),
    incidentId: null,
    authorId: null,
    version: 1,
    updatedAt: 0,
    localChangeIds: [],
    ...overrides,
  };
}

export function buildIncidentDetails(overrides: Partial<IncidentDetails> = {}): IncidentDetails {
  return { name: 'Ridge 4', number: '', startDate: '2026-08-13', ...overrides };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    userId: randomUUID(),
    email: 'crew7@example.com',
    displayName: 'Crew 7',
    callsign: null,
    entitlement: { ...NO_ENTITLEMENT, status: 'active' },
    ...overrides,
  };
}
