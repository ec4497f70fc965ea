import { SLOPE_CLASSES } from '@wildland/core/terrain/slopeClasses';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import sharp from 'sharp';
import { parseOpaqueColor } from './colors';
import type { ElevationGrid } from './elevationGrid';
import { buildSurface, computeIllumination, getPixelSizeM, IMAGE_SIZE_PX } from './surface';

/** Few enough opacity levels to compress well, and too many for the eye to tell apart. */
const SHADOW_LEVEL_COUNT = 50;
const SHADOW_LEVEL_OPACITY = 4;
const IMAGE_SIZE = { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX };

/** Renders a PNG of black shadows that is transparent on level and lit ground. */
export function renderHillshade(tile: Tile, grid: ElevationGrid): Promise<Uint8Array> {
  const illumination = computeIllumination(buildSurface(tile, grid));
  const pixels = new Uint8Array(illumination.length * 2);
  for (let index = 0; index < illumination.length; index++) {
    const shadow = Math.max(0, -(illumination[index] ?? 0));
    pixels[index * 2 + 1] = Math.round(shadow * SHADOW_LEVEL_COUNT) * SHADOW_LEVEL_OPACITY;
  }
  return sharp(pixels, { raw: { ...IMAGE_SIZE, channels: 2 } })
    .toColorspace('b-w')
    .png({ adaptiveFiltering: true, compressionLevel: 4 })
    .toBuffer();
}

/** Renders a PNG in the colors of `SLOPE_CLASSES` that is transparent on gentler ground. */
export function renderSlope(tile: Tile, grid: ElevationGrid): Promise<Uint8Array> {
  const { eastGradients, southGradients } = buildSurface(tile, grid);
  const classes = SLOPE_CLASSES.map(({ abovePercent, color }) => ({
    abovePercent,
    rgba: parseOpaqueColor(color),
  }));
  const pixels = Buffer.alloc(IMAGE_SIZE_PX ** 2 * 4);
  for (let row = 0, index = 0; row < IMAGE_SIZE_PX; row++) {
    const pixelSizeM = getPixelSizeM(tile, row);
    for (let column = 0; column < IMAGE_SIZE_PX; column++, index++) {
      const riseM = Math.sqrt((eastGradients[index] ?? 0) ** 2 + (southGradients[index] ?? 0) ** 2);
      const slopePercent = Math.round((100 * riseM) / pixelSizeM);
      const slopeClass = classes.findLast(({ abovePercent }) => slopePercent > abovePercent);
      if (slopeClass) pixels.writeUInt32BE(slopeClass.rgba, index * 4);
    }
  }
  return sharp(pixels, { raw: { ...IMAGE_SIZE, channels: 4 } })
    .png()
    .toBuffer();
}
