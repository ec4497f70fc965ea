import type { Conflict, Feature } from '@wildland/core/model/feature';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { featureCollection, getMapPartition } from '../../../data/collections';
import { containsLostValues, isCoveredByConflicts } from '../../../data/sync/noticeCoverage';
import {
  overwriteNoticeCollection,
  rejectedEditCollection,
  type OverwriteNotice,
  type RejectedEdit,
} from '../../../data/sync/syncCollections';
import { useDocuments } from '../../../runtime/useDocuments';

export type ReviewItem = { id: string } & (
  | { type: 'conflict'; feature: Feature; conflict: Conflict }
  | { type: 'overwrite'; feature: Feature; notice: OverwriteNotice }
  | { type: 'rejection'; feature: Feature | undefined; edit: RejectedEdit }
);

export function openReview(reviewItemId: string): void {
  router.push(`/sync/${reviewItemId}`);
}

function listReviewItems(
  features: Feature[],
  notices: OverwriteNotice[],
  rejectedEdits: RejectedEdit[],
): ReviewItem[] {
  const featureIds = new Set([...notices, ...rejectedEdits].map(({ featureId }) => featureId));
  const featuresById = new Map<string, Feature>();
  const items: ReviewItem[] = [];
  for (const feature of features) {
    if (featureIds.has(feature.id)) featuresById.set(feature.id, feature);
    feature.conflicts?.forEach((conflict) =>
      items.push({ type: 'conflict', id: conflict.id, feature, conflict }),
    );
  }
  for (const notice of notices) {
    const feature = featuresById.get(notice.featureId);
    if (!feature || containsLostValues(feature, notice)) continue;
    if (isCoveredByConflicts(notice, feature.conflicts ?? [])) continue;
    items.push({ type: 'overwrite', id: `overwrite-${feature.id}`, feature, notice });
  }
  for (const edit of rejectedEdits) {
    items.push({ type: 'rejection', id: edit.id, feature: featuresById.get(edit.featureId), edit });
  }
  return items;
}

/** What waits for a decision on one map; undefined while loading. */
export function useReviewItems(incidentId: string | null): ReviewItem[] | undefined {
  const partition = getMapPartition(incidentId);
  const features = useDocuments(featureCollection, partition);
  const notices = useDocuments(overwriteNoticeCollection, partition);
  const rejectedEdits = useDocuments(rejectedEditCollection, partition);
  return useMemo(
    () => features && notices && rejectedEdits && listReviewItems(features, notices, rejectedEdits),
    [features, notices, rejectedEdits],
  );
}
