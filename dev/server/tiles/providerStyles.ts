import type { BaseMapId } from '@wildland/core/tiles/baseMaps';
import type { Rgb } from '@wildland/server/tiles/render/colors';
import { TERRAIN_STYLE, type TerrainStyle } from '@wildland/server/tiles/render/terrainStyle';

const IMAGERY_STYLE: TerrainStyle = {
  tint: [
    [1400, [58, 84, 52]],
    [2050, [82, 104, 64]],
    [2350, [142, 138, 102]],
    [2800, [188, 182, 168]],
  ],
  shadowColor: [10, 20, 24],
  shadowOpacity: 0.85,
  highlightOpacity: 0.35,
  contourColor: null,
  streamColor: [44, 72, 56],
};

function buildTintedStyle(low: Rgb, high: Rgb, shadowOpacity: number): TerrainStyle {
  return {
    ...TERRAIN_STYLE,
    shadowOpacity,
    tint: [
      [1800, low],
      [2500, high],
    ],
  };
}

/** How the synthetic terrain is drawn in place of each provider's map. */
export const PROVIDER_STYLES: Record<BaseMapId, TerrainStyle> = {
  'national-map': TERRAIN_STYLE,
  terrain: TERRAIN_STYLE,
  'usgs-imagery': IMAGERY_STYLE,
  'usgs-imagery-topo': {
    ...IMAGERY_STYLE,
    contourColor: [240, 204, 150],
    streamColor: [110, 190, 240],
  },
  'forest-service': buildTintedStyle([223, 235, 207], [223, 235, 207], 0.1),
  'canada-toporama': buildTintedStyle([206, 232, 190], [250, 250, 244], 0.2),
  'usgs-topo': {
    ...buildTintedStyle([226, 238, 168], [255, 244, 200], 0.25),
    contourColor: [166, 84, 30],
  },
  'mapbox-outdoors': buildTintedStyle([176, 218, 150], [216, 234, 184], 0.4),
  'mapbox-streets': {
    ...buildTintedStyle([222, 234, 212], [238, 234, 228], 0.12),
    contourColor: null,
  },
  'mapbox-satellite': { ...IMAGERY_STYLE, shadowOpacity: 0.65, highlightOpacity: 0.5 },
  'thunderforest-outdoors': buildTintedStyle([196, 222, 170], [240, 240, 226], 0.55),
  'maptiler-topo': buildTintedStyle([200, 212, 172], [230, 224, 200], 0.45),
};
