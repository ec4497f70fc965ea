import { formatNumber } from '@wildland/core/units/quantities';
import { findPeriodStartHour } from '@wildland/core/weather/tableLookups';
import type { WeatherInput } from '@wildland/core/weather/weatherInput';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ListGroup } from '../../../ui/ListGroup';
import { Section } from '../../../ui/Section';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { StepperRow } from '../../../ui/StepperRow';
import { SwitchRow } from '../../../ui/SwitchRow';
import { LabeledChoice } from '../LabeledChoice';
import { useMetricEquivalent } from '../useMetricEquivalent';
import type { WeatherInputProps } from './ReadingRows';
import { ChoiceSheetRow, SheetRow } from './SheetRow';
import {
  ASPECT_OPTIONS,
  getOptionLabel,
  MONTH_OPTIONS,
  NIGHT_START_HOUR,
  PERIOD_OPTIONS,
  RELATIVE_ELEVATION_OPTIONS,
  SHADING_OPTIONS,
} from './siteOptions';

interface SiteSectionProps extends WeatherInputProps {
  enteredValues: Partial<WeatherInput>;
  onReset: () => void;
}

/** The input that comes from the position and the clock until the user overrides it. */
export function SiteSection({
  input,
  enteredValues,
  latestObservation,
  onChange,
  onReset,
}: SiteSectionProps): ReactNode {
  const formatMetricEquivalent = useMetricEquivalent();
  const { elevationFt, aspect, slopePercent } = input;
  const periodStartHour = findPeriodStartHour(input.hour) ?? NIGHT_START_HOUR;
  const isElevationOverridden = 'elevationFt' in enteredValues || 'isAlaska' in enteredValues;
  const isTerrainOverridden = 'aspect' in enteredValues || 'slopePercent' in enteredValues;
  const isTimeOverridden = 'month' in enteredValues || 'hour' in enteredValues;
  return (
    <Section title="From your position">
      <ListGroup>
        <SheetRow
          title="Elevation"
          value={elevationFt === null ? null : `${formatNumber(elevationFt)} ft`}
          hint="Where you took the readings. It picks the humidity table."
          isOverridden={isElevationOverridden}
        >
          <ListGroup>
            <StepperRow
              label="Elevation"
              unit="ft"
              min={0}
              max={20_000}
              step={100}
              value={elevationFt}
              detail={formatMetricEquivalent(elevationFt)}
              initialValue={latestObservation?.elevationFt ?? 3000}
              onChange={(value) => onChange({ elevationFt: value })}
            />
            <SwitchRow
              title="Alaska elevation bands"
              isOn={input.isAlaska}
              onChange={(isAlaska) => onChange({ isAlaska })}
            />
          </ListGroup>
        </SheetRow>
        <SheetRow
          title="Aspect and slope"
          value={
            aspect === null || slopePercent === null
              ? null
              : `${getOptionLabel(ASPECT_OPTIONS, aspect)}, ${slopePercent}%`
          }
          hint="Of the ground where the fuel is. Flat ground counts as south."
          isOverridden={isTerrainOverridden}
        >
          <SegmentedControl
            label="Aspect"
            options={ASPECT_OPTIONS}
            value={aspect}
            onChange={(value) => onChange({ aspect: value })}
          />
          <ListGroup>
            <StepperRow
              label="Slope"
              unit="%"
              min={0}
              max={300}
              step={5}
              value={slopePercent}
              initialValue={latestObservation?.slopePercent ?? 30}
              onChange={(value) => onChange({ slopePercent: value })}
            />
          </ListGroup>
        </SheetRow>
        <ChoiceSheetRow
          label="Shading"
          hint="Fuel is shaded when canopy or cloud covers half of it or more."
          options={SHADING_OPTIONS}
          value={input.shading}
          onChange={(shading) => onChange({ shading })}
        />
        <ChoiceSheetRow
          label="The fire is"
          hint="Level is within 1,000 ft of your elevation. Below and above are 1,000 to 2,000 ft. The tables go no further, so take new readings nearer the fire."
          options={RELATIVE_ELEVATION_OPTIONS}
          value={input.relativeElevation}
          onChange={(relativeElevation) => onChange({ relativeElevation })}
        />
        <SheetRow
          title="Month and time"
          value={`${getOptionLabel(MONTH_OPTIONS, input.month)}, ${getOptionLabel(PERIOD_OPTIONS, periodStartHour)}`}
          hint="These pick the fuel moisture table. The log records the time you save."
          isOverridden={isTimeOverridden}
        >
          <LabeledChoice
            label="Month"
            options={MONTH_OPTIONS}
            columnCount={4}
            value={input.month}
            onChange={(month) => onChange({ month })}
          />
          <LabeledChoice
            label="Time"
            options={PERIOD_OPTIONS}
            columnCount={3}
            value={periodStartHour}
            onChange={(hour) => onChange({ hour })}
          />
        </SheetRow>
      </ListGroup>
      {(isElevationOverridden || isTerrainOverridden || isTimeOverridden) && (
        <Button
          variant="secondary"
          icon={LocateFixed}
          label="Reset to here and now"
          onPress={onReset}
        />
      )}
    </Section>
  );
}
