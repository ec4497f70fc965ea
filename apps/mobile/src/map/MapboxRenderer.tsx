import { addCustomHeader, MapView, removeCustomHeader, setTelemetryEnabled } from '@rnmapbox/maps';
import { MAP_BACKGROUND_LAYER } from '@wildland/app/src/features/map/scene/mapScene';
import type { MapRendererProps, TileAuthorization } from '@wildland/app/src/services/MapRenderer';
import { SPACING } from '@wildland/app/src/ui/tokens';
import { normalizeBearingDeg, normalizeSignedDeg } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';
import { useEffect, useImperativeHandle, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { installGlyphs } from './glyphs';
import { MapboxCamera, type CameraMovement } from './MapboxCamera';
import { MapboxScene } from './MapboxScene';

const DEFAULT_LOGO_POSITION = { top: SPACING.sm, left: SPACING.md };
const LOGO_WIDTH = 92;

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

/** iOS measures the logo's position from the safe area, and Android from the edge of the map. */
function useNativeLogoPosition(position: MapRendererProps['logoPosition']): {
  top: number;
  left: number;
} {
  const insets = useSafeAreaInsets();
  if (!position) return DEFAULT_LOGO_POSITION;
  return Platform.OS === 'ios' ? { ...position, top: position.top - insets.top } : position;
}

export function MapboxRenderer({
  ref,
  scene,
  initialCamera,
  isInteractive,
  authorization,
  logoPosition,
  onCameraChange,
  onPress,
  onLongPress,
}: MapRendererProps): ReactNode {
  const [latestMovement, setLatestMovement] = useState<CameraMovement | null>(null);
  const { top, left } = useNativeLogoPosition(logoPosition);
  const [styleJson] = useState(() =>
    JSON.stringify({
      version: 8,
      glyphs: installGlyphs(),
      sources: {},
      layers: [MAP_BACKGROUND_LAYER],
    }),
  );

  useLayoutEffect(() => applyAuthorization(authorization), [authorization]);
  useEffect(() => {
    // By default the SDK sends the device's location to Mapbox. The setting covers every map.
    if (isInteractive) setTelemetryEnabled(false);
  }, [isInteractive]);
  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, durationMs) => setLatestMovement({ camera, durationMs }) }),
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
      logoPosition={{ top, left }}
      attributionPosition={{ top, left: left + LOGO_WIDTH }}
      onCameraChanged={({ properties: { center, zoom, heading }, gestures }) =>
        onCameraChange?.(
          { center: parsePosition(center), zoom, bearingDeg: normalizeBearingDeg(heading) },
          gestures.isGestureActive,
        )
      }
      onPress={({ geometry }) => onPress?.(parsePosition(geometry.coordinates))}
      onLongPress={({ geometry }) => onLongPress?.(parsePosition(geometry.coordinates))}
    >
      <MapboxCamera initialCamera={initialCamera} latestMovement={latestMovement} />
      <MapboxScene scene={scene} />
    </MapView>
  );
}
