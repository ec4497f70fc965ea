import { magvar } from 'magvar';
import { normalizeBearingDeg } from '../geo/sphere';
import type { Position } from '../model/geometry';

/** The angle from true north to magnetic north by the World Magnetic Model 2025; east is positive. */
export function getDeclinationDeg([lon, lat]: Position, timeMs: number): number {
  return magvar(lat, lon, 0, new Date(timeMs));
}

export function convertTrueToMagnetic(trueBearingDeg: number, declinationDeg: number): number {
  return normalizeBearingDeg(trueBearingDeg - declinationDeg);
}

export function convertMagneticToTrue(magneticBearingDeg: number, declinationDeg: number): number {
  return normalizeBearingDeg(magneticBearingDeg + declinationDeg);
}

/** Formats as "12.3° E". */
export function formatDeclination(declinationDeg: number): string {
  return `${Math.abs(declinationDeg).toFixed(1)}° ${declinationDeg < 0 ? 'W' : 'E'}`;
}
