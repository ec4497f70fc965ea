import type { Placement } from '@wildland/core/editing/draft';
import { isFixCurrent } from '@wildland/core/location/locationFix';
import { useRuntime } from '../../runtime/useRuntime';
import { getLocationStore } from '../location/locationStore';

/** Returns a getter for the current GPS position, so that the caller does not re-render on each fix. */
export function useGetGpsPlacement(): () => Placement | null {
  const runtime = useRuntime();
  return () => {
    const { fix } = getLocationStore(runtime).getState();
    return fix && isFixCurrent(fix, runtime.clock.getTimeMs())
      ? { position: fix.position, captureMethod: 'gps' }
      : null;
  };
}
