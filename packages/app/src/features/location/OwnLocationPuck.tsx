import { isFixCurrent } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import { useMemo, type ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useThemeName } from '../../ui/useTheme';
import { useMapColors } from '../map/MapCaption';
import { useMapScene } from '../map/useMap';
import { STALE_MARKER_COLOR } from '../sharing/memberScene';
import { buildPuckScene } from './puckScene';
import { useFollowMode } from './useFollowMode';
import { useGpsWhileFocused } from './useGpsWhileFocused';
import { useHeading } from './useHeading';
import { useIsOverPointFeature } from './useIsOverPointFeature';
import { useOwnFix } from './useOwnFix';

const HEADING_STEP_DEG = 5;

/** Runs the GPS while the map is on screen, and draws and follows the user's position. */
export function OwnLocationPuck(): ReactNode {
  useGpsWhileFocused();
  useFollowMode();
  const fix = useOwnFix();
  const isHollow = useIsOverPointFeature(fix?.position);
  const heading = useHeading(HEADING_STEP_DEG);
  const nowMs = useNowMs(5 * SECOND_MS);
  const { ownLocation } = useMapColors();
  const isNightRed = useThemeName() === 'nightRed';

  const isCurrent = fix !== null && isFixCurrent(fix, nowMs);
  const color = isCurrent ? ownLocation : STALE_MARKER_COLOR;
  const headingDeg = isCurrent ? heading?.trueHeadingDeg : undefined;
  // Depending on the values, not on the fix, spares a stationary device a redraw every second.
  const [lon, lat] = fix?.position ?? [];
  const accuracyM = fix?.accuracyM ?? 0;
  const scene = useMemo(() => {
    if (lon === undefined || lat === undefined) return null;
    return buildPuckScene({
      position: [lon, lat],
      accuracyM,
      color,
      headingDeg,
      isNightRed,
      isHollow,
    });
  }, [lon, lat, accuracyM, color, headingDeg, isNightRed, isHollow]);
  useMapScene('puck', scene);
  return null;
}
