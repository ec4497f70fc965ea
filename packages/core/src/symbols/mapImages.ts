import { LINE_STYLES } from './drawings/lineStyles';
import { getPointDrawing, getPointSizePt } from './drawings/pointDrawings';
import { POLYGON_STYLES } from './drawings/polygonStyles';
import type { Drawing } from './drawings/shapes';
import type { IncidentSymbol } from './symbolCatalog';

// Larger than on paper, for a phone at arm's length in glare.
const POINT_PIXELS_PER_PT = 1.75;
export const LINE_PIXELS_PER_PT = 1.25;

export const END_IMAGE_SUFFIX = '-end';
export const NIGHT_IMAGE_SUFFIX = '-night';

export interface MapImage {
  id: string;
  drawing: Drawing;
  /** In density-independent pixels. */
  widthPx: number;
}

function listPatternImages(id: string, drawing: Drawing | undefined): MapImage[] {
  return drawing ? [{ id, drawing, widthPx: drawing.width * LINE_PIXELS_PER_PT }] : [];
}

/** The images that a map needs for `symbol`. Its icon, line marker or hatch has its code as id. */
export function listMapImages({ kind, code }: IncidentSymbol): MapImage[] {
  switch (kind) {
    case 'point': {
      const widthPx = Math.round(getPointSizePt(code) * POINT_PIXELS_PER_PT);
      return [{ id: code, drawing: getPointDrawing(code), widthPx }];
    }
    case 'line':
      return [
        ...listPatternImages(code, LINE_STYLES[code].marker?.drawing),
        ...listPatternImages(code + END_IMAGE_SUFFIX, LINE_STYLES[code].endMarker),
      ];
    case 'polygon':
      return listPatternImages(code, POLYGON_STYLES[code].hatch);
  }
}
