import type { Feature } from '@wildland/core/model/feature';
import { formatCount } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { Sheet } from '../../ui/Sheet';
import { useMap } from '../map/useMap';
import { FeatureRow } from './FeatureRow';
import { FeatureSheet } from './FeatureSheet';

const MAX_CHOICE_COUNT = 20;

/** `features` are those under one press, best match first. */
export function FeatureChoiceSheet({ features }: { features: Feature[] }): ReactNode {
  const map = useMap();
  return (
    <Sheet
      title={`${formatCount(features.length, 'feature')} here`}
      subtitle={
        features.length > MAX_CHOICE_COUNT
          ? `The nearest ${MAX_CHOICE_COUNT}. Zoom in for the rest.`
          : 'Choose one'
      }
      onClose={map.closePanel}
    >
      <ListGroup>
        {features.slice(0, MAX_CHOICE_COUNT).map((feature) => (
          <FeatureRow
            key={feature.id}
            feature={feature}
            onPress={() => map.openPanel(<FeatureSheet featureId={feature.id} />)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
