import { TERRARIUM_OFFSET_M } from '@wildland/core/terrain/terrarium';
import type { ElevationGrid } from '@wildland/server/tiles/render/elevationGrid';
import sharp from 'sharp';

export function encodeTerrariumPng({
  size,
  elevationsM,
}: Pick<ElevationGrid, 'size' | 'elevationsM'>): Promise<Uint8Array> {
  const pixels = Buffer.alloc(elevationsM.length * 3);
  elevationsM.forEach((elevationM, index) => {
    pixels.writeUIntBE(Math.round((elevationM + TERRARIUM_OFFSET_M) * 256), index * 3, 3);
  });
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } })
    .png({ compressionLevel: 1, adaptiveFiltering: true })
    .toBuffer();
}
