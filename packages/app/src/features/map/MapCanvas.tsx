import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../runtime/useRuntime';
import type { MapHandle, MapMouse } from '../../services/MapRenderer';
import { NightFilter } from '../../ui/NightFilter';
import { SPACING } from '../../ui/tokens';
import { useIsDesktopLayout } from '../../ui/useIsWideLayout';
import { useThemeName } from '../../ui/useTheme';
import { useTileAuthorization } from '../layers/useTileAuthorization';
import { CanvasContainer } from './CanvasContainer';
import { SCENE_SLOTS, type MapState } from './MapController';
import { buildAnchorScene, mergeScenes, type MapScene } from './scene/mapScene';
import { SHADE_SCENES } from './scene/shadeScene';
import { useCameraRequests } from './useCameraRequests';
import { useMap, useMapScene, useMapState } from './useMap';
import { useStagedScene } from './useStagedScene';
import { getCanvasOffset } from './viewport';

function buildMapScene(scenesById: MapState['scenesById']): MapScene {
  const entries = Object.values(scenesById);
  return mergeScenes(
    SCENE_SLOTS.flatMap((slot) => [
      ...entries.filter((entry) => entry.slot === slot).map(({ scene }) => scene),
      buildAnchorScene(slot),
    ]),
  );
}

/** The uncovered corner below the banners, measured on the canvas. */
function getLogoPosition(state: MapState): { top: number; left: number } {
  const { x, y } = getCanvasOffset(state);
  return { top: state.topInset - y, left: state.sheetInsets.left + SPACING.md - x };
}

/** In a window of a phone's size, the mouse acts as a finger. */
function useMapMouse(): MapMouse | undefined {
  const map = useMap();
  const cursor = useMapState(
    ({ toolCursor, isFeatureHovered }) => toolCursor ?? (isFeatureHovered ? 'pointer' : 'grab'),
  );
  if (!useIsDesktopLayout()) return undefined;
  return {
    cursor,
    onMove: (mouseOffset) =>
      map.state.setState(mouseOffset ? { mouseOffset, hasMouse: true } : { mouseOffset }),
    onDoubleClick: (position) => map.emitEvent('doubleClick', position),
    onDragStart: (position) => map.emitEvent('dragStart', position),
    onDragEnd: (position) => map.emitEvent('dragEnd', position),
  };
}

/** Connects the map controller to the platform's renderer. */
export function MapCanvas(): ReactNode {
  const { MapRenderer } = useServices();
  const map = useMap();
  const handleRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(map.state.getState().camera);
  const scenesById = useMapState((state) => state.scenesById);
  const scene = useStagedScene(useMemo(() => buildMapScene(scenesById), [scenesById]));
  const authorization = useTileAuthorization();
  const logoPosition = useMapState(useShallow(getLogoPosition));
  const mouse = useMapMouse();
  useMapScene('shade', SHADE_SCENES[useThemeName()]);
  useCameraRequests(handleRef);

  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    map.state.setState({ isFocused });
    return () => map.state.setState({ isFocused: false });
  }, [map, isFocused]);

  return (
    <CanvasContainer>
      <NightFilter style={StyleSheet.absoluteFill}>
        <MapRenderer
          ref={handleRef}
          scene={scene}
          initialCamera={initialCamera}
          isInteractive
          authorization={authorization}
          mouse={mouse}
          logoPosition={logoPosition}
          onCameraChange={(camera, isGesture) => {
            map.state.setState({ camera });
            if (isGesture) map.emitEvent('gesture', camera);
          }}
          onPress={(position) => map.emitEvent('press', position)}
          onLongPress={(position) => map.emitEvent('longPress', position)}
        />
      </NightFilter>
    </CanvasContainer>
  );
}
