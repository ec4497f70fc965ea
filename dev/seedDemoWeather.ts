import { observationCollection } from '@wildland/app/src/features/tools/weather/useObservations';
import { getRuntime } from '@wildland/app/src/runtime/runtime';
import type { Services } from '@wildland/app/src/services/Services';
import { HOUR_MS } from '@wildland/core/time/durations';
import { createObservation } from '@wildland/core/weather/observation';
import { buildDefaultWeatherInput } from '@wildland/core/weather/weatherInput';
import { DEMO_USERS } from './demoIncident';

const SITE = { elevationFt: 6900, aspect: 'S', slopePercent: 35 } as const;

/** One an hour, oldest first, as the air warms and dries and the wind rises. */
const READINGS = [
  { dryBulbF: 68, wetBulbF: 52, windMph: 3, windDirection: 'S' },
  { dryBulbF: 73, wetBulbF: 54, windMph: 4, windDirection: 'S' },
  { dryBulbF: 78, wetBulbF: 55, windMph: 6, windDirection: 'SW' },
  { dryBulbF: 82, wetBulbF: 56, windMph: 8, windDirection: 'SW' },
  { dryBulbF: 85, wetBulbF: 56, windMph: 11, windDirection: 'SW' },
];

/** Fills the weather log, which is stored on the device and so is not in the server's seed. */
export async function seedDemoWeather(services: Services): Promise<void> {
  const { clock, documents } = await getRuntime(services);
  const position = DEMO_USERS.division.startPosition;
  await documents.writeBatch((batch) => {
    for (const [index, readings] of READINGS.entries()) {
      const timeMs = clock.getTimeMs() - (READINGS.length - index) * HOUR_MS;
      const input = { ...buildDefaultWeatherInput(timeMs, position, null), ...SITE, ...readings };
      const observation = createObservation(input, { id: `demo-${index}`, timeMs, position });
      if (observation) batch.putDocument(observationCollection, observation);
    }
  });
}
