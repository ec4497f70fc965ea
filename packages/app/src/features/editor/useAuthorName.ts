import type { Feature } from '@wildland/core/model/feature';
import { getMemberName } from '@wildland/core/model/member';
import { useMembers } from '../incidents/useIncidents';

/** Undefined on the personal map, and for an author who is no longer a member. */
export function useAuthorName({
  incidentId,
  authorId,
}: Pick<Feature, 'incidentId' | 'authorId'>): string | undefined {
  const author = useMembers(incidentId).find(({ userId }) => userId === authorId);
  return author && getMemberName(author);
}
