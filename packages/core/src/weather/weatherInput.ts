import * as v from 'valibot';
import type { Position } from '../model/geometry';
import type { PointTerrain } from '../terrain/pointTerrain';
import { METERS_PER_FOOT } from '../units/quantities';
import { RELATIVE_ELEVATIONS } from './fuelMoistureTables';
import { isInAlaska } from './humidity';
import type { Aspect } from './tableLookups';

export const ASPECTS = ['N', 'E', 'S', 'W'] as const;
const SHADINGS = ['unshaded', 'shaded'] as const;

/** Null is a value that is not known. */
export const weatherInputSchema = v.object({
  dryBulbF: v.nullable(v.number()),
  wetBulbF: v.nullable(v.number()),
  windMph: v.nullable(v.number()),
  /** The compass point that the wind blows from. */
  windDirection: v.nullable(v.string()),
  elevationFt: v.nullable(v.number()),
  isAlaska: v.boolean(),
  aspect: v.nullable(v.picklist(ASPECTS)),
  slopePercent: v.nullable(v.number()),
  shading: v.picklist(SHADINGS),
  relativeElevation: v.picklist(RELATIVE_ELEVATIONS),
  month: v.number(),
  hour: v.number(),
});

export type WeatherInput = v.InferOutput<typeof weatherInputSchema>;

/** The tables have no row for flat ground, which is in full sun like a south slope. */
function getTableAspect(aspectDeg: number | null): Aspect {
  return aspectDeg === null ? 'S' : (ASPECTS[Math.round(aspectDeg / 90)] ?? 'N');
}

/** The input that the device knows before any reading is entered. */
export function buildDefaultWeatherInput(
  timeMs: number,
  position: Position | null,
  terrain: PointTerrain | null,
): WeatherInput {
  const date = new Date(timeMs);
  return {
    dryBulbF: null,
    wetBulbF: null,
    windMph: null,
    windDirection: null,
    elevationFt: terrain && Math.round(terrain.elevationM / METERS_PER_FOOT),
    isAlaska: position !== null && isInAlaska(position),
    aspect: terrain && getTableAspect(terrain.aspectDeg),
    slopePercent: terrain && Math.round(terrain.slopePercent),
    shading: 'unshaded',
    relativeElevation: 'L',
    month: date.getMonth() + 1,
    hour: date.getHours(),
  };
}
