import { canManageIncident } from '@wildland/core/access/roles';
import { formatCoordinateParts } from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import type { Incident } from '@wildland/core/model/incident';
import { getMemberName, getSecondaryName, type Member } from '@wildland/core/model/member';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useSession } from '../../runtime/useSession';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { useGuideMe } from '../guideMe/useGuideMe';
import { ROLE_LABELS } from '../incidents/incidentText';
import { useMembers, useOpenMap } from '../incidents/useIncidents';
import { useGpsWhileFocused } from '../location/useGpsWhileFocused';
import { useMap } from '../map/useMap';
import { coordinateFormatSetting } from '../settings/displaySettings';
import { useMemberLocations } from '../sharing/useMemberLocations';
import { Avatar } from './Avatar';
import { MemberManagement } from './MemberManagement';
import { RoleBadge } from './RoleBadge';

function LastPositionCard({ member }: { member: Member }): ReactNode {
  const { incidentId, userId } = member;
  const map = useMap();
  const openMap = useOpenMap();
  const guideTo = useGuideMe();
  const coordinateFormat = useSettingValue(coordinateFormatSetting);
  const location = useMemberLocations(incidentId).get(userId);
  useGpsWhileFocused();

  function showOnMap(position: Position): void {
    openMap(incidentId);
    map.showPosition(position);
  }

  if (!location) return <Notice icon={MapPinOff} message="Not sharing a location." />;
  return (
    <Card>
      <Column gap="xs">
        <Text variant="sectionLabel" color="textMuted">
          Last position
        </Text>
        <Row wrap style={{ columnGap: SPACING.md }}>
          {formatCoordinateParts(location.position, coordinateFormat).map((part, index) => (
            <Text key={index} variant="statValue">
              {part}
            </Text>
          ))}
        </Row>
        <Text variant="secondary" color={location.isReporting ? 'textMuted' : 'warning'}>
          {location.summary}
        </Text>
      </Column>
      <Row gap="sm" wrap>
        <Button
          label="Guide me"
          icon={Navigation}
          grow
          onPress={() => guideTo({ type: 'member', incidentId, userId })}
        />
        <Button
          label="Show on map"
          icon={MapIcon}
          variant="secondary"
          grow
          onPress={() => showOnMap(location.position)}
        />
      </Row>
    </Card>
  );
}

interface MemberScreenProps {
  incident: Incident;
  userId: string;
}

export function MemberScreen({ incident, userId }: MemberScreenProps): ReactNode {
  const isSelf = useSession().account?.userId === userId;
  const isNarrow = useIsNarrowLayout();
  const member = useMembers(incident.id).find((candidate) => candidate.userId === userId);

  if (!member) {
    return (
      <Screen title="Member">
        <EmptyState icon={UserX} title="This person isn’t on the incident" />
      </Screen>
    );
  }
  const name = getMemberName(member);
  return (
    <Screen title="Member">
      <Row gap="lg">
        {!isNarrow && <Avatar name={name} isLarge />}
        <Column grow>
          <Text role="heading" variant="sheetTitle">
            {name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {joinDetails(
              getSecondaryName(member),
              isNarrow && ROLE_LABELS[member.role],
              `Joined ${format(member.joinedAt, 'MMM d')}`,
            )}
          </Text>
        </Column>
        {!isNarrow && <RoleBadge member={member} />}
      </Row>
      {isSelf ? (
        <Button
          label="Edit your profile"
          variant="secondary"
          onPress={() => router.push('/account/profile')}
        />
      ) : (
        <LastPositionCard member={member} />
      )}
      {canManageIncident(incident.role) && !isSelf && <MemberManagement member={member} />}
    </Screen>
  );
}
