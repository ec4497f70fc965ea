import { formatDistanceAndDirection } from '@wildland/core/location/bearings';
import type { Position } from '@wildland/core/model/geometry';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatAge, formatDuration } from '@wildland/core/time/formatDuration';
import { useSession } from '../../runtime/useSession';
import { useSettingValue } from '../../runtime/useSetting';
import { joinDetails } from '../../ui/joinDetails';
import { useOwnFix } from '../location/useOwnFix';
import { unitSystemSetting } from '../settings/displaySettings';
import { useReportedMembers } from './useReportedMembers';

export interface MemberLocation {
  position: Position;
  ageMs: number;
  /** False once the position is more than 10 minutes old. */
  isReporting: boolean;
  /** The age, with the distance and direction from the user: "3 min · 1.5 mi SE". */
  summary: string;
}

function formatReportAge(ageMs: number, isReporting: boolean): string {
  if (!isReporting) return `Last seen ${formatAge(ageMs)}`;
  return ageMs < MINUTE_MS ? 'Now' : formatDuration(ageMs);
}

/** Last known positions by user id. A member who does not share has no entry. */
export function useMemberLocations(incidentId: string): Map<string, MemberLocation> {
  const ownUserId = useSession().account?.userId;
  const unitSystem = useSettingValue(unitSystemSetting);
  const fix = useOwnFix();

  return new Map(
    useReportedMembers(incidentId).map(({ member: { userId }, position, ageMs, freshness }) => {
      const isReporting = freshness === 'live';
      const summary =
        userId === ownUserId
          ? `Sent ${formatDuration(ageMs)} ago`
          : joinDetails(
              formatReportAge(ageMs, isReporting),
              fix && formatDistanceAndDirection(fix.position, position, unitSystem),
            );
      return [userId, { position, ageMs, isReporting, summary }];
    }),
  );
}
