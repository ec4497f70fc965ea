import { getMetersPerPoint, type Camera } from '@wildland/core/geo/camera';
import { TARGET_SIZE } from '../../ui/tokens';

/** The ground distance by which a press may miss its target. */
export function getPressToleranceM(camera: Camera): number {
  return (getMetersPerPoint(camera) * TARGET_SIZE.minimum) / 2;
}
