import type { Viewport } from '@wildland/core/geo/camera';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMapState } from './useMap';
import { getUncoveredViewport } from './viewport';

/** The map's uncovered area. It is the same object until the size or the padding changes. */
export function useUncoveredViewport(): Viewport {
  const size = useMapState((state) => state.size);
  const padding = useMapState(useShallow((state) => getUncoveredViewport(state).padding));
  return useMemo(() => ({ width: 0, height: 0, ...size, padding }), [size, padding]);
}
