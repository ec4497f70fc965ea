import { addCustomHeader, Camera, MapView, removeCustomHeader } from '@rnmapbox/maps';
import { MAP_BACKGROUND_LAYER, MAX_MAP_ZOOM } from '@wildland/app/src/features/map/scene/mapScene';
import type { MapRendererProps, TileAuthorization } from '@wildland/app/src/services/MapRenderer';
import { SPACING } from '@wildland/app/src/ui/tokens';
import { normalizeBearingDeg, normalizeSignedDeg } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';
import { useImperativeHandle, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { installGlyphs } from './glyphs';
import { MapboxScene } from './MapboxScene';

// Mapbox's terms require its logo and attribution to be visible, so they sit below the map's header.
const HEADER_CLEARANCE = 76;

function parsePosition([lon = 0, lat = 0]: number[]): Position {
  return [normalizeSignedDeg(lon), lat];
}

function applyAuthorization(authorization: TileAuthorization | null): void {
  if (!authorization) {
    removeCustomHeader('Authorization');
    return;
  }
  // Without `urlRegexp`, the header would go to every host. Android matches the whole URL.
  const urlRegexp = `^${authorization.urlPrefix.replace(/[^\w]/g, '\\$&')}.*`;
  addCustomHeader('Authorization', `Bearer ${authorization.token}`, { urlRegexp });
}

export function MapboxRenderer({
  ref,
  scene,
  initialCamera,
  isInteractive,
  authorization,
  onCameraChange,
  onPress,
  onLongPress,
}: MapRendererProps): ReactNode {
  const cameraRef = useRef<Camera>(null);
  const insets = useSafeAreaInsets();
  const top = isInteractive ? insets.top + HEADER_CLEARANCE : SPACING.sm;
  const [styleJson] = useState(() =>
    JSON.stringify({
      version: 8,
      glyphs: installGlyphs(),
      sources: {},
      layers: [MAP_BACKGROUND_LAYER],
    }),
  );

  useLayoutEffect(() => applyAuthorization(authorization), [authorization]);
  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ center, zoom, bearingDeg }, animationDuration) {
        cameraRef.current?.setCamera({
          centerCoordinate: center,
          zoomLevel: zoom,
          heading: bearingDeg,
          animationDuration,
          animationMode: animationDuration > 0 ? 'easeTo' : 'moveTo',
        });
      },
    }),
    [],
  );

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={scene.nativeStyleUrl}
      styleJSON={styleJson}
      projection="mercator"
      // Android cannot clip a SurfaceView or blend the night filter with one.
      surfaceView={false}
      scaleBarEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      logoPosition={{ top, left: SPACING.md }}
      attributionPosition={{ top, left: 104 }}
      onCameraChanged={({ properties: { center, zoom, heading }, gestures }) =>
        onCameraChange?.(
          { center: parsePosition(center), zoom, bearingDeg: normalizeBearingDeg(heading) },
          gestures.isGestureActive,
        )
      }
      onPress={({ geometry }) => onPress?.(parsePosition(geometry.coordinates))}
      onLongPress={({ geometry }) => onLongPress?.(parsePosition(geometry.coordinates))}
    >
      <Camera
        ref={cameraRef}
        maxZoomLevel={MAX_MAP_ZOOM}
        defaultSettings={{
          centerCoordinate: initialCamera.center,
          zoomLevel: initialCamera.zoom,
          heading: initialCamera.bearingDeg,
        }}
      />
      <MapboxScene scene={scene} />
    </MapView>
  );
}
