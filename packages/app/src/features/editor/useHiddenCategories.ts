import type { Feature } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { useMemo } from 'react';
import { getMapPartition } from '../../data/collections';
import { useSetting } from '../../runtime/useSetting';
import { useFeatures } from '../map/useFeatures';
import { useMapContent } from '../map/useMapContent';
import { hiddenCategoriesSetting } from './editorSettings';

const NO_CODES: string[] = [];
const NO_FEATURES: Feature[] = [];

/** The codes of the categories that this device does not draw on the open map. */
export function useHiddenCategories(): [string[], (codes: string[]) => void] {
  const partition = getMapPartition(useMapContent().incidentId);
  const [codesByPartition, setCodesByPartition] = useSetting(hiddenCategoriesSetting);
  return [
    codesByPartition[partition] ?? NO_CODES,
    (codes) => setCodesByPartition({ ...codesByPartition, [partition]: codes }),
  ];
}

export function useVisibleFeatures(): Feature[] {
  const features = useFeatures(useMapContent().incidentId) ?? NO_FEATURES;
  const [hiddenCodes] = useHiddenCategories();
  return useMemo(
    () =>
      hiddenCodes.length === 0
        ? features
        : features.filter((feature) => !hiddenCodes.includes(getFeatureCategory(feature).code)),
    [features, hiddenCodes],
  );
}
