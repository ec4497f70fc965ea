import { encodeTerrarium } from '@wildland/core/terrain/terrarium';
import type { ElevationGrid } from '@wildland/server/tiles/render/elevationGrid';
import sharp from 'sharp';

export function encodeTerrariumPng({ size, elevationsM }: ElevationGrid): Promise<Uint8Array> {
  return sharp(encodeTerrarium(elevationsM), { raw: { width: size, height: size, channels: 3 } })
    .png({ compressionLevel: 1, adaptiveFiltering: true })
    .toBuffer();
}
