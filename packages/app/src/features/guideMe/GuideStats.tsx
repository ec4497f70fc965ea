import { getBearingQuantity } from '@wildland/core/location/bearings';
import { convertTrueToMagnetic } from '@wildland/core/location/declination';
import type { Guidance } from '@wildland/core/location/guidance';
import type { Position } from '@wildland/core/model/geometry';
import { getShortDistanceQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSettingValue } from '../../runtime/useSetting';
import { Card } from '../../ui/Card';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { StatRow, type Stat } from '../../ui/StatRow';
import { useLocationState } from '../location/useOwnFix';
import { unitSystemSetting } from '../settings/displaySettings';
import { usePointTerrain } from '../terrain/useTerrain';

/** In a narrower window, the card's padding or larger text would wrap the third figure. */
const MIN_CARD_WINDOW_WIDTH = 360;

export function GuideStats({
  origin,
  guidance,
}: {
  origin: Position;
  guidance: Guidance;
}): ReactNode {
  const { width } = useWindowDimensions();
  const unitSystem = useSettingValue(unitSystemSetting);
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
  const statRow = <StatRow stats={stats} />;
  if (width < MIN_CARD_WINDOW_WIDTH) return <FontScaleLimit maxScale={1}>{statRow}</FontScaleLimit>;
  return <Card>{statRow}</Card>;
}
