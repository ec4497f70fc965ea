import type { Camera, ScreenOffset } from '@wildland/core/geo/camera';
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

/** Mouse input, which only the desktop's renderer reports. */
export interface MapMouse {
  /** With `crosshair` a double click does not zoom, and with `move` a drag does not pan. */
  cursor: 'grab' | 'pointer' | 'crosshair' | 'move';
  /** Receives null when the mouse leaves the map. */
  onMove: (offset: ScreenOffset | null) => void;
  onDoubleClick: (position: Position) => void;
  onDragStart: (position: Position) => void;
  onDragEnd: (position: Position) => void;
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
  mouse?: MapMouse;
  /** A corner that no control covers, for the logo that Mapbox's terms require on the phone. */
  logoPosition?: { top: number; left: number };
}
