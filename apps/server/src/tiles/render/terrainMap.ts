import {
  CONTOURS_PER_INDEX_CONTOUR,
  getContourInterval,
} from '@wildland/core/terrain/contourIntervals';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import { METERS_PER_FOOT } from '@wildland/core/units/quantities';
import sharp from 'sharp';
import { blendPixel, buildColorTable, type Rgb } from './colors';
import type { ElevationGrid } from './elevationGrid';
import { computeStreamCoverage } from './streams';
import { buildSurface, computeIllumination, IMAGE_SIZE_PX, type Surface } from './surface';
import type { TerrainStyle } from './terrainStyle';

const MIN_CONTOUR_ZOOM = 11;
const CONTOUR = { widthPx: 1.25, opacity: 0.55 };
const INDEX_CONTOUR = { widthPx: 2.1, opacity: 0.85 };
// Closer contours fade out, because on a cliff they would merge into a solid band.
const MIN_CONTOUR_SPACING_PX = 6;
const HIGHLIGHT_COLOR: Rgb = [255, 254, 244];

interface TerrainMapInput {
  tile: Tile;
  grid: ElevationGrid;
  drainageGrid: ElevationGrid;
  style: TerrainStyle;
}

function paintTint(pixels: Uint8Array, { elevationsM }: Surface, { tint }: TerrainStyle): void {
  const table = buildColorTable(tint);
  const [minElevationM] = tint[0];
  const lastEntry = table.length / 3 - 1;
  for (let index = 0; index < elevationsM.length; index++) {
    const entry = Math.ceil((elevationsM[index] ?? 0) - minElevationM);
    const offset = 3 * Math.max(0, Math.min(lastEntry, entry));
    pixels[index * 3] = table[offset] ?? 0;
    pixels[index * 3 + 1] = table[offset + 1] ?? 0;
    pixels[index * 3 + 2] = table[offset + 2] ?? 0;
  }
}

function paintShading(pixels: Uint8Array, surface: Surface, style: TerrainStyle): void {
  const illumination = computeIllumination(surface);
  for (let index = 0; index < illumination.length; index++) {
    const light = illumination[index] ?? 0;
    if (light < 0) blendPixel(pixels, index, style.shadowColor, -light * style.shadowOpacity);
    else blendPixel(pixels, index, HIGHLIGHT_COLOR, light * style.highlightOpacity);
  }
}

/** Antialiases each contour from a pixel's distance to it: height difference over gradient. */
function paintContours(pixels: Uint8Array, surface: Surface, color: Rgb): void {
  const { tile, elevationsM, eastGradients, southGradients } = surface;
  // A 256-point tile is drawn at a map zoom one below its own.
  const intervalM = getContourInterval(tile.z - 1, 'us') * METERS_PER_FOOT;
  for (let index = 0; index < elevationsM.length; index++) {
    const level = (elevationsM[index] ?? 0) / intervalM;
    const nearestLevel = Math.floor(level + 0.5);
    const east = eastGradients[index] ?? 0;
    const south = southGradients[index] ?? 0;
    const spacingPx = intervalM / Math.sqrt(east * east + south * south);
    const isIndex = nearestLevel % CONTOURS_PER_INDEX_CONTOUR === 0;
    const { widthPx, opacity } = isIndex ? INDEX_CONTOUR : CONTOUR;
    const coverage = widthPx / 2 + 0.5 - Math.abs(level - nearestLevel) * spacingPx;
    if (coverage > 0 && nearestLevel > 0) {
      const fade = isIndex ? 1 : Math.min(1, spacingPx / MIN_CONTOUR_SPACING_PX) ** 2;
      blendPixel(pixels, index, color, Math.min(1, coverage) * opacity * fade);
    }
  }
}

function paintStreams(pixels: Uint8Array, surface: Surface, input: TerrainMapInput): void {
  const coverage = computeStreamCoverage(input.drainageGrid);
  for (let index = 0; index < coverage.length; index++) {
    const opacity = coverage[index] ?? 0;
    if (opacity > 0 && (surface.elevationsM[index] ?? 0) > 0) {
      blendPixel(pixels, index, input.style.streamColor, opacity);
    }
  }
}

/** Renders a JPEG of elevation tint, hillshade, contours and drainage lines. */
export function renderTerrainMap(input: TerrainMapInput): Promise<Uint8Array> {
  const { tile, grid, style } = input;
  const surface = buildSurface(tile, grid);
  const pixels = new Uint8Array(IMAGE_SIZE_PX ** 2 * 3);
  paintTint(pixels, surface, style);
  paintShading(pixels, surface, style);
  if (style.contourColor && tile.z >= MIN_CONTOUR_ZOOM) {
    paintContours(pixels, surface, style.contourColor);
  }
  paintStreams(pixels, surface, input);
  return sharp(pixels, { raw: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX, channels: 3 } })
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
