import { getTileHeaders } from '@wildland/app/src/features/layers/tileHeaders';
import { MAX_MAP_ZOOM } from '@wildland/app/src/features/map/scene/mapScene';
import { normalizeBearingDeg } from '@wildland/core/geo/sphere';
import { addProtocol, Map as MapLibreMap } from 'maplibre-gl';
import { loadStoredFile, STORED_FILE_PROTOCOL } from '../fileStore';
import { listenForMouse, listenForPresses, type GetProps } from './mapInput';

addProtocol(STORED_FILE_PROTOCOL, loadStoredFile);

/** Creates an empty map in `container` that reports its events to the renderer's latest props. */
export function createMap(container: HTMLElement, getProps: GetProps): MapLibreMap {
  const { initialCamera, isInteractive } = getProps();
  const map = new MapLibreMap({
    container,
    style: { version: 8, sources: {}, layers: [] },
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
    // Without another frame, the map never becomes idle after its last tile fails.
    if ('tile' in event) map.triggerRepaint();
    else console.error(event.error);
  });
  for (const type of ['dataloading', 'movestart', 'idle'] as const) {
    map.on(type, () =>
      container.setAttribute(
        'aria-busy',
        String(type !== 'idle' || map.getLayersOrder().length === 0),
      ),
    );
  }
  listenForPresses(map, getProps);
  listenForMouse(map, getProps);
  return map;
}
