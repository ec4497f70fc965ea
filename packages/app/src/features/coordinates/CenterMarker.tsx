import { isFixCurrent } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useNowMs } from '../../runtime/useNowMs';
import { useOwnFix } from '../location/useOwnFix';
import { useMapColors } from '../map/MapCaption';
import { MapOverlay } from '../map/MapOverlay';
import { useMapState } from '../map/useMap';

const CROSS_PATH = 'M-9 0h18M0-9v18';

/** Shows the map's center while there is no current fix, because Mark then saves there. */
export function CenterMarker(): ReactNode {
  const colors = useMapColors();
  const fix = useOwnFix();
  const nowMs = useNowMs(5 * SECOND_MS);
  const hasPanel = useMapState(({ panel }) => panel !== null);
  if (hasPanel || (fix && isFixCurrent(fix, nowMs))) return null;
  return (
    <MapOverlay>
      <Svg aria-hidden width={24} height={24} viewBox="-12 -12 24 24">
        <Path d={CROSS_PATH} stroke={colors.surface} strokeWidth={5} strokeLinecap="round" />
        <Path d={CROSS_PATH} stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </MapOverlay>
  );
}
