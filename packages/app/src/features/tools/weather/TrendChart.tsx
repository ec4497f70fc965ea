import type { Observation } from '@wildland/core/weather/observation';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Card } from '../../../ui/Card';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/themes';
import { useColors } from '../../../ui/useTheme';

const PLOT_HEIGHT = 72;
const PLOT_MARGIN = 6;
/** The plot's width on a typical phone, used until it has been measured. */
const INITIAL_WIDTH = 324;
/** A smaller range is not stretched to the full height, so that steady weather looks steady. */
const MIN_VALUE_RANGE = 10;

interface SeriesProps {
  label: string;
  unit: string;
  color: ColorName;
  /** Oldest first. `timeFraction` runs from 0 at the oldest to 1 at the newest. */
  samples: { timeFraction: number; value: number }[];
}

function Series({ label, unit, color, samples }: SeriesProps): ReactNode {
  const stroke = useColors()[color];
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const values = samples.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const scale = (PLOT_HEIGHT - 2 * PLOT_MARGIN) / Math.max(MIN_VALUE_RANGE, max - min);
  const points = samples.map(({ timeFraction, value }) => ({
    x: PLOT_MARGIN + timeFraction * (width - 2 * PLOT_MARGIN),
    y: PLOT_HEIGHT / 2 - (value - (min + max) / 2) * scale,
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseline = `${width - PLOT_MARGIN},${PLOT_HEIGHT} ${PLOT_MARGIN},${PLOT_HEIGHT}`;
  return (
    <Column
      accessible
      role="img"
      gap="xs"
      aria-label={`${label} trend: ${values.join(', ')} ${unit}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Row gap="sm">
        <Column grow>
          <Text variant="sectionLabel" color={color}>
            {label}
          </Text>
          <Text variant="secondary" color="textMuted">{`Low ${min} · High ${max}`}</Text>
        </Column>
        <Text variant="statValue">{`${String(values.at(-1))} ${unit}`}</Text>
      </Row>
      <Svg width="100%" height={PLOT_HEIGHT}>
        <Polygon points={`${line} ${baseline}`} fill={stroke} fillOpacity={0.12} />
        <Polyline points={line} fill="none" stroke={stroke} strokeWidth={2.5} />
        {points.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={stroke} />
        ))}
      </Svg>
    </Column>
  );
}

/** Temperature and humidity against time. `observations` are sorted newest first. */
export function TrendChart({ observations }: { observations: Observation[] }): ReactNode {
  const endMs = observations[0]?.timeMs ?? 0;
  const startMs = observations.at(-1)?.timeMs ?? 0;
  if (startMs === endMs) return null;

  function listSamples(key: 'dryBulbF' | 'humidityPercent'): SeriesProps['samples'] {
    return [...observations].reverse().map((observation) => ({
      timeFraction: (observation.timeMs - startMs) / (endMs - startMs),
      value: observation[key],
    }));
  }

  return (
    <FontScaleLimit>
      <Card>
        <Series label="Dry bulb" unit="°F" color="warning" samples={listSamples('dryBulbF')} />
        <Series
          label="Humidity"
          unit="%"
          color="primary"
          samples={listSamples('humidityPercent')}
        />
        <Row justify="space-between">
          {[startMs, endMs].map((timeMs) => (
            <Text key={timeMs} variant="secondary" color="textMuted">
              {format(timeMs, 'MMM d, HH:mm')}
            </Text>
          ))}
        </Row>
      </Card>
    </FontScaleLimit>
  );
}
