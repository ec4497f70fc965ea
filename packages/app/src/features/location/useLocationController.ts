import { useRuntime } from '../../runtime/useRuntime';
import { getLocationController, type LocationController } from './LocationController';

export function useLocationController(): LocationController {
  return getLocationController(useRuntime());
}
