import {
  getCompassPointName,
  NAMED_COMPASS_POINTS,
} from '@wildland/core/location/compassPointNames';
import type { WeatherInput } from '@wildland/core/weather/weatherInput';
import type { ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { StepperRow } from '../../../ui/StepperRow';
import { SheetRow } from './SheetRow';

const FREEZING_POINT_F = 32;
const TEMPERATURE_RANGE = { unit: '°F', min: 0, max: 130 };
const WIND_DIRECTION_OPTIONS = [
  ...NAMED_COMPASS_POINTS.map((value) => ({ value, label: getCompassPointName(value) })),
  { value: null, label: 'Not set' },
];

export interface WeatherInputProps {
  input: WeatherInput;
  /** The newest saved observation, where an empty stepper starts. */
  latest: WeatherInput | undefined;
  onChange: (changes: Partial<WeatherInput>) => void;
}

export function ReadingRows({ input, latest, onChange }: WeatherInputProps): ReactNode {
  return (
    <>
      <ListGroup>
        <StepperRow
          {...TEMPERATURE_RANGE}
          label="Dry bulb"
          value={input.dryBulbF}
          initialValue={latest?.dryBulbF ?? 80}
          onChange={(dryBulbF) => onChange({ dryBulbF })}
        />
        <StepperRow
          {...TEMPERATURE_RANGE}
          label="Wet bulb"
          value={input.wetBulbF}
          initialValue={latest?.wetBulbF ?? 55}
          onChange={(wetBulbF) => onChange({ wetBulbF })}
        />
        <StepperRow
          label="Wind"
          unit="mph"
          min={0}
          max={120}
          value={input.windMph}
          initialValue={latest?.windMph ?? 5}
          onChange={(windMph) => onChange({ windMph })}
        />
        <SheetRow
          title="Wind from"
          value={input.windDirection && getCompassPointName(input.windDirection)}
          hint="The direction you face with the wind in your face."
        >
          <SegmentedControl
            label="Wind from"
            options={WIND_DIRECTION_OPTIONS}
            value={input.windDirection}
            onChange={(windDirection) => onChange({ windDirection })}
          />
        </SheetRow>
      </ListGroup>
      {input.wetBulbF !== null && input.wetBulbF < FREEZING_POINT_F && (
        <Notice tone="warning" message="These figures hold only if the wick isn’t frozen." />
      )}
    </>
  );
}
