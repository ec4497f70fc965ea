import { getOfflineReadiness, type OfflineReadiness } from '@wildland/core/offline/coverage';
import { useMemo } from 'react';
import { useFeatures } from '../map/useFeatures';
import { useRegions } from './useRegions';

export function useOfflineReadiness(incidentId: string | null): OfflineReadiness {
  const features = useFeatures(incidentId);
  const regions = useRegions();
  return useMemo(() => getOfflineReadiness(features ?? [], regions), [features, regions]);
}
