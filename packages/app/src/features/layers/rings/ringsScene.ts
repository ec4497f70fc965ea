import { getDestination } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';
import { buildDistanceRing } from '@wildland/core/overlays/distanceRings';
import { formatRadius, getRadiusM, type RingRadius } from '@wildland/core/overlays/ringRadius';
import { buildGeoJsonSource, mergeScenes, type MapScene } from '../../map/scene/mapScene';
import { buildLabeledLineScene, buildLabelLayer, type LineStyle } from '../labeledLineScene';

const CENTER_SOURCE_ID = 'ring-center';
const NORTH_POINTS_SOURCE_ID = 'ring-north-points';
/** The padding drops a label that would repeat the one at the north point, right beside it. */
const LINE_LABEL_LAYOUT = { 'symbol-spacing': 450, 'text-padding': 48 };

function buildCenterScene(center: Position, { colors }: LineStyle): MapScene {
  const source = buildGeoJsonSource([{ geometry: { type: 'Point', coordinates: center } }]);
  return {
    sources: { [CENTER_SOURCE_ID]: source },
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
}

/** A label along the line does not fit on a small ring, so each also has one at its north point. */
function buildNorthLabelScene(center: Position, radii: RingRadius[], style: LineStyle): MapScene {
  const source = buildGeoJsonSource(
    radii.map((radius) => ({
      geometry: { type: 'Point', coordinates: getDestination(center, 0, getRadiusM(radius)) },
      properties: { label: formatRadius(radius) },
    })),
  );
  return {
    sources: { [NORTH_POINTS_SOURCE_ID]: source },
    layers: [buildLabelLayer(NORTH_POINTS_SOURCE_ID, style)],
  };
}

export function buildRingsScene(center: Position, radii: RingRadius[], style: LineStyle): MapScene {
  const rings = radii.map((radius) => ({
    path: buildDistanceRing(center, getRadiusM(radius)),
    label: formatRadius(radius),
    widthPt: 1.75,
  }));
  return mergeScenes([
    buildLabeledLineScene('rings', rings, style, LINE_LABEL_LAYOUT),
    buildNorthLabelScene(center, radii, style),
    buildCenterScene(center, style),
  ]);
}
