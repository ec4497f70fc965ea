import type { WeatherInput } from '@wildland/core/weather/weatherInput';
import type { ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { Notice } from '../../../ui/Notice';
import { StepperRow } from '../../../ui/StepperRow';
import { ChoiceSheetRow } from './SheetRow';

const FREEZING_POINT_F = 32;
const TEMPERATURE_RANGE = { unit: '°F', min: 0, max: 130 };
/** In three columns, these form a compass rose. */
const WIND_DIRECTION_OPTIONS = ['NW', 'N', 'NE', 'W', null, 'E', 'SW', 'S', 'SE'].map((value) => ({
  value,
  label: value ?? 'Not set',
}));

export interface WeatherInputProps {
  input: WeatherInput;
  /** Supplies the initial value of an empty stepper. */
  latestObservation: WeatherInput | undefined;
  onChange: (changes: Partial<WeatherInput>) => void;
}

export function ReadingRows({ input, latestObservation, onChange }: WeatherInputProps): ReactNode {
  return (
    <>
      <ListGroup>
        <StepperRow
          {...TEMPERATURE_RANGE}
          label="Dry bulb"
          value={input.dryBulbF}
          initialValue={latestObservation?.dryBulbF ?? 80}
          onChange={(dryBulbF) => onChange({ dryBulbF })}
        />
        <StepperRow
          {...TEMPERATURE_RANGE}
          label="Wet bulb"
          value={input.wetBulbF}
          initialValue={latestObservation?.wetBulbF ?? 55}
          onChange={(wetBulbF) => onChange({ wetBulbF })}
        />
        <StepperRow
          label="Wind"
          unit="mph"
          min={0}
          max={120}
          value={input.windMph}
          initialValue={latestObservation?.windMph ?? 5}
          onChange={(windMph) => onChange({ windMph })}
        />
        <ChoiceSheetRow
          label="Wind from"
          hint="Face into the wind, and pick that direction."
          options={WIND_DIRECTION_OPTIONS}
          columnCount={3}
          value={input.windDirection}
          onChange={(windDirection) => onChange({ windDirection })}
        />
      </ListGroup>
      {input.wetBulbF !== null && input.wetBulbF < FREEZING_POINT_F && (
        <Notice
          tone="warning"
          message="Wet bulb is below freezing. Check that it’s in °F, and that the wick isn’t frozen."
        />
      )}
    </>
  );
}
