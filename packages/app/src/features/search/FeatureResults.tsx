import type { Feature } from '@wildland/core/model/feature';
import { formatNumber } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import type { DistanceOrigin } from '../coordinates/useDistanceOrigin';
import { FeatureRow } from '../editor/FeatureRow';
import { useShowFeature } from '../editor/useShowFeature';
import { ResultSection } from './ResultSection';

const MAX_ROW_COUNT = 6;

interface FeatureResultsProps {
  features: Feature[];
  origin: DistanceOrigin;
}

export function FeatureResults({ features, origin }: FeatureResultsProps): ReactNode {
  const showFeature = useShowFeature();
  const footnote =
    features.length > MAX_ROW_COUNT
      ? `The nearest ${MAX_ROW_COUNT} of ${formatNumber(features.length)}. Type more to narrow them down.`
      : undefined;
  return (
    <ResultSection title="On this map" origin={origin} footnote={footnote}>
      {features.slice(0, MAX_ROW_COUNT).map((feature) => (
        <FeatureRow
          key={feature.id}
          feature={feature}
          value={origin.formatGeometryOffset(feature.geometry)}
          onPress={() => showFeature(feature)}
        />
      ))}
    </ResultSection>
  );
}
