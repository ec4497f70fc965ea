import { getBounds } from '@wildland/core/geo/bounds';
import type { Camera, ScreenOffset } from '@wildland/core/geo/camera';
import type { Bounds, Geometry, Position } from '@wildland/core/model/geometry';
import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoizePerRuntime } from '../../runtime/runtime';
import type { SheetInsets } from '../../ui/Sheet';
import { NoticeStore } from './notices/NoticeStore';
import { savedCameraSetting } from './savedCamera';
import type { MapScene } from './scene/mapScene';

/** The order in which scenes are stacked, from the bottom up. */
export const SCENE_SLOTS = [
  'base',
  'pdf',
  'overlay',
  'shade',
  'zones',
  'features',
  'draft',
  'members',
  'puck',
] as const;

export type SceneSlot = (typeof SCENE_SLOTS)[number];

const WESTERN_US_CAMERA: Camera = { center: [-114.5, 41], zoom: 3.6, bearingDeg: 0 };
const CLOSE_ZOOM = 14;
const MAX_SHAPE_ZOOM = 16.5;

export type CameraRequest = { camera: Partial<Camera> } | { bounds: Bounds; maxZoom: number };

export type ToolCursor = 'crosshair' | 'move';

export interface MapState {
  /** Its center is that of the visible map. It changes on every frame of a gesture. */
  camera: Camera;
  /** Null until the map has been laid out. */
  size: { width: number; height: number } | null;
  /** Whether the map is the screen that the user sees. */
  isFocused: boolean;
  /** True while a browser hides the map behind another screen, where it has no layout. */
  isLayoutStale: boolean;
  /** A movement that waits until the map is on screen. */
  cameraRequest: CameraRequest | null;
  panel: { key: number; element: ReactElement } | null;
  sheetInsets: SheetInsets;
  scenesById: Record<string, { slot: SceneSlot; scene: MapScene }>;
  /** The distance from the top of the map to the first point below its header and banners. */
  topInset: number;
  /** On a phone in landscape the banners are beside the header, and can extend below `topInset`. */
  bannerHeight: number;
  /** Null unless a mouse is over the map. */
  mouseOffset: ScreenOffset | null;
  /** Whether a mouse has been over the map since the app started. */
  hasMouse: boolean;
  isFeatureHovered: boolean;
  /** Null unless a tool is waiting for a position. */
  toolCursor: ToolCursor | null;
}

export interface MapEvents {
  press: Position;
  longPress: Position;
  doubleClick: Position;
  dragStart: Position;
  dragEnd: Position;
  /** The user moved the map. */
  gesture: Camera;
}

type HandlerLists = { [Name in keyof MapEvents]: ((value: MapEvents[Name]) => void)[] };

/** The state and commands of the main map. It can be used from any screen. */
export class MapController {
  readonly state: StoreApi<MapState>;
  readonly notices = new NoticeStore();
  private readonly handlers: HandlerLists = {
    press: [],
    longPress: [],
    doubleClick: [],
    dragStart: [],
    dragEnd: [],
    gesture: [],
  };
  private panelCount = 0;

  constructor(camera: Camera) {
    this.state = createStore<MapState>(() => ({
      camera,
      size: null,
      isFocused: false,
      isLayoutStale: false,
      cameraRequest: null,
      panel: null,
      sheetInsets: { left: 0, bottom: 0 },
      scenesById: {},
      topInset: 0,
      bannerHeight: 0,
      mouseOffset: null,
      hasMouse: false,
      isFeatureHovered: false,
      toolCursor: null,
    }));
  }

  moveCamera(camera: Partial<Camera>): void {
    this.state.setState({ cameraRequest: { camera } });
  }

  /** Frames `bounds`, north up, in the area that controls, banners and sheets leave uncovered. */
  showBounds(bounds: Bounds, maxZoom = CLOSE_ZOOM): void {
    this.state.setState({ cameraRequest: { bounds, maxZoom } });
  }

  /** Frames a point with its surroundings, and any other geometry as large as it fits. */
  showGeometry(geometry: Geometry): void {
    this.showBounds(getBounds(geometry), geometry.type === 'Point' ? CLOSE_ZOOM : MAX_SHAPE_ZOOM);
  }

  /** Centers the map, or the part that a sheet leaves, on a position. It zooms in from far out. */
  showPosition([lon, lat]: Position): void {
    const { camera, panel } = this.state.getState();
    const zoom = Math.max(CLOSE_ZOOM, camera.zoom);
    if (panel) this.showBounds([lon, lat, lon, lat], zoom);
    else this.moveCamera({ center: [lon, lat], zoom, bearingDeg: 0 });
  }

  /** Shows `element`, usually a `Sheet`, in place of the map's controls and any other panel. */
  openPanel(element: ReactElement): void {
    this.panelCount += 1;
    this.state.setState({ panel: { key: this.panelCount, element } });
  }

  closePanel = (): void => {
    this.state.setState({ panel: null });
  };

  setSheetInsets = (sheetInsets: SheetInsets): void => {
    this.state.setState({ sheetInsets });
  };

  /** Adds or replaces the scene with `id`; null removes it. */
  setScene(id: string, slot: SceneSlot, scene: MapScene | null): void {
    const { scenesById } = this.state.getState();
    const { [id]: previous, ...otherScenes } = scenesById;
    if (!scene && !previous) return;
    this.state.setState({
      scenesById: scene ? { ...scenesById, [id]: { slot, scene } } : otherScenes,
    });
  }

  addHandler<Name extends keyof MapEvents>(
    name: Name,
    handler: (value: MapEvents[Name]) => void,
  ): () => void {
    const handlers = this.handlers[name];
    handlers.push(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }

  /** A press goes only to the newest handler, so that a panel can take it over while it is open. */
  emitEvent<Name extends keyof MapEvents>(name: Name, value: MapEvents[Name]): void {
    const isExclusive = name === 'press' || name === 'longPress';
    for (const handler of this.handlers[name].slice(isExclusive ? -1 : 0)) handler(value);
  }
}

export const getMapController = memoizePerRuntime(
  ({ settings }) =>
    new MapController(settings.getValue(savedCameraSetting)?.camera ?? WESTERN_US_CAMERA),
);
