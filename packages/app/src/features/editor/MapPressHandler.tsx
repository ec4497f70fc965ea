import { findFeaturesAt } from '@wildland/core/geo/hitTest';
import type { Feature } from '@wildland/core/model/feature';
import type { ReactNode } from 'react';
import { useMap, useMapEvent } from '../map/useMap';
import { useOpenMemberAt } from '../sharing/useOpenMemberAt';
import { FeatureChoiceSheet } from './FeatureChoiceSheet';
import { FeatureSheet } from './FeatureSheet';
import { getPressToleranceM } from './pressTolerance';

/** Opens the member or feature that is pressed, or a choice between several features. */
export function MapPressHandler({ features }: { features: Feature[] }): ReactNode {
  const map = useMap();
  const openMemberAt = useOpenMemberAt();

  useMapEvent('press', (position) => {
    if (openMemberAt(position)) return;
    const hits = findFeaturesAt(features, position, getPressToleranceM(map.state.getState()));
    const [bestHit] = hits;
    if (!bestHit) map.closePanel();
    else if (hits.length === 1) map.openPanel(<FeatureSheet featureId={bestHit.id} />);
    else map.openPanel(<FeatureChoiceSheet position={position} features={hits} />);
  });
  return null;
}
