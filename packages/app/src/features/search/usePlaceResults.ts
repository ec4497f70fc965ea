import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Position } from '@wildland/core/model/geometry';
import type { Place } from '@wildland/core/places/placeSearch';
import { useServices } from '../../runtime/useRuntime';

export function usePlaceResults(query: string, origin: Position): UseQueryResult<Place[]> {
  const { placeSearch } = useServices();
  return useQuery({
    // `origin` is left out of the key so that a GPS fix never reorders rows under a finger.
    queryKey: ['places', query],
    queryFn: () => placeSearch.search(query, origin),
    placeholderData: keepPreviousData,
  });
}
