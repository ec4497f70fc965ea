import { useMemo, type ReactNode } from 'react';
import { useMapScene } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { buildMemberScene } from './memberScene';
import { useMarkedMembers } from './useReportedMembers';

export function MemberMarkers(): ReactNode {
  const members = useMarkedMembers(useMapContent().incidentId);
  const scene = useMemo(() => (members.length > 0 ? buildMemberScene(members) : null), [members]);
  useMapScene('members', scene);
  return null;
}
