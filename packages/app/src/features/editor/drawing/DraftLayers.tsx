import type { Shape } from '@wildland/core/editing/shape';
import { getHandlePositions } from '@wildland/core/editing/vertexHandles';
import type { Camera } from '@wildland/core/geo/camera';
import type { Geometry, Position } from '@wildland/core/model/geometry';
import { useMemo, type ReactNode } from 'react';
import { useMapScene, useMapState } from '../../map/useMap';
import { buildHandleScene, buildOutlineScene, type Handle } from '../scene/draftScene';

interface DraftLayersProps {
  shape: Shape;
  geometry: Geometry | null;
  camera: Camera;
  activePosition: Position | undefined;
}

/** The outline and the handles are separate sources, so panning does not send the outline again. */
export function DraftLayers({
  shape,
  geometry,
  camera,
  activePosition,
}: DraftLayersProps): ReactNode {
  const radiusPt = useMapState(({ size }) => (size ? Math.max(size.width, size.height) : 0));
  const outlineScene = useMemo(() => buildOutlineScene(geometry), [geometry]);
  const positions = useMemo(
    () => getHandlePositions(shape, camera, radiusPt),
    [shape, camera, radiusPt],
  );
  const handleScene = useMemo(() => {
    const handles: Handle[] = positions.map((position) => ({ position }));
    if (activePosition) handles.push({ position: activePosition, isActive: true });
    return buildHandleScene(handles);
  }, [positions, activePosition]);

  useMapScene('draft', outlineScene);
  useMapScene('draft', handleScene);
  return null;
}
