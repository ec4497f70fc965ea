import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import type { NewFeature } from '../model/feature';
import type { IncidentDetails } from '../model/incident';
import type { OfficialFire } from './liveFireItems';

export function getIncidentDetails(fire: OfficialFire, nowMs: number): IncidentDetails {
  const startDate = formatISO(fire.discoveredAt ?? nowMs, { representation: 'date' });
  return { name: fire.name, number: fire.number, startDate };
}

/** Null for a fire that has not been mapped. */
export function buildPerimeterFeature(fire: OfficialFire): NewFeature | null {
  if (!fire.perimeter) return null;
  return {
    geometry: fire.perimeter.geometry,
    name: `${fire.name} perimeter`,
    notes: describePerimeter(fire.perimeter.mappedAt),
    symbolCode: fire.isPrescribed ? 'prescribed-fire' : 'wildfire-daily-fire-perimeter',
    captureMethod: 'imported',
  };
}

export function describePerimeter(mappedAt: number | null): string {
  return `NIFC perimeter, ${mappedAt === null ? 'date unknown' : format(mappedAt, 'MMM d HH:mm')}`;
}
