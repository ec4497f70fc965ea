import type { Member } from '@wildland/core/model/member';
import { splitSearchWords } from '@wildland/core/text/searchWords';

/** Spaces and punctuation are dropped, so that "e341" finds "E-341". */
function getSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}

/** The members whose name or callsign contains `query`. */
export function filterMembers<Item extends Pick<Member, 'displayName' | 'callsign'>>(
  members: Item[],
  query: string,
): Item[] {
  const queryKey = getSearchKey(query);
  return members.filter(({ displayName, callsign }) =>
    [displayName, callsign ?? ''].some((name) => getSearchKey(name).includes(queryKey)),
  );
}
