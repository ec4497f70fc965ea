import { normalizeSignedDeg } from '../geo/sphere';
import { convertMagneticToTrue } from './declination';

export interface CompassReading {
  magneticHeadingDeg: number;
  needsCalibration: boolean;
}

export interface Heading {
  trueHeadingDeg: number;
  source: 'compass' | 'course';
}

/** Prefers a calibrated compass, then the GPS course, then an uncalibrated compass. */
export function selectHeading(
  compass: CompassReading | null,
  courseDeg: number | null,
  declinationDeg: number,
): Heading | null {
  if (compass && (!compass.needsCalibration || courseDeg === null)) {
    const trueHeadingDeg = convertMagneticToTrue(compass.magneticHeadingDeg, declinationDeg);
    return { trueHeadingDeg, source: 'compass' };
  }
  return courseDeg === null ? null : { trueHeadingDeg: courseDeg, source: 'course' };
}

/** The equivalent of `angleDeg` nearest to `previousDeg`, so that an animation turns the short way. */
export function unwrapAngleDeg(previousDeg: number, angleDeg: number): number {
  return previousDeg + normalizeSignedDeg(angleDeg - previousDeg);
}
