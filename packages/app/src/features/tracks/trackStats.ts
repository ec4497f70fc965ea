import { getAreaM2, getLengthM } from '@wildland/core/geo/measurements';
import type { Geometry } from '@wildland/core/model/geometry';
import {
  getAreaQuantity,
  getChainsQuantity,
  getDistanceQuantity,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import type { Stat } from '../../ui/StatRow';

export function buildTrackStats(geometry: Geometry | null, unitSystem: UnitSystem): Stat[] {
  const lengthM = geometry ? getLengthM(geometry) : 0;
  const isPolygon = geometry?.type === 'Polygon';
  const stats = [
    isPolygon && { label: 'Area', ...getAreaQuantity(getAreaM2(geometry), unitSystem) },
    { label: isPolygon ? 'Perimeter' : 'Length', ...getDistanceQuantity(lengthM, unitSystem) },
    unitSystem === 'us' && { label: 'Chains', ...getChainsQuantity(lengthM) },
  ];
  return stats.filter((stat) => stat !== false);
}
