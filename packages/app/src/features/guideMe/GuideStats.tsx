import { getBearingQuantity } from '@wildland/core/location/bearings';
import { convertTrueToMagnetic } from '@wildland/core/location/declination';
import type { Guidance } from '@wildland/core/location/guidance';
import type { Position } from '@wildland/core/model/geometry';
import { getShortDistanceQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { Card } from '../../ui/Card';
import { StatRow, type Stat } from '../../ui/StatRow';
import { useLocationState } from '../location/useOwnFix';
import { unitSystemSetting } from '../settings/displaySettings';
import { usePointTerrain } from '../terrain/useTerrain';

export function GuideStats({
  origin,
  guidance,
}: {
  origin: Position;
  guidance: Guidance;
}): ReactNode {
  const [unitSystem] = useSetting(unitSystemSetting);
  const declinationDeg = useLocationState((state) => state.declinationDeg);
  const originTerrain = usePointTerrain(origin);
  const destinationTerrain = usePointTerrain(guidance.destination);

  const magneticBearingDeg = convertTrueToMagnetic(guidance.trueBearingDeg, declinationDeg);
  const stats: Stat[] = [
    { label: 'Bearing', ...getBearingQuantity(guidance.trueBearingDeg, 'true') },
    { label: 'Compass', ...getBearingQuantity(magneticBearingDeg, 'magnetic') },
  ];
  if (originTerrain && destinationTerrain) {
    const climbM = destinationTerrain.elevationM - originTerrain.elevationM;
    const label = climbM < 0 ? 'Descent' : 'Climb';
    stats.push({ label, ...getShortDistanceQuantity(Math.abs(climbM), unitSystem) });
  }
  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
