import { Camera as NativeCamera, type CameraStop } from '@rnmapbox/maps';
import { MAX_MAP_ZOOM } from '@wildland/app/src/features/map/scene/mapScene';
import type { Camera } from '@wildland/core/geo/camera';
import { useEffect, useRef, type ReactNode } from 'react';

export interface CameraMovement {
  camera: Partial<Camera>;
  durationMs: number;
}

interface MapboxCameraProps {
  initialCamera: Camera;
  /** A prop and not a method, because `MapView` mounts its children only after its first layout. */
  latestMovement: CameraMovement | null;
}

function buildCameraStop({ center, zoom, bearingDeg }: Partial<Camera>): CameraStop {
  return { centerCoordinate: center, zoomLevel: zoom, heading: bearingDeg };
}

export function MapboxCamera({ initialCamera, latestMovement }: MapboxCameraProps): ReactNode {
  const cameraRef = useRef<NativeCamera>(null);

  useEffect(() => {
    if (!latestMovement) return;
    const { camera, durationMs } = latestMovement;
    cameraRef.current?.setCamera({
      ...buildCameraStop(camera),
      animationDuration: durationMs,
      animationMode: durationMs > 0 ? 'easeTo' : 'moveTo',
    });
  }, [latestMovement]);

  return (
    <NativeCamera
      ref={cameraRef}
      maxZoomLevel={MAX_MAP_ZOOM}
      defaultSettings={buildCameraStop(initialCamera)}
    />
  );
}
