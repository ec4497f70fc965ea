import type { Feature } from '@wildland/core/model/feature';
import { getMemberName } from '@wildland/core/model/member';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { useRuntime } from '../../runtime/useRuntime';
import { useMembers } from '../incidents/useIncidents';
import { useFeatures } from '../map/useFeatures';
import { useMapContent } from '../map/useMapContent';

/** Null when the open map has no such feature; undefined while loading. */
export function useFeature(featureId: string): Feature | null | undefined {
  const features = useFeatures(useMapContent().incidentId);
  return features && (features.find(({ id }) => id === featureId) ?? null);
}

/** Undefined on the personal map, and for an author who is no longer a member. */
export function useAuthorName({
  incidentId,
  authorId,
}: Pick<Feature, 'incidentId' | 'authorId'>): string | undefined {
  const author = useMembers(incidentId).find(({ userId }) => userId === authorId);
  return author && getMemberName(author);
}

/** Returns a function that formats a time with only as much of its date as differs from today's. */
export function useFormatTime(): (timeMs: number, options?: { isShort: boolean }) => string {
  const nowMs = useRuntime().clock.getTimeMs();
  return (timeMs, options) => {
    if (isSameDay(timeMs, nowMs)) return format(timeMs, 'HH:mm');
    if (!isSameYear(timeMs, nowMs)) return format(timeMs, 'MMM d, yyyy');
    return format(timeMs, options?.isShort ? 'MMM d' : 'MMM d, HH:mm');
  };
}
