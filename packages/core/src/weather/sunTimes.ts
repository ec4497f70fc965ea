import SunCalc from 'suncalc';
import type { Position } from '../model/geometry';

/** Null on a day when the sun does not rise or does not set. */
export function getSunTimes(
  [lon, lat]: Position,
  timeMs: number,
): { sunriseMs: number; sunsetMs: number } | null {
  const { sunrise, sunset } = SunCalc.getTimes(new Date(timeMs), lat, lon);
  return Number.isNaN(sunrise.getTime())
    ? null
    : { sunriseMs: sunrise.getTime(), sunsetMs: sunset.getTime() };
}
