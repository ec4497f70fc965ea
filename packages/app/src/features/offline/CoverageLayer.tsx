import { buildBoundsPolygon, subtractBounds, WORLD_BOUNDS } from '@wildland/core/geo/rectangles';
import type { Bounds } from '@wildland/core/model/geometry';
import { traceCoverageEdges } from '@wildland/core/offline/coverage';
import { useMemo, type ReactNode } from 'react';
import type { Colors } from '../../ui/themes';
import { buildLabeledLineScene } from '../layers/labeledLineScene';
import { useMapColors } from '../map/MapCaption';
import { buildGeoJsonSource, mergeScenes, type MapScene } from '../map/scene/mapScene';
import { useMapScene } from '../map/useMap';
import { useRegions } from './useRegions';

const MASK_SOURCE_ID = 'coverage-mask';

function buildCoverageScene(regionBounds: Bounds[], colors: Colors): MapScene {
  const uncoveredParts = subtractBounds(WORLD_BOUNDS, regionBounds);
  const edges = traceCoverageEdges(regionBounds).map((path) => ({
    path,
    label: 'Offline map ends',
    widthPt: 1.5,
  }));
  return mergeScenes([
    {
      sources: {
        [MASK_SOURCE_ID]: buildGeoJsonSource(
          uncoveredParts.map((part) => ({ geometry: buildBoundsPolygon(part) })),
        ),
      },
      layers: [
        {
          id: MASK_SOURCE_ID,
          type: 'fill',
          source: MASK_SOURCE_ID,
          paint: { 'fill-color': '#000000', 'fill-opacity': 0.2, 'fill-antialias': false },
        },
      ],
    },
    buildLabeledLineScene('coverage-edges', edges, { colors, opacity: 1 }),
  ]);
}

/** Dims the map beyond the regions that are ready. */
export function CoverageLayer(): ReactNode {
  const regions = useRegions();
  const colors = useMapColors();
  const scene = useMemo(() => {
    const regionBounds = regions
      .filter(({ state }) => state === 'ready')
      .map(({ bounds }) => bounds);
    return regionBounds.length > 0 ? buildCoverageScene(regionBounds, colors) : null;
  }, [regions, colors]);
  useMapScene('zones', scene);
  return null;
}
