import { buildBoundsPolygon } from '@wildland/core/geo/rectangles';
import { getCoverage, OVERLAY_GRID } from '@wildland/core/liveFire/liveFeeds';
import { getPaths } from '@wildland/core/model/geometry';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useMemo, type ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import type { Colors } from '../../ui/themes';
import { useThemeName } from '../../ui/useTheme';
import { buildLabeledLineScene } from '../layers/labeledLineScene';
import { useMapColors } from '../map/MapCaption';
import { mergeScenes, type MapScene } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import type { FeedCopy } from './feedCopies';
import { buildFireScene } from './fireScene';
import { buildHeatScene, buildHeatSource } from './heatScene';
import { FIRE_OVERLAY, HEAT_OVERLAY, useLiveOverlay } from './useLiveOverlay';

/** Outlines the loaded area, so that the map beyond it is not read as having no fires. */
function buildCoverageScene(copies: (FeedCopy | null)[], colors: Colors): MapScene | null {
  const lines = copies
    .filter((copy) => copy !== null)
    .flatMap(({ gridPoint }) => getPaths(buildBoundsPolygon(getCoverage(OVERLAY_GRID, gridPoint))))
    .map((path) => ({ path, label: 'Edge of live fire data', widthPt: 1.5 }));
  if (lines.length === 0) return null;
  return buildLabeledLineScene('live-fire-coverage', lines, { colors, opacity: 1 });
}

export function LiveFireLayers(): ReactNode {
  const colors = useMapColors();
  const isNightRed = useThemeName() === 'nightRed';
  const unitSystem = useSettingValue(unitSystemSetting);
  const minuteMs = startOfMinute(useNowMs(MINUTE_MS)).getTime();
  const fires = useLiveOverlay(FIRE_OVERLAY).copy;
  const heat = useLiveOverlay(HEAT_OVERLAY).copy;
  const heatSource = useMemo(() => heat && buildHeatSource(heat.items), [heat]);

  const coverageScene = useMemo(
    () => buildCoverageScene([fires, heat], colors),
    [fires, heat, colors],
  );
  const heatScene = useMemo(
    () => heatSource && buildHeatScene(heatSource, minuteMs, isNightRed),
    [heatSource, minuteMs, isNightRed],
  );
  const fireScene = useMemo(
    () => fires && buildFireScene(fires.items, unitSystem, isNightRed),
    [fires, unitSystem, isNightRed],
  );
  const scene = useMemo(
    () =>
      coverageScene &&
      mergeScenes([coverageScene, heatScene, fireScene].filter((part) => part !== null)),
    [coverageScene, heatScene, fireScene],
  );
  useMapScene('zones', scene);
  return null;
}
