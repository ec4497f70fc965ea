import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import { getClearanceM } from '@wildland/core/safety/clearance';
import { getLargestSeparationFt, type Separation } from '@wildland/core/safety/separation';
import { formatNumber, METERS_PER_FOOT } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';

interface ClearanceNoticeProps {
  separation: Separation;
  polygon: Feature;
  center: Position;
}

/** Compares distances rather than areas, since a narrow polygon can have a large area. */
export function ClearanceNotice({ separation, polygon, center }: ClearanceNoticeProps): ReactNode {
  const name = getFeatureTitle(polygon);
  const radiusFt = getLargestSeparationFt(separation);
  const clearanceFt = Math.floor(getClearanceM(polygon.geometry, center) / METERS_PER_FOOT);
  if (clearanceFt === 0) {
    return <Notice tone="danger" message={`The circle’s center isn’t inside ${name}.`} />;
  }

  const circle = `The ${formatNumber(radiusFt)} ft circle`;
  const edge = `The nearest edge is ${formatNumber(clearanceFt)} ft from its center`;
  if (clearanceFt < radiusFt) {
    const shortfall = `${formatNumber(radiusFt - clearanceFt)} ft short`;
    return (
      <Notice tone="danger" message={`${circle} doesn’t fit in ${name}. ${edge}, ${shortfall}.`} />
    );
  }
  const caution =
    separation.researchFt === null
      ? 'Wind or slope can more than double the size you need.'
      : 'Scout it for fuels and hazards.';
  return <Notice message={`${circle} fits in ${name} as drawn. ${edge}. ${caution}`} />;
}
