import type { Position } from '../model/geometry';
import { RADIANS_PER_DEGREE } from './sphere';

const MAX_LATITUDE_DEG = 85.051129;
const EQUATOR_LENGTH_M = 40_075_016.686;

/** Web Mercator coordinates in [0, 1], with the origin at the northwest corner of the world. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export function projectPosition([lon, lat]: Position): MercatorPoint {
  const clampedLat = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat));
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: MercatorPoint): Position {
  return [(x - 0.5) * 360, Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE];
}

/** The ground distance that one `MercatorPoint` unit covers at latitude `lat`. */
export function getMetersPerMercatorUnit(lat: number): number {
  return EQUATOR_LENGTH_M * Math.cos(lat * RADIANS_PER_DEGREE);
}
