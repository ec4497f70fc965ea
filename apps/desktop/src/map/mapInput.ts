import type { MapRendererProps } from '@wildland/app/src/services/MapRenderer';
import type { Position } from '@wildland/core/model/geometry';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_DURATION_MS = 500;
/** MapLibre reports a shorter movement as a click. */
const MIN_DRAG_DISTANCE = 3;

export type GetProps = () => MapRendererProps;

function getPosition({ lngLat }: MapMouseEvent | MapTouchEvent): Position {
  return lngLat.wrap().toArray();
}

/** MapLibre has no long press. Holding still, or a right click, counts as one. */
export function listenForPresses(map: MapLibreMap, getProps: GetProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function reportLongPress(event: MapMouseEvent | MapTouchEvent): void {
    clearTimeout(longPressTimer);
    if (!wasLongPress) getProps().onLongPress?.(getPosition(event));
    wasLongPress = true;
  }

  for (const type of ['mousedown', 'touchstart'] as const) {
    map.on(type, (event) => {
      wasLongPress = false;
      clearTimeout(longPressTimer);
      if (type === 'mousedown' && getProps().mouse?.cursor === 'move') return;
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
    'boxzoomstart',
    'remove',
  ] as const) {
    map.on(type, () => clearTimeout(longPressTimer));
  }
  map.on('contextmenu', reportLongPress);
  map.on('click', (event) => {
    const isRepeatedClick = event.originalEvent.detail > 1;
    if (!wasLongPress && !isRepeatedClick) getProps().onPress?.(getPosition(event));
  });
}

export function listenForMouse(map: MapLibreMap, getProps: GetProps): void {
  // MapLibre's own `mousemove` pauses while the map is being dragged.
  const canvas = map.getCanvas();
  canvas.addEventListener('pointermove', ({ pointerType, offsetX, offsetY }) => {
    const offset = { x: offsetX - canvas.clientWidth / 2, y: offsetY - canvas.clientHeight / 2 };
    getProps().mouse?.onMove(pointerType === 'mouse' ? offset : null);
  });
  canvas.addEventListener('pointerleave', () => getProps().mouse?.onMove(null));
  // Otherwise the first shortcut after a click would draw a focus ring around the whole map.
  canvas.addEventListener('pointerup', () => canvas.blur());

  map.on('dblclick', (event) => {
    const { mouse } = getProps();
    if (mouse?.cursor !== 'crosshair') return;
    event.preventDefault();
    mouse.onDoubleClick(getPosition(event));
  });

  let drag: { startEvent: MapMouseEvent; hasStarted: boolean } | null = null;
  map.on('mousedown', (event) => {
    if (event.originalEvent.button !== 0 || getProps().mouse?.cursor !== 'move') return;
    event.preventDefault();
    drag = { startEvent: event, hasStarted: false };
  });
  map.on('mousemove', ({ point }) => {
    if (!drag || drag.hasStarted || point.dist(drag.startEvent.point) < MIN_DRAG_DISTANCE) return;
    drag.hasStarted = true;
    getProps().mouse?.onDragStart(getPosition(drag.startEvent));
  });
  map.on('mouseup', (event) => {
    if (drag?.hasStarted) getProps().mouse?.onDragEnd(getPosition(event));
    drag = null;
  });
  map.on('mouseout', () => {
    drag = null;
  });
}
