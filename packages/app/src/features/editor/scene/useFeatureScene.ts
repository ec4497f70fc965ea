import type { Feature } from '@wildland/core/model/feature';
import { useMemo, useState } from 'react';
import { useThemeName } from '../../../ui/useTheme';
import type { MapScene } from '../../map/scene/mapScene';
import { EMPTY_FEATURE_SOURCES, updateFeatureSources } from './featureSources';
import { buildSplitLayers, buildSplitScene, excludeStaleFeatures } from './splitFeatureScene';

/** The scene of `features`, updated incrementally from the previous render's. */
export function useFeatureScene(features: Feature[]): MapScene {
  const themeName = useThemeName();
  const [sources, setSources] = useState(EMPTY_FEATURE_SOURCES);
  if (sources.features !== features) setSources(updateFeatureSources(sources, features));

  const themeLayers = useMemo(() => buildSplitLayers(themeName), [themeName]);
  const layers = useMemo(
    () => excludeStaleFeatures(themeLayers, sources.staleIds),
    [themeLayers, sources.staleIds],
  );
  return useMemo(() => buildSplitScene(sources, layers, themeName), [sources, layers, themeName]);
}
