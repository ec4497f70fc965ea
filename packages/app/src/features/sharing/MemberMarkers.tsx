import { dequal as isEqual } from 'dequal/lite';
import { useState, type ReactNode } from 'react';
import { useMapScene } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { buildMemberScene } from './memberScene';
import { useMarkedMembers } from './useReportedMembers';

export function MemberMarkers(): ReactNode {
  const members = useMarkedMembers(useMapContent().incidentId);
  const latestScene = members.length > 0 ? buildMemberScene(members) : null;

  // Ages change on every render, but the map is redrawn only when a position or a label does.
  const [scene, setScene] = useState(latestScene);
  if (!isEqual(latestScene, scene)) setScene(latestScene);
  useMapScene('members', scene);
  return null;
}
