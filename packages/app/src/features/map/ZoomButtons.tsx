import {
  getCenterForOffset,
  getPositionAtOffset,
  getUncoveredCenter,
} from '@wildland/core/geo/camera';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { MAX_MAP_ZOOM } from './scene/mapScene';
import { getUncoveredViewport } from './useCameraRequests';
import { useMap } from './useMap';

/** Zooms about the center of the uncovered map, where the crosshair rests. */
export function ZoomButtons(): ReactNode {
  const map = useMap();

  function changeZoom(step: number): void {
    const { camera, size, sheetInsets } = map.state.getState();
    if (!size) return;
    const offset = getUncoveredCenter(getUncoveredViewport(size, sheetInsets));
    const zoom = Math.min(MAX_MAP_ZOOM, Math.max(0, camera.zoom + step));
    const position = getPositionAtOffset(camera, offset);
    map.emitEvent('gesture', camera);
    map.moveCamera({ zoom, center: getCenterForOffset({ ...camera, zoom }, position, offset) });
  }

  return (
    <>
      <IconButton
        label="Zoom in"
        shortcut="Plus ="
        icon={Plus}
        variant="floating"
        onPress={() => changeZoom(1)}
      />
      <IconButton
        label="Zoom out"
        shortcut="-"
        icon={Minus}
        variant="floating"
        onPress={() => changeZoom(-1)}
      />
    </>
  );
}
