import { filterFeatures, NO_FILTER, sortFeatures } from '@wildland/core/editing/featureQuery';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Notice } from '../../ui/Notice';
import { useDistanceOrigin } from '../coordinates/useDistanceOrigin';
import { useFeatures } from '../map/useFeatures';
import { useMapContent } from '../map/useMapContent';
import { FeatureResults } from './FeatureResults';
import { PlaceResults } from './PlaceResults';
import { usePlaceResults } from './usePlaceResults';

interface NameResultsProps {
  query: string;
  /** Why `query` is not valid coordinates, if it resembles them. */
  coordinateError: string | null;
}

export function NameResults({ query, coordinateError }: NameResultsProps): ReactNode {
  const origin = useDistanceOrigin();
  const [sortOrigin] = useState(origin.position);
  const allFeatures = useFeatures(useMapContent().incidentId);
  const features = useMemo(
    () =>
      sortFeatures(
        filterFeatures(allFeatures ?? [], { ...NO_FILTER, text: query }),
        'nearest',
        sortOrigin,
      ),
    [allFeatures, query, sortOrigin],
  );
  const {
    data: places = [],
    isPending,
    isError,
    refetch,
  } = usePlaceResults(query, origin.position);

  if (features.length === 0 && places.length === 0) {
    if (coordinateError) return <Notice message={coordinateError} />;
    if (!isPending && !isError) {
      return (
        <EmptyState
          isCompact
          icon={SearchX}
          title="Nothing found"
          message="Check the spelling, or type fewer words."
        />
      );
    }
  }
  return (
    <>
      {features.length > 0 && <FeatureResults features={features} origin={origin} />}
      {places.length > 0 && <PlaceResults places={places} origin={origin} />}
      {isPending && <LoadingState />}
      {isError && (
        <Notice
          tone="warning"
          message="Couldn’t open the list of places."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
    </>
  );
}
