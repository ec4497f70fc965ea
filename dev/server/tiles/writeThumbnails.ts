import { fileURLToPath } from 'node:url';
import { BASE_MAP_IDS } from '@wildland/core/tiles/baseMaps';
import { getSourceWindow } from '@wildland/server/tiles/render/elevationGrid';
import { getDrainageWindow } from '@wildland/server/tiles/render/streams';
import { renderTerrainMap } from '@wildland/server/tiles/render/terrainMap';
import sharp from 'sharp';
import { PROVIDER_STYLES } from './providerStyles';
import { generateElevationGrid } from './syntheticElevation';

// Redraws the committed base map thumbnails: one patch of synthetic terrain in each map's colors.

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../packages/app/assets/base-maps', import.meta.url).href,
);
const TILE = { z: 14, x: 2752, y: 6334 };
const CROP = { left: 160, top: 0, width: 352, height: 240 };
const ROAD_PATH = 'M-5 232C60 236 90 190 150 214S270 246 357 200';
const TRAIL_PATH = 'M96 208C70 170 60 130 110 104S190 70 210 -5';
const ROADS_SVG = `<svg width="${CROP.width}" height="${CROP.height}" fill="none">
  <path d="${TRAIL_PATH}" stroke="#5A4632" stroke-width="2.5" stroke-dasharray="8 6"/>
  <path d="${ROAD_PATH}" stroke="#6E6A60" stroke-width="8"/>
  <path d="${ROAD_PATH}" stroke="#FFFFFF" stroke-width="5"/>
</svg>`;

const grid = generateElevationGrid(getSourceWindow(TILE));
const drainageGrid = generateElevationGrid(getDrainageWindow(TILE));

for (const baseMapId of BASE_MAP_IDS) {
  const style = PROVIDER_STYLES[baseMapId];
  const hasRoads = baseMapId !== 'terrain' && baseMapId !== 'usgs-imagery';
  await sharp(await renderTerrainMap({ tile: TILE, grid, drainageGrid, style }))
    .extract(CROP)
    .composite(hasRoads ? [{ input: Buffer.from(ROADS_SVG) }] : [])
    .toFile(`${OUTPUT_DIRECTORY}/${baseMapId}.jpg`);
}
