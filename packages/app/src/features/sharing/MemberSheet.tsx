import { getDistanceM } from '@wildland/core/geo/sphere';
import { getMemberName } from '@wildland/core/model/member';
import { formatAge } from '@wildland/core/time/formatDuration';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { StatRow, type Stat } from '../../ui/StatRow';
import { PositionText } from '../coordinates/PositionText';
import { useKeepInView } from '../editor/sheet/useKeepInView';
import { useMeasurementFormat } from '../editor/useMeasurementFormat';
import { useClosePanelWhen } from '../editor/usePanelGuards';
import { useGuideMe } from '../guideMe/useGuideMe';
import { useOwnFix } from '../location/useOwnFix';
import { useMap } from '../map/useMap';
import { Avatar } from '../members/Avatar';
import { useReportedMembers, type ReportedMember } from './useReportedMembers';

function ReportSheet({ report }: { report: ReportedMember }): ReactNode {
  const map = useMap();
  const fix = useOwnFix();
  const guideTo = useGuideMe();
  const { getBearing, getLength } = useMeasurementFormat();
  useKeepInView({ type: 'Point', coordinates: report.position }, false);

  const { member, position, accuracyM, ageMs, freshness } = report;
  const { incidentId, userId } = member;
  const accuracy = getLength(accuracyM);
  const relativeStats: Stat[] = fix
    ? [
        { label: 'Distance', ...getLength(getDistanceM(fix.position, position)) },
        { label: 'Bearing', ...getBearing(fix.position, position) },
      ]
    : [];

  return (
    <Sheet
      title={getMemberName(member)}
      subtitle={`Seen ${formatAge(ageMs)}`}
      leading={
        <Avatar name={getMemberName(member)} tone={freshness === 'live' ? 'primary' : 'warning'} />
      }
      onClose={map.closePanel}
      footer={
        <Button
          label="Guide me"
          icon={Navigation}
          onPress={() => guideTo({ type: 'member', incidentId, userId })}
        />
      }
    >
      <PositionText position={position} variant="readout" />
      <StatRow
        stats={[...relativeStats, { label: 'Accuracy', ...accuracy, value: `±${accuracy.value}` }]}
      />
    </Sheet>
  );
}

interface MemberSheetProps {
  incidentId: string;
  userId: string;
}

export function MemberSheet({ incidentId, userId }: MemberSheetProps): ReactNode {
  const report = useReportedMembers(incidentId).find(({ member }) => member.userId === userId);
  useClosePanelWhen(!report);
  return report && <ReportSheet report={report} />;
}
