import { formatCoordinateParts } from '@wildland/core/coordinates/formatCoordinates';
import type { Feature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { findEvacuationSites } from '@wildland/core/reports/evacuationSites';
import { formatQuantity } from '@wildland/core/units/quantities';
import { useMemo } from 'react';
import { useMeasurementFormat } from '../../editor/useMeasurementFormat';
import { useFeatures } from '../../map/useFeatures';
import { useMapContent } from '../../map/useMapContent';

interface SiteDescription {
  feature: Feature;
  /** "0.8 mi at 016° true". */
  distanceAndBearing: string;
  /** Latitude and longitude on separate lines, so that neither wraps. */
  coordinates: string;
}

/** The open map's landing sites and drop points nearest to `origin`. */
export function useEvacuationSites(origin: Position): SiteDescription[] {
  const { getBearing, getLength } = useMeasurementFormat();
  const features = useFeatures(useMapContent().incidentId);
  const sites = useMemo(() => findEvacuationSites(features ?? [], origin), [features, origin]);
  return sites.map(({ feature, position, distanceM }) => ({
    feature,
    distanceAndBearing: [getLength(distanceM), getBearing(origin, position)]
      .map(formatQuantity)
      .join(' at '),
    coordinates: formatCoordinateParts(position, 'ddm').join('\n'),
  }));
}
