import {
  getCircleAreaM2,
  type Separation,
  type SeparationInput,
} from '@wildland/core/safety/separation';
import { formatNumber } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { joinDetails } from '../../../ui/joinDetails';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { formatAcres } from '../formatAcres';
import { LargeStat } from '../LargeStat';
import { useMetricEquivalent } from '../useMetricEquivalent';

/** In the order of the form. */
const MISSING_INPUT_PROMPTS: [key: keyof SeparationInput, prompt: string][] = [
  ['flameHeightFt', 'Add height'],
  ['vegetationHeightFt', 'Add vegetation'],
  ['wind', 'Add wind'],
  ['steepness', 'Add slope'],
  ['burningCondition', 'Add conditions'],
];

interface SeparationResultsProps {
  input: SeparationInput;
  separation: Separation | null;
}

export function SeparationResults({ input, separation }: SeparationResultsProps): ReactNode {
  const formatMetricEquivalent = useMetricEquivalent();
  const prompt = MISSING_INPUT_PROMPTS.find(([key]) => !input[key])?.[1];

  function describeRadius(radiusFt?: number | null): { value?: string; detail?: string } {
    if (!radiusFt) return { detail: prompt };
    const acres = formatAcres(getCircleAreaM2(radiusFt));
    return {
      value: formatNumber(radiusFt),
      detail: joinDetails(formatMetricEquivalent(radiusFt), acres),
    };
  }

  return (
    <FontScaleLimit maxScale={1.3}>
      <Card>
        <Row wrap gap="sm" align="flex-start">
          <LargeStat label="Pocket guide" unit="ft" {...describeRadius(separation?.guideFt)} />
          <LargeStat
            isHighlighted
            label="Research"
            unit="ft"
            {...describeRadius(separation?.researchFt)}
          />
        </Row>
        <Text variant="secondary" color="textMuted">
          Minimum distance from the flames on all sides. The guide assumes flat ground, no wind and
          a crew of three.
        </Text>
      </Card>
    </FontScaleLimit>
  );
}
