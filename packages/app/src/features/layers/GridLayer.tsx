import { getMetersPerPoint } from '@wildland/core/geo/camera';
import { buildGrid } from '@wildland/core/overlays/grid';
import type { Grid } from '@wildland/core/overlays/gridLine';
import { useMemo, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { useMapColors } from '../map/MapCaption';
import { useMapScene } from '../map/useMap';
import { coordinateFormatSetting } from '../settings/displaySettings';
import { buildLabeledLineScene } from './labeledLineScene';
import { useMapView } from './useMapView';

const MIN_LINE_SPACING_PT = 90;

/** The grid of the main map's view, in the user's coordinate format. */
export function useGrid(): Grid {
  const { bounds, camera } = useMapView();
  const format = useSettingValue(coordinateFormatSetting);
  return useMemo(
    () => buildGrid(bounds, format, MIN_LINE_SPACING_PT * getMetersPerPoint(camera)),
    [bounds, format, camera],
  );
}

export function GridLayer({ opacity }: { opacity: number }): ReactNode {
  const grid = useGrid();
  const colors = useMapColors();
  const scene = useMemo(() => {
    const lines = grid.lines.map((line) => ({ ...line, widthPt: line.kind === 'zone' ? 2 : 0.75 }));
    return buildLabeledLineScene('grid', lines, { colors, opacity });
  }, [grid, colors, opacity]);
  useMapScene('zones', scene);
  return null;
}
