import type { Position } from '../model/geometry';

export const EARTH_RADIUS_M = 6_371_008;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const fromLat = from[1] * RADIANS_PER_DEGREE;
  const toLat = to[1] * RADIANS_PER_DEGREE;
  const deltaLon = (to[0] - from[0]) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((toLat - fromLat) / 2) ** 2 +
    Math.cos(fromLat) * Math.cos(toLat) * Math.sin(deltaLon / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial great-circle bearing, clockwise from true north, in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  const fromLat = from[1] * RADIANS_PER_DEGREE;
  const toLat = to[1] * RADIANS_PER_DEGREE;
  const deltaLon = (to[0] - from[0]) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The position `distanceM` from `origin` along the great circle with initial `bearingDeg`. */
export function getDestination(origin: Position, bearingDeg: number, distanceM: number): Position {
  const lat = origin[1] * RADIANS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const arc = distanceM / EARTH_RADIUS_M;
  const sinDestinationLat =
    Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const deltaLon = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinDestinationLat,
  );
  return [
    normalizeSignedDeg(origin[0] + deltaLon / RADIANS_PER_DEGREE),
    Math.asin(sinDestinationLat) / RADIANS_PER_DEGREE,
  ];
}

/** Wraps an angle into [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps a longitude, or a difference of two angles, into [-180, 180). */
export function normalizeSignedDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}
