import { PRIVATE_LAND_CLASS } from '@wildland/core/overlays/landOwnership';
import sharp from 'sharp';
import { parseOpaqueColor } from './colors';

export const LAND_TILE_SIZE_PX = 256;

export function encodeLandTile(pixels: Buffer): Promise<Uint8Array> {
  const raw = { width: LAND_TILE_SIZE_PX, height: LAND_TILE_SIZE_PX, channels: 4 } as const;
  return sharp(pixels, { raw }).png().toBuffer();
}

function decodeLandTile(png: Uint8Array): Promise<Buffer> {
  return sharp(png).resize(LAND_TILE_SIZE_PX, LAND_TILE_SIZE_PX).ensureAlpha().raw().toBuffer();
}

export function renderTransparentTile(): Promise<Uint8Array> {
  return encodeLandTile(Buffer.alloc(LAND_TILE_SIZE_PX ** 2 * 4));
}

/** The provider has no map of private land alone, so this colors what only `allLand` draws. */
export async function renderPrivateLand(
  allLand: Uint8Array,
  publicLand: Uint8Array,
): Promise<Uint8Array> {
  const [allPixels, publicPixels] = await Promise.all([
    decodeLandTile(allLand),
    decodeLandTile(publicLand),
  ]);
  const rgba = parseOpaqueColor(PRIVATE_LAND_CLASS.color);
  const pixels = Buffer.alloc(allPixels.length);
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const isPrivate = allPixels[offset + 3] !== 0 && publicPixels[offset + 3] === 0;
    if (isPrivate) pixels.writeUInt32BE(rgba, offset);
  }
  return encodeLandTile(pixels);
}
