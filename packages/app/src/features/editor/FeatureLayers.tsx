import { findFeaturesAt } from '@wildland/core/geo/hitTest';
import type { ReactNode } from 'react';
import { useMap, useMapEvent, useMapScene } from '../map/useMap';
import { DrawingPanelOpener } from './drawing/DrawingPanelOpener';
import { FeatureChoiceSheet } from './FeatureChoiceSheet';
import { FeatureSheet } from './FeatureSheet';
import { getPressToleranceM } from './pressTolerance';
import { useFeatureScene } from './scene/useFeatureScene';
import { useVisibleFeatures } from './useHiddenCategories';

/** Draws the open map's features and any drawing in progress, and opens the feature that is pressed. */
export function FeatureLayers(): ReactNode {
  const map = useMap();
  const features = useVisibleFeatures();
  useMapScene('features', useFeatureScene(features));

  useMapEvent('press', (position) => {
    const hits = findFeaturesAt(
      features,
      position,
      getPressToleranceM(map.state.getState().camera),
    );
    const [bestHit] = hits;
    if (!bestHit) map.closePanel();
    else if (hits.length === 1) map.openPanel(<FeatureSheet featureId={bestHit.id} />);
    else map.openPanel(<FeatureChoiceSheet features={hits} />);
  });
  return <DrawingPanelOpener />;
}
