import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { MAX_MAP_ZOOM } from './scene/mapScene';
import { useMap, useMapState } from './useMap';

export function ZoomButtons(): ReactNode {
  const map = useMap();
  const isAtMaxZoom = useMapState(({ camera }) => camera.zoom >= MAX_MAP_ZOOM);

  function changeZoom(step: number): void {
    const { camera } = map.state.getState();
    map.emitEvent('gesture', camera);
    map.moveCamera({ zoom: Math.min(MAX_MAP_ZOOM, Math.max(0, camera.zoom + step)) });
  }

  return (
    <>
      <IconButton
        label="Zoom in"
        shortcut="Plus ="
        icon={Plus}
        variant="floating"
        disabled={isAtMaxZoom}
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
