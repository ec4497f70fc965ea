import { getTileHeaders } from '@wildland/app/src/features/layers/tileHeaders';
import { MAP_BACKGROUND_LAYER, MAX_MAP_ZOOM } from '@wildland/app/src/features/map/scene/mapScene';
import type { MapRendererProps } from '@wildland/app/src/services/MapRenderer';
import { normalizeBearingDeg } from '@wildland/core/geo/sphere';
import {
  addProtocol,
  Map as MapLibreMap,
  type MapMouseEvent,
  type MapTouchEvent,
} from 'maplibre-gl';
import { loadStoredFile, STORED_FILE_PROTOCOL } from '../fileStore';

const LONG_PRESS_DURATION_MS = 500;

addProtocol(STORED_FILE_PROTOCOL, loadStoredFile);

type GetProps = () => MapRendererProps;

/** MapLibre has no long press. Holding still, or a right click, counts as one. */
function listenForPresses(map: MapLibreMap, getProps: GetProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function reportLongPress({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    clearTimeout(longPressTimer);
    if (!wasLongPress) getProps().onLongPress?.(lngLat.wrap().toArray());
    wasLongPress = true;
  }

  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, (event) => {
      wasLongPress = false;
      clearTimeout(longPressTimer);
      longPressTimer = setTimeout(() => reportLongPress(event), LONG_PRESS_DURATION_MS);
    });
  }
  for (const type of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'dragstart',
    'zoomstart',
    'rotatestart',
    'remove',
  ] as const) {
    map.on(type, () => clearTimeout(longPressTimer));
  }
  map.on('contextmenu', reportLongPress);
  map.on('click', ({ lngLat }) => {
    if (!wasLongPress) getProps().onPress?.(lngLat.wrap().toArray());
  });
}

/** Creates an empty map in `container` that reports its events to the renderer's latest props. */
export function createMap(container: HTMLElement, getProps: GetProps): MapLibreMap {
  const { initialCamera, isInteractive } = getProps();
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [MAP_BACKGROUND_LAYER] },
    center: [initialCamera.center[0], initialCamera.center[1]],
    zoom: initialCamera.zoom,
    bearing: initialCamera.bearingDeg,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    interactive: isInteractive,
    attributionControl: false,
    transformRequest: (url) => ({ url, headers: getTileHeaders(url, getProps().authorization) }),
  });

  map.on('move', ({ originalEvent }) => {
    const camera = {
      center: map.getCenter().wrap().toArray(),
      zoom: map.getZoom(),
      bearingDeg: normalizeBearingDeg(map.getBearing()),
    };
    getProps().onCameraChange?.(camera, originalEvent !== undefined);
  });
  // Failed tiles are expected, and `useFailingTileSets` reports them to the user.
  map.on('error', (event) => {
    if (!('tile' in event)) console.error(event.error);
  });
  for (const type of ['dataloading', 'movestart', 'idle'] as const) {
    map.on(type, () => container.setAttribute('aria-busy', String(type !== 'idle')));
  }
  listenForPresses(map, getProps);
  return map;
}
