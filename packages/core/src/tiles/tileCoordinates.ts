import { getMetersPerMercatorUnit, unprojectPoint, type MercatorPoint } from '../geo/mercator';

/** A Web Mercator tile. `y` counts from the north. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function formatTilePath({ z, x, y }: Tile): string {
  return `${z}/${x}/${y}`;
}

export function fillTileTemplate(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}

export function isValidTile({ z, x, y }: Tile): boolean {
  return (
    [z, x, y].every((value) => Number.isInteger(value) && value >= 0) && Math.max(x, y) < 2 ** z
  );
}

/** The tile that contains `point`, or the nearest one if `point` is off the map. */
export function getTileAt(point: MercatorPoint, z: number): Tile {
  const tileCount = 2 ** z;
  const getIndex = (coordinate: number): number =>
    Math.max(0, Math.min(tileCount - 1, Math.floor(coordinate * tileCount)));
  return { z, x: getIndex(point.x), y: getIndex(point.y) };
}

/** The ground width of a tile at zoom `z`, along the fractional tile row `y`. */
export function getTileWidthM(z: number, y: number): number {
  const [, lat] = unprojectPoint({ x: 0, y: y / 2 ** z });
  return getMetersPerMercatorUnit(lat) / 2 ** z;
}
