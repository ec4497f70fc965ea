import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { Feature } from '@wildland/core/model/feature';
import { featureHistoryEndpoint, type HistoryItem } from '@wildland/core/sync/historyEndpoints';
import type { FeatureChange } from '@wildland/core/sync/protocol';
import { useRuntime } from '../../../runtime/useRuntime';
import { COMMON_ERROR_MESSAGES } from '../../../ui/feedback/errorMessages';
import { OWN_AUTHOR_NAME, useGetAuthorName } from '../useGetAuthorName';
import { useUnsentChanges } from '../useUnsentChanges';

export const HISTORY_ERROR_MESSAGES = {
  ...COMMON_ERROR_MESSAGES,
  unreachable: 'Earlier versions are on the server. Try again when you have signal.',
  not_found: 'The server no longer has this feature’s history.',
};

interface FeatureHistory {
  /** Newest first. An unsent change has version 0. */
  items: HistoryItem[];
  isLoading: boolean;
  hasMore: boolean;
  errorMessage: string | undefined;
  loadMore: () => void;
  reload: () => void;
}

/** Oldest first. */
function useUnsentFeatureChanges({ id, incidentId }: Feature): FeatureChange[] {
  return useUnsentChanges(incidentId)
    .filter((change) => change.type === 'feature')
    .filter((change) => change.featureId === id);
}

/** The feature's unsent changes, followed by the server's history of it. */
export function useFeatureHistory(feature: Feature): FeatureHistory {
  const { api } = useRuntime();
  const getAuthorName = useGetAuthorName();
  const query = useInfiniteQuery({
    queryKey: ['featureHistory', feature.id, feature.version],
    queryFn: ({ pageParam: beforeVersion, signal }) =>
      api.callEndpoint(featureHistoryEndpoint, { featureId: feature.id, beforeVersion }, signal),
    initialPageParam: feature.version + 1,
    getNextPageParam(page) {
      const oldestVersion = page.ok ? page.value.items.at(-1)?.version : undefined;
      return oldestVersion === 1 ? undefined : oldestVersion;
    },
    placeholderData: keepPreviousData,
    enabled: feature.version > 0,
  });

  const pages = query.data?.pages ?? [];
  const serverItems = pages.flatMap((page) => (page.ok ? page.value.items : []));
  const unsentItems = useUnsentFeatureChanges(feature)
    .filter(({ changeId }) => !serverItems.some((item) => item.changeId === changeId))
    .map(({ changeId, updatedAt, authorId, fields }): HistoryItem => ({
      changeId,
      updatedAt,
      version: 0,
      authorName: authorId === undefined ? OWN_AUTHOR_NAME : getAuthorName(authorId),
      relayName: null,
      fieldNames: Object.keys(fields),
      lostFieldNames: [],
      previewFields: fields,
    }));
  const error = pages.find((page) => !page.ok)?.error;

  return {
    items: [...unsentItems.reverse(), ...serverItems],
    isLoading: query.isFetching,
    hasMore: query.hasNextPage,
    errorMessage: error && HISTORY_ERROR_MESSAGES[error],
    loadMore: () => void query.fetchNextPage(),
    reload: () => void query.refetch(),
  };
}
