import { formatCount } from '@wildland/core/units/quantities';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { MapNotice } from '../map/notices/MapNotice';
import { useFeatures } from '../map/useFeatures';
import { useMapContent } from '../map/useMapContent';
import { useHiddenCategories, useVisibleFeatures } from './useHiddenCategories';

/** A hidden category can contain a hazard, so the map never omits features without saying so. */
export function HiddenFeaturesBanner(): ReactNode {
  const featureCount = useFeatures(useMapContent().incidentId)?.length ?? 0;
  const hiddenCount = featureCount - useVisibleFeatures().length;
  const [, setHiddenCodes] = useHiddenCategories();
  if (hiddenCount === 0) return null;
  return (
    <MapNotice
      icon={EyeOff}
      message={`${formatCount(hiddenCount, 'feature')} hidden`}
      action={{ label: 'Show all', onPress: () => setHiddenCodes([]) }}
    />
  );
}
