import { getMetersPerPoint } from '@wildland/core/geo/camera';
import { getDestination, getDistanceM } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { MemberSheet } from './MemberSheet';
import { useMarkedMembers } from './useReportedMembers';

// A circle of this radius, this far above the dot, covers the dot and the middle of its label.
const TARGET_RADIUS_PT = 26;
const TARGET_OFFSET_PT = 14;

/** Returns a function that opens the member whose marker is at a position, and says if it did. */
export function useOpenMemberAt(): (position: Position) => boolean {
  const map = useMap();
  const members = useMarkedMembers(useMapContent().incidentId);

  return (pressedPosition) => {
    const { camera, panel } = map.state.getState();
    const metersPerPoint = getMetersPerPoint(camera);
    const center = getDestination(
      pressedPosition,
      camera.bearingDeg + 180,
      TARGET_OFFSET_PT * metersPerPoint,
    );
    const [nearest] = members
      .map(({ member, position }) => ({ member, distanceM: getDistanceM(center, position) }))
      .sort((a, b) => a.distanceM - b.distanceM);
    if (!nearest || nearest.distanceM > TARGET_RADIUS_PT * metersPerPoint) return false;

    const { incidentId, userId } = nearest.member;
    // A second press reaches the feature that the member is standing on.
    if (panel?.element.key === userId) return false;
    map.openPanel(<MemberSheet key={userId} incidentId={incidentId} userId={userId} />);
    return true;
  };
}
