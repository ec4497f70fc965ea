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

function buildTintedStyle(low: TerrainStyle['shadowColor'], high: typeof low): TerrainStyle {
  return {
    ...TERRAIN_STYLE,
    tint: [
      [1800, low],
      [2500, high],
    ],
  };
}

/** How the synthetic terrain is drawn in place of each provider's map. */
export const PROVIDER_STYLES = {
  'national-map': TERRAIN_STYLE,
  'usgs-imagery': IMAGERY_STYLE,
  'usgs-imagery-topo': {
    ...IMAGERY_STYLE,
    contourColor: [240, 204, 150],
    streamColor: [110, 190, 240],
  },
  'canada-toporama': { ...buildTintedStyle([206, 232, 190], [250, 250, 244]), shadowOpacity: 0.2 },
} satisfies Record<string, TerrainStyle>;
