import { PUBLIC_LAND_CLASSES } from '@wildland/core/overlays/landOwnership';
import type { Tile } from '@wildland/core/tiles/tileCoordinates';
import { parseOpaqueColor } from '@wildland/server/tiles/render/colors';
import { encodeLandTile, LAND_TILE_SIZE_PX } from '@wildland/server/tiles/render/landOverlays';
import { hashToUnitInterval } from './periodicField';

/** A tile of this zoom is about a quarter section. */
const PARCEL_ZOOM = 15;
const PARCELS_PER_DISTRICT_SIDE = 5;
const PRIVATE_PARCEL_FRACTION = 0.2;
const AGENCY_COLORS = PUBLIC_LAND_CLASSES.slice(0, 3).map(({ color }) => parseOpaqueColor(color));
const TRANSPARENT = 0;
const WHITE = parseOpaqueColor('#FFFFFF');

/** Null for a private parcel. */
function getAgencyColor(column: number, row: number): number | null {
  if (hashToUnitInterval(column, row) < PRIVATE_PARCEL_FRACTION) return null;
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
  const parcelsPerPixel = 2 ** (PARCEL_ZOOM - tile.z) / LAND_TILE_SIZE_PX;
  const pixels = Buffer.alloc(LAND_TILE_SIZE_PX ** 2 * 4);
  for (let y = 0; y < LAND_TILE_SIZE_PX; y++) {
    const row = Math.floor((tile.y * LAND_TILE_SIZE_PX + y) * parcelsPerPixel);
    for (let x = 0; x < LAND_TILE_SIZE_PX; x++) {
      const column = Math.floor((tile.x * LAND_TILE_SIZE_PX + x) * parcelsPerPixel);
      const color = getAgencyColor(column, row) ?? privateColor;
      pixels.writeUInt32BE(color, (y * LAND_TILE_SIZE_PX + x) * 4);
    }
  }
  return encodeLandTile(pixels);
}
