import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import type { WeatherOutput, WeatherProblem } from '@wildland/core/weather/computeWeather';
import type { Observation } from '@wildland/core/weather/observation';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { StatRow, type Stat } from '../../../ui/StatRow';
import type { Tone } from '../../../ui/themes';
import { LargeStat, UNKNOWN_VALUE } from '../LargeStat';

const PROBLEM_MESSAGES: Record<WeatherProblem, string> = {
  missingReadings: 'Enter your dry bulb and wet bulb readings.',
  missingElevation: 'Enter your elevation below. Humidity depends on it.',
  missingTerrain: 'Enter aspect and slope below to get fuel moisture and ignition.',
  elevationAboveTable: 'Outside the tables: humidity stops at 11,000 ft.',
  wetBulbAboveDryBulb: 'Wet bulb can’t be above dry bulb. Check both readings.',
  wetBulbTooLow: 'Wet bulb is too low for this dry bulb. Check both readings.',
  temperatureBelowMoistureTable: 'Outside the tables: fuel moisture starts at 10 °F.',
  temperatureBelowIgnitionTable: 'Outside the tables: ignition starts at 30 °F.',
  moistureBelowIgnitionTable:
    'Outside the tables: fuel is drier than their lowest column, 2%, where ignition is already 80 to 100%.',
  moistureAboveIgnitionTable:
    'Outside the tables: fuel is wetter than their highest column, 17%, where ignition is 10%.',
};

const PROBLEM_TONES: Partial<Record<WeatherProblem, Tone>> = {
  missingReadings: 'neutral',
  moistureBelowIgnitionTable: 'danger',
};

export function WeatherProblemNotice({ problem }: { problem: WeatherProblem }): ReactNode {
  return <Notice tone={PROBLEM_TONES[problem] ?? 'warning'} message={PROBLEM_MESSAGES[problem]} />;
}

/** Uses the minus sign, since a hyphen is too short to see in glare. */
function formatInteger(value: number): string {
  return String(value).replace('-', '−');
}

function buildStat(label: string, value: number | undefined, unit: string): Stat {
  return value === undefined
    ? { label, value: UNKNOWN_VALUE, unit: '' }
    : { label, value: formatInteger(value), unit };
}

interface WeatherResultsProps {
  output: WeatherOutput;
  previous: Observation | undefined;
  nowMs: number;
}

function buildTrendStat(
  humidityPercent: number | undefined,
  previous: Observation,
  nowMs: number,
): Stat {
  const label = `RH, ${formatDuration(Math.max(MINUTE_MS, nowMs - previous.timeMs))}`;
  if (humidityPercent === undefined) return buildStat(label, undefined, '%');
  const changePercent = humidityPercent - previous.humidityPercent;
  return {
    label,
    value: `${changePercent > 0 ? '+' : ''}${formatInteger(changePercent)}`,
    unit: '%',
  };
}

/** An unknown figure keeps its space, so that the steppers below do not move while they are pressed. */
export function WeatherResults({ output, previous, nowMs }: WeatherResultsProps): ReactNode {
  const { humidityPercent, dewPointF, fuelMoisturePercent, ignitionPercent } = output;
  const stats = [
    buildStat('Dew point', dewPointF, '°F'),
    buildStat('Fine fuel', fuelMoisturePercent, '%'),
  ];
  if (previous) stats.push(buildTrendStat(humidityPercent, previous, nowMs));
  return (
    <FontScaleLimit maxScale={1.3}>
      <Card>
        <Row align="flex-end">
          <LargeStat label="Humidity" value={humidityPercent?.toString()} unit="%" />
          <LargeStat
            isHighlighted
            label="Prob. of ignition"
            value={ignitionPercent?.toString()}
            unit="%"
          />
        </Row>
        <StatRow stats={stats} />
      </Card>
    </FontScaleLimit>
  );
}
