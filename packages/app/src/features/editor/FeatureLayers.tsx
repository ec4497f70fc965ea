import type { ReactNode } from 'react';
import { useMapScene } from '../map/useMap';
import { DrawingPanelOpener } from './drawing/DrawingPanelOpener';
import { FeatureHoverLabel } from './FeatureHoverLabel';
import { MapPressHandler } from './MapPressHandler';
import { useFeatureScene } from './scene/useFeatureScene';
import { useVisibleFeatures } from './useHiddenCategories';

/** Draws the open map's features and any drawing in progress. */
export function FeatureLayers(): ReactNode {
  const features = useVisibleFeatures();
  useMapScene('features', useFeatureScene(features));
  return (
    <>
      <MapPressHandler features={features} />
      <FeatureHoverLabel features={features} />
      <DrawingPanelOpener />
    </>
  );
}
