import { APP_NAME } from '@wildland/core/api/appLinks';
import { FIRE_WEATHER_EVENTS, type WeatherAlert } from '@wildland/core/liveFire/liveFireItems';
import type { Position } from '@wildland/core/model/geometry';
import { timestampSchema } from '@wildland/core/model/primitives';
import * as v from 'valibot';
import type { Config } from '../../config';
import { fetchText } from './fetchText';

const timeSchema = v.pipe(v.string(), v.transform(Date.parse), timestampSchema);

// NWS wraps and indents its text at a fixed width. Blank lines separate paragraphs.
const proseSchema = v.pipe(
  v.nullish(v.string(), ''),
  v.transform((text) => text.replace(/(?<!\n)\n(?![\n*]) */g, ' ')),
);

const responseSchema = v.object({ features: v.array(v.object({ properties: v.unknown() })) });

const fireAlertSchema = v.object({
  event: v.picklist(FIRE_WEATHER_EVENTS),
  status: v.literal('Actual'),
  messageType: v.picklist(['Alert', 'Update']),
});

const alertDetailsSchema = v.object({
  id: v.string(),
  event: fireAlertSchema.entries.event,
  areaDesc: proseSchema,
  senderName: proseSchema,
  description: proseSchema,
  instruction: proseSchema,
  effective: timeSchema,
  onset: v.nullish(timeSchema),
  /** The end of the hazard. `expires` is only the end of the message. */
  ends: v.nullish(timeSchema),
});

function parseAlert(properties: unknown): WeatherAlert {
  const { areaDesc, effective, onset, ends, ...alert } = v.parse(alertDetailsSchema, properties);
  return { ...alert, areaName: areaDesc, startsAt: onset ?? effective, endsAt: ends ?? null };
}

export async function fetchWeatherAlerts(
  config: Config,
  [lon, lat]: Position,
): Promise<WeatherAlert[]> {
  const text = await fetchText(`${config.NWS_ALERTS_URL}?point=${lat},${lon}`, {
    accept: 'application/geo+json',
    'user-agent': `${APP_NAME} (${config.DESKTOP_APP_URL})`,
  });
  return v
    .parse(responseSchema, JSON.parse(text))
    .features.filter(({ properties }) => v.is(fireAlertSchema, properties))
    .map(({ properties }) => parseAlert(properties));
}
