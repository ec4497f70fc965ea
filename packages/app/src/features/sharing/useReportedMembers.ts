import {
  getPositionFreshness,
  POSITION_RETENTION_MS,
  type PositionFreshness,
} from '@wildland/core/location/livePosition';
import type { Position } from '@wildland/core/model/geometry';
import type { Member } from '@wildland/core/model/member';
import { SECOND_MS } from '@wildland/core/time/durations';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useNowMs } from '../../runtime/useNowMs';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';
import { useMembers } from '../incidents/useIncidents';
import { getMemberPositions } from './MemberPositions';

export interface ReportedMember {
  member: Member;
  position: Position;
  accuracyM: number;
  ageMs: number;
  freshness: PositionFreshness;
}

/** The current members who have reported a position in the last 24 hours. */
export function useReportedMembers(incidentId: string | null): ReportedMember[] {
  const positions = useStore(getMemberPositions(useRuntime()).state, (state) => state.positions);
  const members = useMembers(incidentId);
  const nowMs = useNowMs(5 * SECOND_MS);

  return useMemo(() => {
    const membersById = new Map(members.map((member) => [member.userId, member]));
    return positions.flatMap(
      ({ userId, lon, lat, accuracyM, timestamp, ...report }): ReportedMember[] => {
        const member = membersById.get(userId);
        const ageMs = nowMs - timestamp;
        if (member?.incidentId !== report.incidentId || ageMs > POSITION_RETENTION_MS) return [];
        const freshness = getPositionFreshness(timestamp, nowMs);
        return [{ member, position: [lon, lat], accuracyM, ageMs, freshness }];
      },
    );
  }, [positions, members, nowMs]);
}

/** The members whom the map shows. The puck stands for the user. */
export function useMarkedMembers(incidentId: string | null): ReportedMember[] {
  const members = useReportedMembers(incidentId);
  const ownUserId = useSession().account?.userId;
  return useMemo(
    () =>
      members.filter(
        ({ member, freshness }) => freshness !== 'hidden' && member.userId !== ownUserId,
      ),
    [members, ownUserId],
  );
}
