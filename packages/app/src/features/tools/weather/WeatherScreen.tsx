import { MINUTE_MS } from '@wildland/core/time/durations';
import { computeWeather } from '@wildland/core/weather/computeWeather';
import { createObservation } from '@wildland/core/weather/observation';
import { findPreviousObservation } from '@wildland/core/weather/trend';
import {
  buildDefaultWeatherInput,
  weatherInputSchema,
  type WeatherInput,
} from '@wildland/core/weather/weatherInput';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useNowMs } from '../../../runtime/useNowMs';
import { useRuntime } from '../../../runtime/useRuntime';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { useExclusiveSave } from '../../editor/useExclusiveSave';
import { LocationNotice } from '../../location/LocationNotice';
import { useGpsWhileFocused } from '../../location/useGpsWhileFocused';
import { useOwnFix } from '../../location/useOwnFix';
import { NoElevationNotice } from '../../terrain/NoElevationNotice';
import { usePointTerrain } from '../../terrain/useTerrain';
import { GuideButton } from '../GuideButton';
import { openWeatherLog, TOOLS } from '../tools';
import { defineDraftSetting, useToolDraft } from '../useToolDraft';
import { ReadingRows } from './ReadingRows';
import { SiteSection } from './SiteSection';
import { SunCard } from './SunCard';
import { observationCollection, useObservations } from './useObservations';
import { WeatherProblemNotice, WeatherResults } from './WeatherResults';

/** Long enough that losing the GPS under canopy does not blank the results. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

const weatherDraftSetting = defineDraftSetting<WeatherInput>(
  'weatherDraft',
  v.partial(weatherInputSchema),
);

export function WeatherScreen(): ReactNode {
  const { clock, documents, generateId } = useRuntime();
  const runExclusiveSave = useExclusiveSave();
  const nowMs = useNowMs(MINUTE_MS);
  useGpsWhileFocused();
  const fix = useOwnFix();
  const position = fix && nowMs - fix.timeMs <= MAX_FIX_AGE_MS ? fix.position : null;
  const terrain = usePointTerrain(position);
  const observations = useObservations() ?? [];
  const { values, updateValues, replaceValues } = useToolDraft(weatherDraftSetting);

  const input = { ...buildDefaultWeatherInput(nowMs, position, terrain ?? null), ...values };
  const output = computeWeather(input);

  /** Keeps the input that neither the position nor the clock supplies. */
  function clearOverrides(): void {
    const { dryBulbF, wetBulbF, windMph, windDirection, shading, relativeElevation } = input;
    replaceValues({ dryBulbF, wetBulbF, windMph, windDirection, shading, relativeElevation });
  }

  async function saveObservation(): Promise<void> {
    const metadata = { id: generateId(), timeMs: clock.getTimeMs(), position };
    const observation = createObservation(input, metadata);
    if (!observation) return;
    await documents.writeBatch((batch) => batch.putDocument(observationCollection, observation));
    replaceValues({});
    openWeatherLog();
  }

  return (
    <Screen
      title={TOOLS.weather.title}
      headerActions={
        <>
          <GuideButton tool={TOOLS.weather} />
          <IconButton
            label="Weather log"
            icon={ChartLine}
            variant="plain"
            onPress={openWeatherLog}
          />
        </>
      }
      footer={
        <Button
          label="Save observation"
          disabled={output.humidityPercent === undefined}
          onPress={() => runExclusiveSave(saveObservation)}
        />
      }
    >
      <WeatherResults
        output={output}
        previous={findPreviousObservation(observations, nowMs)}
        nowMs={nowMs}
      />
      <ReadingRows input={input} latestObservation={observations[0]} onChange={updateValues} />
      {output.problem && <WeatherProblemNotice problem={output.problem} />}
      <SiteSection
        input={input}
        enteredValues={values}
        latestObservation={observations[0]}
        onChange={updateValues}
        onReset={clearOverrides}
      />
      <LocationNotice />
      {terrain === null && <NoElevationNotice />}
      {position && <SunCard position={position} nowMs={nowMs} />}
    </Screen>
  );
}
