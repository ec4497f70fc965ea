import { PUBLIC_LAND_CLASSES } from '@wildland/core/overlays/landOwnership';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import { parseOpaqueColor } from '@wildland/server/tiles/render/colors';
import sharp from 'sharp';
import { hashToUnitInterval } from './periodicField';

const TILE_SIZE_PX = 256;
/** A tile of this zoom is about a quarter section. */
const PARCEL_ZOOM = 15;
const PARCELS_PER_DISTRICT_SIDE = 5;
const PRIVATE_PARCEL_SHARE = 0.2;
const AGENCY_COLORS = PUBLIC_LAND_CLASSES.slice(0, 3).map(({ color }) => parseOpaqueColor(color));
const TRANSPARENT = 0;
const WHITE = parseOpaqueColor('#FFFFFF');

/** Null for a private parcel. */
function getAgencyColor(column: number, row: number): number | null {
  if (hashToUnitInterval(column, row) < PRIVATE_PARCEL_SHARE) return null;
  const districtHash = hashToUnitInterval(
    Math.floor(column / PARCELS_PER_DISTRICT_SIDE),
    Math.floor(row / PARCELS_PER_DISTRICT_SIDE),
  );
  return AGENCY_COLORS[Math.floor(districtHash * AGENCY_COLORS.length)] ?? null;
}

/** Districts of public land with private inholdings, which only `all-land` draws, in white. */
export function renderFakeLandTile(
  providerId: 'public-land' | 'all-land',
  tile: Tile,
): Promise<Uint8Array> {
  const privateColor = providerId === 'all-land' ? WHITE : TRANSPARENT;
  const parcelsPerPixel = 2 ** (PARCEL_ZOOM - tile.z) / TILE_SIZE_PX;
  const pixels = Buffer.alloc(TILE_SIZE_PX ** 2 * 4);
  for (let y = 0; y < TILE_SIZE_PX; y++) {
    const row = Math.floor((tile.y * TILE_SIZE_PX + y) * parcelsPerPixel);
    for (let x = 0; x < TILE_SIZE_PX; x++) {
      const column = Math.floor((tile.x * TILE_SIZE_PX + x) * parcelsPerPixel);
      pixels.writeUInt32BE(getAgencyColor(column, row) ?? privateColor, (y * TILE_SIZE_PX + x) * 4);
    }
  }
  const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4 } as const;
  return sharp(pixels, { raw }).png().toBuffer();
}
