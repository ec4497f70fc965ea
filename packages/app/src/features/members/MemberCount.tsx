import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createStyles } from '../../ui/useTheme';
import { formatMemberCount } from '../incidents/incidentText';
import { useMembers } from '../incidents/useIncidents';

/** The map header's way to the Members screen. */
export function MemberCount({ incidentId }: { incidentId: string }): ReactNode {
  const styles = useStyles();
  const memberCount = useMembers(incidentId).length;
  const hasTeammates = memberCount > 1;
  return (
    <Touchable
      aria-label={hasTeammates ? formatMemberCount(memberCount) : 'Invite members'}
      onPress={() => router.push(`/incident/${incidentId}/members`)}
      style={styles.button}
    >
      <Icon icon={hasTeammates ? Users : UserPlus} size={18} />
      {hasTeammates && <Text variant="label">{memberCount}</Text>}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: TARGET_SIZE.minimum,
    minWidth: TARGET_SIZE.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
