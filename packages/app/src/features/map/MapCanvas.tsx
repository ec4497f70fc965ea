import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../runtime/useRuntime';
import type { MapHandle } from '../../services/MapRenderer';
import { NightFilter } from '../../ui/NightFilter';
import { useThemeName } from '../../ui/useTheme';
import { useTileAuthorization } from '../layers/useTileAuthorization';
import { SCENE_SLOTS, type MapState } from './MapController';
import { buildAnchorScene, mergeScenes, type MapScene } from './scene/mapScene';
import { SHADE_SCENES } from './scene/shadeScene';
import { useCameraRequests } from './useCameraRequests';
import { useMap, useMapScene, useMapState } from './useMap';
import { useStagedScene } from './useStagedScene';

function buildMapScene(scenesById: MapState['scenesById']): MapScene {
  const entries = Object.values(scenesById);
  return mergeScenes(
    SCENE_SLOTS.flatMap((slot) => [
      ...entries.filter((entry) => entry.slot === slot).map(({ scene }) => scene),
      buildAnchorScene(slot),
    ]),
  );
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
  useMapScene('shade', SHADE_SCENES[useThemeName()]);
  useCameraRequests(handleRef);

  return (
    <NightFilter
      testID="map-canvas"
      style={StyleSheet.absoluteFill}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => {
        // A hidden tab has no size.
        if (width > 0) map.state.setState({ size: { width, height } });
      }}
    >
      <MapRenderer
        ref={handleRef}
        scene={scene}
        initialCamera={initialCamera}
        isInteractive
        authorization={authorization}
        onCameraChange={(camera, isGesture) => {
          map.state.setState({ camera });
          if (isGesture) map.emitEvent('gesture', camera);
        }}
        onPress={(position) => map.emitEvent('press', position)}
        onLongPress={(position) => map.emitEvent('longPress', position)}
      />
    </NightFilter>
  );
}
