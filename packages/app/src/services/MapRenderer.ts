import type { Camera } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import type { Ref } from 'react';
import type { MapScene } from '../features/map/scene/mapScene';

export interface MapHandle {
  moveCamera: (camera: Partial<Camera>, durationMs: number) => void;
}

/** The session token, to be sent only with requests whose URL starts with `urlPrefix`. */
export interface TileAuthorization {
  urlPrefix: string;
  token: string;
}

export interface MapRendererProps {
  ref?: Ref<MapHandle>;
  scene: MapScene;
  initialCamera: Camera;
  isInteractive: boolean;
  authorization: TileAuthorization | null;
  /** `isGesture` is false for a movement that `moveCamera` started. */
  onCameraChange?: (camera: Camera, isGesture: boolean) => void;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
}
