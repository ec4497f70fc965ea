import type { SeparationInput } from '@wildland/core/safety/separation';
import type { ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { Section } from '../../../ui/Section';
import { StepperRow } from '../../../ui/StepperRow';
import { Text } from '../../../ui/Text';
import { LabeledChoice } from '../LabeledChoice';
import { useMetricEquivalent } from '../useMetricEquivalent';

const WIND_OPTIONS = [
  { value: 'light', label: '0–10' },
  { value: 'moderate', label: '11–20' },
  { value: 'high', label: 'Over 20' },
] as const;

const STEEPNESS_OPTIONS = [
  { value: 'flat', label: '0–7' },
  { value: 'low', label: '8–22' },
  { value: 'moderate', label: '23–40' },
  { value: 'steep', label: 'Over 40' },
] as const;

const BURNING_CONDITION_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'moderate', label: 'Moderate' },
  { value: 'extreme', label: 'Extreme' },
] as const;

const HEIGHT_RANGE = { unit: 'ft', min: 1, max: 400 };

interface SeparationFieldsProps {
  input: SeparationInput;
  onChange: (changes: SeparationInput) => void;
}

export function SeparationFields({ input, onChange }: SeparationFieldsProps): ReactNode {
  const formatMetricEquivalent = useMetricEquivalent();
  return (
    <>
      <ListGroup>
        <StepperRow
          {...HEIGHT_RANGE}
          label="Flame height"
          step={5}
          initialValue={20}
          value={input.flameHeightFt ?? null}
          detail={formatMetricEquivalent(input.flameHeightFt)}
          onChange={(flameHeightFt) => onChange({ flameHeightFt })}
        />
      </ListGroup>
      <Section title="For the research figure">
        <ListGroup>
          <StepperRow
            {...HEIGHT_RANGE}
            label="Vegetation height"
            initialValue={6}
            value={input.vegetationHeightFt ?? null}
            detail={formatMetricEquivalent(input.vegetationHeightFt)}
            onChange={(vegetationHeightFt) => onChange({ vegetationHeightFt })}
          />
        </ListGroup>
        <LabeledChoice
          label="Wind, mph"
          options={WIND_OPTIONS}
          value={input.wind ?? null}
          onChange={(wind) => onChange({ wind })}
        />
        <LabeledChoice
          label="Slope, %"
          options={STEEPNESS_OPTIONS}
          value={input.steepness ?? null}
          onChange={(steepness) => onChange({ steepness })}
        />
        <LabeledChoice
          label="Burning conditions"
          options={BURNING_CONDITION_OPTIONS}
          value={input.burningCondition ?? null}
          onChange={(burningCondition) => onChange({ burningCondition })}
        />
        <Text variant="secondary" color="textMuted">
          The guide’s rule is 4 × the maximum continuous flame height, for radiant heat only. The
          research figure is 8 × vegetation height × a slope and wind factor (Campbell and others,
          2022). It isn’t in the guide, and is never shown below the guide’s.
        </Text>
      </Section>
    </>
  );
}
