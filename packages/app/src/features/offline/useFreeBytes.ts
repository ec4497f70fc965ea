import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../../runtime/useRuntime';
import { useRegionSelector } from './useRegions';

/** The device's free storage, measured again when a region's state changes. */
export function useFreeBytes(): number | undefined {
  const { fileStore } = useServices();
  const regionStates = useRegionSelector((regions) => regions.map(({ state }) => state).join());
  return useQuery({
    queryKey: ['free-bytes', regionStates],
    queryFn: () => fileStore.getFreeBytes(),
    placeholderData: keepPreviousData,
  }).data;
}
