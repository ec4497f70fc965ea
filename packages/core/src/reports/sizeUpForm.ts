import { formatCompassPoint } from '../location/bearings';
import { getCompassPointName } from '../location/compassPointNames';
import type { PointTerrain } from '../terrain/pointTerrain';
import { formatNumber, formatQuantity, getShortDistanceQuantity } from '../units/quantities';
import type { SectionDefinition } from './reportForm';

/** The items on the inside front cover of the IRPG, with the terrain and the fire's behavior. */
// prettier-ignore
export const SIZE_UP_SECTIONS: SectionDefinition[] = [
  {
    title: 'Incident',
    fields: [
      { type: 'text', key: 'callSign', label: 'Your callsign' },
      { type: 'choice', key: 'incidentType', label: 'Incident type', options: ['Wildland fire', 'Vehicle accident', 'Hazmat spill', 'Search and rescue', 'Other'] },
      { type: 'text', key: 'incidentName', label: 'Incident name' },
      { type: 'text', key: 'commander', label: 'Incident commander' },
    ],
  },
  {
    title: 'Location',
    fields: [
      { type: 'location', key: 'location', label: 'Position' },
      { type: 'text', key: 'elevation', label: 'Elevation', isHalfWidth: true },
      { type: 'text', key: 'slope', label: 'Slope', isHalfWidth: true },
      { type: 'text', key: 'aspect', label: 'Aspect', isHalfWidth: true },
      { type: 'text', key: 'jurisdiction', label: 'Jurisdiction', isHalfWidth: true },
    ],
  },
  {
    title: 'Size and status',
    fields: [
      { type: 'text', key: 'size', label: 'Incident size', suggestionSource: 'polygons' },
      { type: 'paragraph', key: 'status', label: 'Incident status', hint: 'For a fire: fuels, behavior and direction of spread.' },
      { type: 'choice', key: 'spreadPotential', label: 'Spread potential', options: ['Low', 'Moderate', 'High', 'Extreme'] },
      { type: 'paragraph', key: 'weather', label: 'Weather conditions', suggestionSource: 'weather' },
    ],
  },
  {
    title: 'Response',
    fields: [
      { type: 'text', key: 'frequencies', label: 'Radio frequencies' },
      { type: 'paragraph', key: 'access', label: 'Best access routes' },
      { type: 'paragraph', key: 'valuesAtRisk', label: 'Values at risk' },
      { type: 'paragraph', key: 'hazards', label: 'Special hazards or concerns' },
      { type: 'paragraph', key: 'resources', label: 'Additional resource needs' },
    ],
  },
];

export function buildTerrainValues({
  elevationM,
  slopePercent,
  aspectDeg,
}: PointTerrain): Record<string, string> {
  return {
    elevation: formatQuantity(getShortDistanceQuantity(elevationM, 'us')),
    slope: `${formatNumber(slopePercent)}%`,
    aspect: aspectDeg === null ? 'Flat' : getCompassPointName(formatCompassPoint(aspectDeg)),
  };
}
