import type { LineSymbolCode } from '../definitions/lineDefinitions';
import type { Letter } from './letters';
import * as markers from './lineMarkers';
import type { Drawing } from './shapes';
import {
  AIR_PURPLE,
  BLACK,
  FIRE_RED,
  ORANGE,
  PINK,
  ROUTE_GREEN,
  WHITE,
  YELLOW,
} from './symbolColors';

export interface LineStroke {
  color: string;
  widthPt: number;
  /** Alternating painted and unpainted lengths, with butt caps. */
  dashesPt?: number[];
}

export interface LineMarker {
  /** In points, with its x axis along the line unless `isUpright`. */
  drawing: Drawing;
  spacingPt: number;
  /** Shifts the markers, which otherwise start half of `spacingPt` from the line's start. */
  shiftPt?: number;
  isUpright?: boolean;
}

/** Painted in order: `strokes`, the repeated `marker`, then `endMarker` at both ends. */
export interface LineStyle {
  strokes: LineStroke[];
  marker?: LineMarker;
  endMarker?: Drawing;
}

const REPAIR_BROWN = '#A88848';
const FIRE_EDGE_STROKE: LineStroke = { color: FIRE_RED, widthPt: 4 };
const FIRE_EDGE_MARKER: LineMarker = { drawing: markers.FIRE_TICK, spacingPt: 16 };

function buildCompletedStyle(letter: Letter): LineStyle {
  return {
    strokes: [{ color: BLACK, widthPt: 1.4 }],
    marker: { drawing: markers.buildLetterMarker(letter, BLACK), spacingPt: 26, isUpright: true },
  };
}

/** Each letter covers every second square. */
function buildPlannedStyle(letter: Letter): LineStyle {
  const drawing = markers.buildLetterMarker(letter, PINK);
  return {
    strokes: [{ color: PINK, widthPt: 3, dashesPt: [3, 10] }],
    marker: { drawing, spacingPt: 26, shiftPt: 1.5, isUpright: true },
  };
}

function buildBurnoutStyle(color: string, spacingPt: number): LineStyle {
  return {
    strokes: [{ color, widthPt: 2 }],
    marker: { drawing: markers.buildBurnoutMarker(color), spacingPt },
  };
}

function buildTiledStyle(drawing: Drawing): LineStyle {
  return { strokes: [], marker: { drawing, spacingPt: drawing.width } };
}

export const LINE_STYLES: Record<LineSymbolCode, LineStyle> = {
  'uncontained-fire-edge': { strokes: [FIRE_EDGE_STROKE], marker: FIRE_EDGE_MARKER },
  'contained-fire-edge': { strokes: [{ color: BLACK, widthPt: 4 }] },
  'fire-edge-field-collection': {
    strokes: [FIRE_EDGE_STROKE, { color: WHITE, widthPt: 2, dashesPt: [5, 5] }],
    marker: FIRE_EDGE_MARKER,
  },

  'completed-hand-line': buildCompletedStyle('H'),
  'completed-mixed-construction-line': buildCompletedStyle('M'),
  'completed-plow-line': buildCompletedStyle('P'),
  'completed-road-as-line': buildCompletedStyle('R'),
  'completed-dozer-line': buildTiledStyle(markers.LATTICE),
  'completed-fuel-break': buildTiledStyle(markers.ZIGZAG),
  'completed-burnout': buildBurnoutStyle(BLACK, 15),
  hoselay: {
    strokes: [{ color: BLACK, widthPt: 1.4 }],
    marker: { drawing: markers.WATER_DROP, spacingPt: 35, isUpright: true },
  },

  'planned-hand-line': buildPlannedStyle('H'),
  'planned-mixed-construction-line': buildPlannedStyle('M'),
  'planned-plow-line': buildPlannedStyle('P'),
  'planned-road-as-line': buildPlannedStyle('R'),
  'planned-dozer-line': buildTiledStyle(markers.LATTICE_PIECE),
  'planned-fuel-break': buildTiledStyle(markers.CHEVRON_PAIR),
  'planned-burnout': buildBurnoutStyle(PINK, 30),
  'proposed-line': { strokes: [{ color: PINK, widthPt: 6.7, dashesPt: [6.7, 11.3] }] },

  'escape-route': {
    strokes: [{ color: ROUTE_GREEN, widthPt: 2 }],
    marker: { drawing: markers.ESCAPE_SQUARE, spacingPt: 18 },
  },

  'aerial-hazard-line': {
    strokes: [{ color: AIR_PURPLE, widthPt: 2 }],
    marker: { drawing: markers.TOWER_PAIR, spacingPt: 60 },
  },
  'aviation-route': { strokes: [{ color: AIR_PURPLE, widthPt: 4, dashesPt: [4, 4] }] },
  'retardant-drop': {
    strokes: [{ color: AIR_PURPLE, widthPt: 2 }],
    marker: { drawing: markers.RETARDANT_SQUARE, spacingPt: 30 },
    endMarker: markers.RETARDANT_SQUARE,
  },
  'temporary-flight-restriction': {
    strokes: [{ color: '#7AB6F5', widthPt: 7, dashesPt: [20, 14] }],
  },

  'access-route': {
    strokes: [
      { color: BLACK, widthPt: 3.8, dashesPt: [8, 3] },
      { color: '#55FF00', widthPt: 2.6 },
    ],
  },
  'break-line': {
    strokes: [
      { color: YELLOW, widthPt: 8 },
      { color: BLACK, widthPt: 6, dashesPt: [8, 4, 4, 4, 4, 4] },
    ],
    endMarker: markers.BREAK_DIAMOND,
  },
  fence: { strokes: [{ color: '#CC0017', widthPt: 1.5, dashesPt: [8, 2] }] },
  'highlighted-feature': {
    strokes: [{ color: BLACK, widthPt: 2, dashesPt: [4, 5.5] }],
    marker: { drawing: markers.HIGHLIGHT_DOT, spacingPt: 38, shiftPt: 2 },
  },
  'management-action-point': {
    strokes: [
      { color: BLACK, widthPt: 5 },
      { color: ORANGE, widthPt: 3 },
    ],
    endMarker: markers.ACTION_DISC,
  },
  'other-line': { strokes: [{ color: '#6E6E6E', widthPt: 2, dashesPt: [6, 3, 3, 3] }] },

  'repair-line': { strokes: [{ color: REPAIR_BROWN, widthPt: 4 }] },
  'road-repair-line': { strokes: [{ color: REPAIR_BROWN, widthPt: 4, dashesPt: [7, 3] }] },
};
