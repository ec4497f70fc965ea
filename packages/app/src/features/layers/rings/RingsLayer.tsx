import { buildDistanceRing } from '@wildland/core/overlays/distanceRings';
import { formatRadius, getRadiusM } from '@wildland/core/overlays/ringRadius';
import { useMemo, type ReactNode } from 'react';
import { useMapColors } from '../../map/MapCaption';
import { buildGeoJsonSource, mergeScenes, type MapScene } from '../../map/scene/mapScene';
import { useMapScene } from '../../map/useMap';
import { buildLabeledLineScene } from '../labeledLineScene';
import { useRings } from './useRings';

const CENTER_SOURCE_ID = 'ring-center';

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
    return mergeScenes([buildLabeledLineScene('rings', rings, { colors, opacity }), centerScene]);
  }, [center, radii, colors, opacity]);

  useMapScene('zones', scene);
  return null;
}
