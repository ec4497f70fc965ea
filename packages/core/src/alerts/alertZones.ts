import { getBounds } from '../geo/bounds';
import { getSearchBounds } from '../geo/rectangles';
import { getFeatureKind, type Feature } from '../model/feature';
import { createBoundsIndex, type BoundsIndex } from './boundsIndex';

export type AlertZone = Feature & { alertRadiusM: number };

/** A per-field merge can leave radius 0 on a point or a line, where it has no area to enter. */
export function isAlertZone(feature: Feature): feature is AlertZone {
  if (feature.deleted || feature.alertRadiusM === null) return false;
  return feature.alertRadiusM > 0 || getFeatureKind(feature) === 'polygon';
}

export function indexAlertZones(zones: AlertZone[]): BoundsIndex<AlertZone> {
  return createBoundsIndex(zones, (zone) =>
    getSearchBounds(getBounds(zone.geometry), zone.alertRadiusM),
  );
}
