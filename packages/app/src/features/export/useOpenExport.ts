import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useState } from 'react';
import { memoizePerRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/useRuntime';
import type { MapAction } from '../map/moreActions';

// A selection can hold thousands of ids, which is too many for a route parameter.
const getExportRequest = memoizePerRuntime((): { featureIds?: ReadonlySet<string> } => ({}));

export const EXPORT_ACTION: MapAction = {
  label: 'Export',
  icon: Share,
  onPress: () => router.push('/export'),
};

/** Returns a function that opens Export with only `featureIds` of the open map selected. */
export function useOpenExport(): (featureIds: Iterable<string>) => void {
  const request = getExportRequest(useRuntime());
  return (featureIds) => {
    request.featureIds = new Set(featureIds);
    router.push('/export');
  };
}

/** The ids that `useOpenExport` was given; undefined when Export was opened for the whole map. */
export function useRequestedFeatureIds(): ReadonlySet<string> | undefined {
  const request = getExportRequest(useRuntime());
  const [featureIds] = useState(request.featureIds);
  useEffect(() => {
    request.featureIds = undefined;
  }, [request]);
  return featureIds;
}
