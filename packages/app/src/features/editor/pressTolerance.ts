import { getMetersPerPoint } from '@wildland/core/geo/camera';
import { TARGET_SIZE } from '../../ui/tokens';
import type { MapState } from '../map/MapController';

const TOLERANCES_PT = { mouse: 12, touch: TARGET_SIZE.minimum / 2 };

/** The ground distance by which a press may miss its target. */
export function getPressToleranceM({
  camera,
  mouseOffset,
}: Pick<MapState, 'camera' | 'mouseOffset'>): number {
  return getMetersPerPoint(camera) * TOLERANCES_PT[mouseOffset ? 'mouse' : 'touch'];
}
