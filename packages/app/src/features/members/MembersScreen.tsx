import type { Incident } from '@wildland/core/model/incident';
import { getMemberName, getSecondaryName, sortMembers } from '@wildland/core/model/member';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, type ReactNode } from 'react';
import { SectionList } from 'react-native';
import { View } from 'react-native';
import { useSession } from '../../runtime/useSession';
import { EmptyState } from '../../ui/EmptyState';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { createStyles } from '../../ui/useTheme';
import { useMembers } from '../incidents/useIncidents';
import { useGpsWhileFocused } from '../location/useGpsWhileFocused';
import { useMemberLocations } from '../sharing/useMemberLocations';
import { Avatar } from './Avatar';
import { InviteSection } from './InviteSection';
import { RoleBadge } from './RoleBadge';

// Those who stopped reporting come first, because they may need to be found.
const GROUPS = [
  { title: 'Not reporting', isReporting: false, color: 'warning' },
  { title: 'Sharing location', isReporting: true, color: 'textMuted' },
  { title: 'Not sharing location', isReporting: undefined, color: 'textMuted' },
] as const;

export function MembersScreen({ incident }: { incident: Incident }): ReactNode {
  const styles = useStyles();
  const ownUserId = useSession().account?.userId;
  const members = useMembers(incident.id);
  const sortedMembers = useMemo(() => sortMembers(members), [members]);
  const locations = useMemberLocations(incident.id);
  useGpsWhileFocused();

  const sections = GROUPS.map((group) => ({
    ...group,
    data: sortedMembers.filter(
      ({ userId }) => locations.get(userId)?.isReporting === group.isReporting,
    ),
  })).filter(({ data }) => data.length > 0);

  return (
    <Screen title="Members" isScrollable={false}>
      <SectionList
        sections={sections}
        keyExtractor={({ userId }) => userId}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<InviteSection incident={incident} />}
        ListEmptyComponent={
          <EmptyState
            icon={UserPlus}
            title="Only you so far"
            message="Your crew appears here as they join."
          />
        }
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="sectionLabel" color={section.color} style={styles.heading}>
            {joinDetails(section.title, String(section.data.length))}
          </Text>
        )}
        renderItem={({ item: member, index, section }) => {
          const name = getMemberName(member);
          return (
            <View
              style={[
                styles.row,
                index === 0 && styles.firstRow,
                index === section.data.length - 1 && styles.lastRow,
              ]}
            >
              <ListRow
                leading={<Avatar name={name} tone={section.isReporting ? 'primary' : 'neutral'} />}
                title={member.userId === ownUserId ? `${name} (you)` : name}
                subtitle={locations.get(member.userId)?.summary ?? getSecondaryName(member)}
                subtitleColor={section.color}
                trailing={section.isReporting === false ? undefined : <RoleBadge member={member} />}
                onPress={() => router.push(`/incident/${incident.id}/members/${member.userId}`)}
              />
            </View>
          );
        }}
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  list: { flexGrow: 1, paddingBottom: SPACING.lg },
  heading: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
