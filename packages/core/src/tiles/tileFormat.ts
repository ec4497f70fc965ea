const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
/** The protobuf tag of `layers`, the only field of a vector tile. */
const VECTOR_TILE_SIGNATURE = [0x1a];

export type TileContentType = 'image/png' | 'image/jpeg' | 'application/x-protobuf';

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/**
 * Identifies a tile by its first bytes. Returns null for anything else, such as the error pages
 * that map servers and captive portals send with status 200.
 */
export function detectTileContentType(
  bytes: Uint8Array,
  type: 'raster' | 'vector',
): TileContentType | null {
  if (type === 'vector') {
    const isVectorTile = bytes.length === 0 || hasSignature(bytes, VECTOR_TILE_SIGNATURE);
    return isVectorTile ? 'application/x-protobuf' : null;
  }
  if (hasSignature(bytes, PNG_SIGNATURE)) return 'image/png';
  return hasSignature(bytes, JPEG_SIGNATURE) ? 'image/jpeg' : null;
}
