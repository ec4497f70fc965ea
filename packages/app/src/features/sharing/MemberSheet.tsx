import { formatCoordinates } from '@wildland/core/coordinates/formatCoordinates';
import { getBearingDeg, getDistanceM } from '@wildland/core/geo/sphere';
import { getBearingQuantity } from '@wildland/core/location/bearings';
import { getMemberName } from '@wildland/core/model/member';
import { formatAge } from '@wildland/core/time/formatDuration';
import { getDistanceQuantity, getShortDistanceQuantity } from '@wildland/core/units/quantities';
import Navigation from 'lucide-react-native/icons/navigation';
import User from 'lucide-react-native/icons/user';
import { useEffect, type ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { Sheet } from '../../ui/Sheet';
import { StatRow, type Stat } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { useGuideMe } from '../guideMe/useGuideMe';
import { useOwnFix } from '../location/useOwnFix';
import { useMap } from '../map/useMap';
import { coordinateFormatSetting, unitSystemSetting } from '../settings/displaySettings';
import { useReportedMembers } from './useReportedMembers';

interface MemberSheetProps {
  incidentId: string;
  userId: string;
}

export function MemberSheet({ incidentId, userId }: MemberSheetProps): ReactNode {
  const map = useMap();
  const fix = useOwnFix();
  const guideTo = useGuideMe();
  const [unitSystem] = useSetting(unitSystemSetting);
  const [coordinateFormat] = useSetting(coordinateFormatSetting);
  const report = useReportedMembers(incidentId).find(({ member }) => member.userId === userId);
  const hasReport = report !== undefined;

  useEffect(() => {
    if (!hasReport) map.closePanel();
  }, [map, hasReport]);
  if (!report) return null;

  const { member, position, accuracyM, ageMs, freshness } = report;
  const accuracy = getShortDistanceQuantity(accuracyM, unitSystem);
  const relativeStats: Stat[] = fix
    ? [
        {
          label: 'Distance',
          ...getDistanceQuantity(getDistanceM(fix.position, position), unitSystem),
        },
        { label: 'Bearing', ...getBearingQuantity(getBearingDeg(fix.position, position), 'true') },
      ]
    : [];

  return (
    <Sheet
      title={getMemberName(member)}
      subtitle={joinDetails(
        member.callsign !== null && member.displayName,
        `Seen ${formatAge(ageMs)}`,
      )}
      leading={<IconTile icon={User} tone={freshness === 'live' ? 'primary' : 'warning'} />}
      onClose={map.closePanel}
      footer={
        <Button
          label="Guide me"
          icon={Navigation}
          onPress={() => guideTo({ type: 'member', incidentId, userId })}
        />
      }
    >
      <Text variant="statValue" selectable>
        {formatCoordinates(position, coordinateFormat)}
      </Text>
      <StatRow
        stats={[...relativeStats, { label: 'Accuracy', ...accuracy, value: `±${accuracy.value}` }]}
      />
    </Sheet>
  );
}
