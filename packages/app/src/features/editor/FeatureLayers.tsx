import { getMetersPerPoint } from '@wildland/core/geo/camera';
import { findFeaturesAt } from '@wildland/core/geo/hitTest';
import { useMemo, type ReactNode } from 'react';
import { TARGET_SIZE } from '../../ui/tokens';
import { useThemeName } from '../../ui/useTheme';
import { buildFeatureScene } from '../map/scene/featureScene';
import { useFeatures } from '../map/useFeatures';
import { useMap, useMapEvent, useMapScene } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { FeatureSheet } from './FeatureSheet';

/** Draws the open map's features, and opens the one that is pressed. */
export function FeatureLayers(): ReactNode {
  const map = useMap();
  const features = useFeatures(useMapContent().incidentId);
  const themeName = useThemeName();
  useMapScene(
    'features',
    useMemo(() => buildFeatureScene(features ?? [], themeName), [features, themeName]),
  );

  useMapEvent('press', (position) => {
    const toleranceM = (getMetersPerPoint(map.state.getState().camera) * TARGET_SIZE.minimum) / 2;
    const [feature] = findFeaturesAt(features ?? [], position, toleranceM);
    if (feature) map.openPanel(<FeatureSheet featureId={feature.id} />);
    else map.closePanel();
  });
  return null;
}
