import type { ScreenOffset, Viewport } from '@wildland/core/geo/camera';
import type { MapState } from './MapController';

type MapLayoutState = Pick<
  MapState,
  'size' | 'panel' | 'sheetInsets' | 'topInset' | 'bannerHeight' | 'toolCursor'
>;

/** The fraction of the map's height by which a bottom sheet raises the crosshair. */
const CROSSHAIR_RISE_FRACTION = 0.065;
const MIN_CROSSHAIR_CLEARANCE = 72;

// The fractions of the map's height that the header, and the toolbar with the tabs, cover.
const HEADER_FRACTION = 0.15;
const TOOLBAR_FRACTION = 0.28;
/** Without a panel there is room to spare for a banner that appears after the map has moved. */
const SPARE_MARGIN = 32;
const EDGE_MARGIN = 36;
const BANNER_MARGIN = 16;
const MIN_VIEWPORT_HEIGHT = 80;

/**
 * How far the map's canvas is shifted on the screen, which keeps the camera's center in view:
 * centered beside a side panel, and under the crosshair above a tool's bottom sheet.
 */
export function getCanvasOffset({ size, sheetInsets, toolCursor }: MapLayoutState): ScreenOffset {
  const x = sheetInsets.left / 2;
  if (!size || !toolCursor || sheetInsets.bottom === 0) return { x, y: 0 };
  // A sheet that grows moves the map only when it would cover the crosshair.
  const maxY = size.height / 2 - sheetInsets.bottom - MIN_CROSSHAIR_CLEARANCE;
  return { x, y: Math.min(-size.height * CROSSHAIR_RISE_FRACTION, maxY) };
}

/** The heights at the top and the bottom of the map that its controls or a sheet cover. */
function getCoveredHeights(
  height: number,
  { panel, sheetInsets }: MapLayoutState,
): { top: number; bottom: number } {
  const headerHeight = height * HEADER_FRACTION;
  if (!panel) {
    return { top: headerHeight + SPARE_MARGIN, bottom: height * TOOLBAR_FRACTION + SPARE_MARGIN };
  }
  // A bottom sheet hides the header. Beside a side panel, equal margins keep the subject centered.
  return sheetInsets.bottom > 0
    ? { top: EDGE_MARGIN, bottom: sheetInsets.bottom + EDGE_MARGIN }
    : { top: headerHeight, bottom: headerHeight };
}

/** The area of the canvas that is on the screen, and that no control, banner or sheet covers. */
export function getUncoveredViewport(state: MapLayoutState): Viewport {
  const { width, height } = state.size ?? { width: 0, height: 0 };
  const { top: controlsTop, bottom } = getCoveredHeights(height, state);
  const bannersTop = Math.max(state.topInset, state.bannerHeight + BANNER_MARGIN) + BANNER_MARGIN;
  const top = Math.min(Math.max(controlsTop, bannersTop), height - bottom - MIN_VIEWPORT_HEIGHT);
  const { x, y } = getCanvasOffset(state);
  const side = x + EDGE_MARGIN;
  return { width, height, padding: { top: top - y, right: side, bottom: bottom + y, left: side } };
}
