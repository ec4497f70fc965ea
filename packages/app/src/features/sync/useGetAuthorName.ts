import { getMemberName } from '@wildland/core/model/member';
import { useSession } from '../../runtime/useSession';
import { useMembers } from '../incidents/useIncidents';
import { useMapContent } from '../map/useMapContent';

export const OWN_AUTHOR_NAME = 'You';
export const UNKNOWN_AUTHOR_NAME = 'Former member';

/** Returns a function that names the author of a change to the open map. */
export function useGetAuthorName(): (authorId: string | null) => string {
  const { account } = useSession();
  const members = useMembers(useMapContent().incidentId);
  return (authorId) => {
    if (authorId === account?.userId) return OWN_AUTHOR_NAME;
    const member = members.find(({ userId }) => userId === authorId);
    return member ? getMemberName(member) : UNKNOWN_AUTHOR_NAME;
  };
}
