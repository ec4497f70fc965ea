import * as v from 'valibot';
import { geometrySchema, positionSchema } from '../model/geometry';
import { timestampSchema } from '../model/primitives';

export const officialFireSchema = v.object({
  id: v.string(),
  name: v.string(),
  /** Empty when the record has no unique fire identifier. */
  number: v.string(),
  isPrescribed: v.boolean(),
  position: positionSchema,
  acres: v.nullable(v.number()),
  containedPercent: v.nullable(v.number()),
  discoveredAt: v.nullable(timestampSchema),
  perimeter: v.nullable(
    v.object({ geometry: geometrySchema, mappedAt: v.nullable(timestampSchema) }),
  ),
});

export type OfficialFire = v.InferOutput<typeof officialFireSchema>;

export const heatDetectionSchema = v.object({
  position: positionSchema,
  detectedAt: timestampSchema,
});

export type HeatDetection = v.InferOutput<typeof heatDetectionSchema>;

/** The most severe first. */
export const FIRE_WEATHER_EVENTS = ['Red Flag Warning', 'Fire Weather Watch'] as const;

export const weatherAlertSchema = v.object({
  id: v.string(),
  event: v.picklist(FIRE_WEATHER_EVENTS),
  areaName: v.string(),
  senderName: v.string(),
  description: v.string(),
  instruction: v.string(),
  startsAt: timestampSchema,
  /** Null for an alert that holds until further notice. */
  endsAt: v.nullable(timestampSchema),
});

export type WeatherAlert = v.InferOutput<typeof weatherAlertSchema>;

/** The alerts that have not ended at `nowMs`, by severity and then by start time. */
export function listOpenAlerts(alerts: WeatherAlert[], nowMs: number): WeatherAlert[] {
  const getRank = (alert: WeatherAlert): number => FIRE_WEATHER_EVENTS.indexOf(alert.event);
  return alerts
    .filter(({ endsAt }) => endsAt === null || endsAt > nowMs)
    .sort((a, b) => getRank(a) - getRank(b) || a.startsAt - b.startsAt);
}
