import type { Incident } from '@wildland/core/model/incident';
import {
  getMemberName,
  getSecondaryName,
  sortMembers,
  type Member,
} from '@wildland/core/model/member';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList } from '../../ui/GroupedList';
import { joinDetails } from '../../ui/joinDetails';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useMembers } from '../incidents/useIncidents';
import { useGpsWhileFocused } from '../location/useGpsWhileFocused';
import { useMemberLocations, type MemberLocation } from '../sharing/useMemberLocations';
import { Avatar } from './Avatar';
import { filterMembers } from './filterMembers';
import { InviteSection } from './InviteSection';
import { RoleBadge } from './RoleBadge';

const MIN_SEARCHABLE_MEMBER_COUNT = 15;

// Those who stopped reporting come first, because they may need to be found.
const GROUPS = [
  { title: 'Not reporting', isReporting: false, color: 'warning' },
  { title: 'Sharing location', isReporting: true, color: 'textMuted' },
  { title: 'Not sharing location', isReporting: undefined, color: 'textMuted' },
] as const;

interface MemberRowProps {
  member: Member;
  location: MemberLocation | undefined;
}

function MemberRow({ member, location }: MemberRowProps): ReactNode {
  const isSelf = useSession().account?.userId === member.userId;
  const name = getMemberName(member);
  const hasStoppedReporting = location?.isReporting === false;
  return (
    <ListRow
      leading={<Avatar name={name} tone={location?.isReporting ? 'primary' : 'neutral'} />}
      title={isSelf ? `${name} (you)` : name}
      subtitle={location?.summary ?? getSecondaryName(member)}
      subtitleColor={hasStoppedReporting ? 'warning' : 'textMuted'}
      trailing={hasStoppedReporting ? undefined : <RoleBadge member={member} />}
      onPress={() => router.push(`/incident/${member.incidentId}/members/${member.userId}`)}
    />
  );
}

export function MembersScreen({ incident }: { incident: Incident }): ReactNode {
  const members = useMembers(incident.id);
  const [query, setQuery] = useState('');
  const listedMembers = useMemo(() => sortMembers(filterMembers(members, query)), [members, query]);
  const locations = useMemberLocations(incident.id);
  useGpsWhileFocused();

  const groups = GROUPS.map(({ title, isReporting, color }) => {
    const rows = listedMembers
      .filter(({ userId }) => locations.get(userId)?.isReporting === isReporting)
      .map((member) => ({
        key: member.userId,
        renderRow: () => <MemberRow member={member} location={locations.get(member.userId)} />,
      }));
    return { title: joinDetails(title, String(rows.length)), color, rows };
  });

  // An incident that has never synced has no member records.
  if (members.length === 0) {
    return (
      <Screen title="Members">
        <InviteSection incident={incident} isOnlyMember={incident.version === 0} />
      </Screen>
    );
  }
  const isSearching = query !== '';
  const header = (
    <Column gap="lg">
      {(isSearching || members.length >= MIN_SEARCHABLE_MEMBER_COUNT) && (
        <SearchField placeholder="Name or callsign" value={query} onChangeText={setQuery} />
      )}
      {!isSearching && <InviteSection incident={incident} />}
      {listedMembers.length === 0 && (
        <EmptyState isCompact icon={SearchX} title="Nobody here has that name or callsign" />
      )}
    </Column>
  );
  return (
    <Screen title="Members" isScrollable={false}>
      <GroupedList groups={groups} header={header} />
    </Screen>
  );
}
