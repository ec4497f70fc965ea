import { formatCompassPoint } from '@wildland/core/location/bearings';
import type { Position } from '@wildland/core/model/geometry';
import { formatNumber, getShortDistanceQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { StatRow } from '../../ui/StatRow';
import { unitSystemSetting } from '../settings/displaySettings';
import { NoElevationNotice } from './NoElevationNotice';
import { usePointTerrain } from './useTerrain';

const LOADING_STATS = ['Elevation', 'Slope', 'Aspect'].map((label) => ({
  label,
  value: '…',
  unit: '',
}));

/** The elevation, slope and aspect of the ground at `position`. */
export function PointTerrainStats({ position }: { position: Position }): ReactNode {
  const terrain = usePointTerrain(position);
  const unitSystem = useSettingValue(unitSystemSetting);
  if (terrain === undefined) return <StatRow stats={LOADING_STATS} />;
  if (terrain === null) return <NoElevationNotice />;

  const { elevationM, slopePercent, slopeDeg, aspectDeg } = terrain;
  return (
    <StatRow
      stats={[
        { label: 'Elevation', ...getShortDistanceQuantity(elevationM, unitSystem) },
        {
          label: 'Slope',
          value: `${formatNumber(slopePercent)}%`,
          unit: `${formatNumber(slopeDeg)}°`,
        },
        {
          label: 'Aspect',
          value: aspectDeg === null ? 'Flat' : formatCompassPoint(aspectDeg),
          unit: '',
        },
      ]}
    />
  );
}
