import { getDestination } from '@wildland/core/geo/sphere';
import { buildDistanceRing } from '@wildland/core/overlays/distanceRings';
import { formatRadius, getRadiusM } from '@wildland/core/overlays/ringRadius';
import { useMemo, type ReactNode } from 'react';
import { useMapColors } from '../../map/MapCaption';
import {
  buildGeoJsonSource,
  mergeScenes,
  type MapScene,
  type SceneFeature,
} from '../../map/scene/mapScene';
import { useMapScene } from '../../map/useMap';
import { buildLabeledLineScene, buildLabelLayer } from '../labeledLineScene';
import { useRings } from './useRings';

const CENTER_SOURCE_ID = 'ring-center';
const NORTH_POINTS_SOURCE_ID = 'ring-north-points';

export function RingsLayer({ opacity }: { opacity: number }): ReactNode {
  const { center, radii } = useRings();
  const colors = useMapColors();

  const scene = useMemo(() => {
    const { position } = center;
    if (!position) return null;
    const rings = radii.map((radius) => ({
      path: buildDistanceRing(position, getRadiusM(radius)),
      label: formatRadius(radius),
      widthPt: 1.25,
    }));
    const centerScene: MapScene = {
      sources: {
        [CENTER_SOURCE_ID]: buildGeoJsonSource([
          { geometry: { type: 'Point', coordinates: position } },
        ]),
      },
      layers: [
        {
          id: CENTER_SOURCE_ID,
          type: 'circle',
          source: CENTER_SOURCE_ID,
          paint: {
            'circle-radius': 3,
            'circle-color': colors.textMuted,
            'circle-stroke-color': colors.surface,
            'circle-stroke-width': 1.5,
          },
        },
      ],
    };
    // A label along the line does not fit on a small ring, so each also has one at its north point.
    const northPoints = radii.map((radius): SceneFeature => ({
      geometry: { type: 'Point', coordinates: getDestination(position, 0, getRadiusM(radius)) },
      properties: { label: formatRadius(radius) },
    }));
    const labelScene: MapScene = {
      sources: { [NORTH_POINTS_SOURCE_ID]: buildGeoJsonSource(northPoints) },
      layers: [buildLabelLayer(NORTH_POINTS_SOURCE_ID, { colors, opacity })],
    };
    return mergeScenes([
      buildLabeledLineScene('rings', rings, { colors, opacity }),
      labelScene,
      centerScene,
    ]);
  }, [center, radii, colors, opacity]);

  useMapScene('zones', scene);
  return null;
}
