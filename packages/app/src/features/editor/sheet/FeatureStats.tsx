import { getAreaM2, getLengthM } from '@wildland/core/geo/measurements';
import { getDistanceM } from '@wildland/core/geo/sphere';
import { isFixCurrent } from '@wildland/core/location/locationFix';
import { getFeatureKind, type NewFeature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatNumber } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useNowMs } from '../../../runtime/useNowMs';
import { StatRow, type Stat } from '../../../ui/StatRow';
import { PositionText } from '../../coordinates/PositionText';
import { useOwnFix } from '../../location/useOwnFix';
import { ProfileChart } from '../../terrain/ProfileChart';
import { useElevationProfile, usePointTerrain } from '../../terrain/useTerrain';
import { WalkingTime } from '../../tools/escapeRoutes/WalkingTime';
import { SelfIntersectionNotice } from '../SelfIntersectionNotice';
import { useMeasurementFormat } from '../useMeasurementFormat';

interface FeatureStatsProps {
  feature: NewFeature;
  /** Whether a line shows its elevation profile. */
  hasChart: boolean;
}

function PointStats({ position }: { position: Position }): ReactNode {
  const { getLength, getBearing, getHeight } = useMeasurementFormat();
  const terrain = usePointTerrain(position);
  const fix = useOwnFix();
  const nowMs = useNowMs(10 * SECOND_MS);

  const stats: Stat[] = [];
  if (fix && isFixCurrent(fix, nowMs)) {
    const distanceM = getDistanceM(fix.position, position);
    stats.push({ label: 'From you', ...getLength(distanceM) });
    if (distanceM > fix.accuracyM)
      stats.push({ label: 'Bearing', ...getBearing(fix.position, position) });
  }
  if (terrain) stats.push({ label: 'Elevation', ...getHeight(terrain.elevationM) });
  return (
    <>
      <PositionText position={position} />
      {stats.length > 0 && <StatRow stats={stats} />}
    </>
  );
}

function LineStats({ feature: { geometry, symbolCode }, hasChart }: FeatureStatsProps): ReactNode {
  const { getLength, getHeight } = useMeasurementFormat();
  const profile = useElevationProfile(geometry);

  const stats: Stat[] = [{ label: 'Length', ...getLength(getLengthM(geometry), symbolCode) }];
  if (profile) {
    stats.push(
      { label: 'Climb', ...getHeight(profile.climbM) },
      { label: 'Descent', ...getHeight(profile.descentM) },
    );
  }
  return (
    <>
      <StatRow stats={stats} />
      {hasChart && <ProfileChart profile={profile} />}
      <WalkingTime profile={profile} />
    </>
  );
}

function PolygonStats({ feature: { geometry } }: { feature: NewFeature }): ReactNode {
  const { getArea, getLength } = useMeasurementFormat();
  return (
    <>
      <StatRow
        stats={[
          { label: 'Area', ...getArea(getAreaM2(geometry)) },
          { label: 'Perimeter', ...getLength(getLengthM(geometry)) },
        ]}
      />
      <SelfIntersectionNotice geometry={geometry} />
    </>
  );
}

/** The position of a point, the length of a line or the area of a polygon. */
export function FeatureStats({ feature, hasChart }: FeatureStatsProps): ReactNode {
  const { geometry } = feature;
  if (geometry.type === 'Point') return <PointStats position={geometry.coordinates} />;
  if (geometry.type === 'MultiPoint')
    return (
      <StatRow
        stats={[{ label: 'Points', value: formatNumber(geometry.coordinates.length), unit: '' }]}
      />
    );
  return getFeatureKind(feature) === 'line' ? (
    <LineStats feature={feature} hasChart={hasChart} />
  ) : (
    <PolygonStats feature={feature} />
  );
}
