import type { Geometry, Position } from '@wildland/core/model/geometry';
import { buildDistanceRing } from '@wildland/core/overlays/distanceRings';
import { getLargestSeparationFt, type Separation } from '@wildland/core/safety/separation';
import { formatNumber, METERS_PER_FOOT } from '@wildland/core/units/quantities';
import type { Colors } from '../../../ui/themes';
import { buildLabeledLineScene } from '../../layers/labeledLineScene';
import { buildGeoJsonSource, mergeScenes, type MapScene } from '../../map/scene/mapScene';

const DISK_SOURCE_ID = 'separation-disks';

function buildRing(center: Position, radiusFt: number): Position[] {
  return buildDistanceRing(center, radiusFt * METERS_PER_FOOT);
}

function buildDisk(center: Position, radiusFt: number): Geometry {
  return { type: 'Polygon', coordinates: [buildRing(center, radiusFt)] };
}

export function buildLargestDisk(center: Position, separation: Separation): Geometry {
  return buildDisk(center, getLargestSeparationFt(separation));
}

export function buildSeparationScene(
  center: Position,
  separation: Separation,
  colors: Colors,
): MapScene {
  const radiiFt = [...new Set([separation.guideFt, getLargestSeparationFt(separation)])];
  const disks = radiiFt.map((radiusFt) => ({ geometry: buildDisk(center, radiusFt) }));
  const rings = radiiFt.map((radiusFt) => ({
    path: buildRing(center, radiusFt),
    label: `${formatNumber(radiusFt)} ft`,
    widthPt: 2.5,
  }));
  const diskScene: MapScene = {
    sources: { [DISK_SOURCE_ID]: buildGeoJsonSource(disks) },
    layers: [
      {
        id: DISK_SOURCE_ID,
        type: 'fill',
        source: DISK_SOURCE_ID,
        paint: { 'fill-color': colors.accent, 'fill-opacity': 0.22 },
      },
    ],
  };
  return mergeScenes([
    diskScene,
    buildLabeledLineScene('separation-rings', rings, { colors, opacity: 1 }),
  ]);
}
