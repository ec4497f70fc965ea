import type { Feature } from '@wildland/core/model/feature';
import type { Position } from '@wildland/core/model/geometry';
import { formatCount } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { Sheet } from '../../ui/Sheet';
import { useMap } from '../map/useMap';
import { FeatureRow } from './FeatureRow';
import { FeatureSheet } from './FeatureSheet';
import { useKeepInView } from './sheet/useKeepInView';

const MAX_CHOICE_COUNT = 20;

interface FeatureChoiceSheetProps {
  position: Position;
  /** The features at `position`, best match first. */
  features: Feature[];
}

export function FeatureChoiceSheet({ position, features }: FeatureChoiceSheetProps): ReactNode {
  const map = useMap();
  useKeepInView({ type: 'Point', coordinates: position }, false);
  return (
    <Sheet
      title={`${formatCount(features.length, 'feature')} here`}
      subtitle={
        features.length > MAX_CHOICE_COUNT
          ? `The nearest ${MAX_CHOICE_COUNT}. Zoom in for the rest.`
          : 'Choose one'
      }
      maxHeightFraction={0.5}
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
