import { buildLetterPath, type Letter } from './letters';
import {
  buildCirclePath,
  buildRectanglePath,
  buildRoundedSquarePath,
  mirrorPath,
  translatePath,
} from './paths';
import { addHalo, fillPath, strokePath, type Drawing } from './shapes';
import {
  AIR_PURPLE,
  BLACK,
  FIRE_RED,
  ORANGE,
  PINK,
  RED,
  ROUTE_GREEN,
  WHITE,
  YELLOW,
} from './symbolColors';

// Units are points. The x axis follows the line, so positive y is right of the drawing direction.

export function buildLetterMarker(letter: Letter, color: string): Drawing {
  return {
    width: 12,
    height: 12,
    shapes: [
      fillPath(buildCirclePath(6), WHITE),
      strokePath(buildLetterPath(letter, 7.5), color, 1.6),
    ],
  };
}

export function buildBurnoutMarker(color: string): Drawing {
  return {
    width: 16,
    height: 24,
    shapes: [
      strokePath('M-3.75 0L-3.75 -11.7', color, 1.2),
      fillPath(buildCirclePath(2.7, 3.75, -6.8), color),
    ],
  };
}

function buildLatticePath(centersX: number[]): string {
  return centersX.map((x) => translatePath('M-4.4 -4.2L4.4 4.2M4.4 -4.2L-4.4 4.2', x, 0)).join('');
}

export const LATTICE: Drawing = {
  width: 8,
  height: 12,
  shapes: [strokePath(buildLatticePath([-8, 0, 8]), BLACK, 1.2)],
};

export const LATTICE_PIECE: Drawing = {
  width: 20,
  height: 12,
  shapes: [strokePath(buildLatticePath([-3, 3]), PINK, 1.2)],
};

export const ZIGZAG: Drawing = {
  width: 8,
  height: 16,
  shapes: [strokePath('M-8 -6L-4 6L0 -6L4 6L8 -6', BLACK, 1.2)],
};

export const CHEVRON_PAIR: Drawing = {
  width: 36,
  height: 16,
  shapes: [strokePath('M-13 6L-9 -6L-5 6M5 -6L9 6L13 -6', PINK, 1.3)],
};

export const FIRE_TICK: Drawing = {
  width: 4,
  height: 20,
  shapes: [strokePath('M0 1L0 9', FIRE_RED, 2)],
};

export const WATER_DROP: Drawing = {
  width: 12,
  height: 16,
  shapes: [
    {
      path: 'M0 -6C1 -3 4 -0.5 4 2.2C4 7.3 -4 7.3 -4 2.2C-4 -0.5 -1 -3 0 -6Z',
      fill: '#0070FF',
      stroke: BLACK,
      strokeWidth: 0.6,
    },
  ],
};

export const ESCAPE_SQUARE: Drawing = {
  width: 12,
  height: 12,
  shapes: [fillPath(buildRectanglePath(8), ROUTE_GREEN)],
};

export const TOWER_PAIR: Drawing = {
  width: 32,
  height: 20,
  shapes: [
    {
      path: mirrorPath('M2.5 6L8 -7.5L13.5 6'),
      fill: YELLOW,
      stroke: AIR_PURPLE,
      strokeWidth: 1.5,
    },
    fillPath(mirrorPath(buildCirclePath(1.8, 8, 3.4)), RED),
  ],
};

export const RETARDANT_SQUARE: Drawing = {
  width: 12,
  height: 12,
  shapes: addHalo(fillPath(buildRoundedSquarePath(8), '#FF7F7F'), 0.7),
};

export const BREAK_DIAMOND: Drawing = {
  width: 16,
  height: 28,
  shapes: [
    { path: 'M0 -12.5L6.5 0L0 12.5L-6.5 0Z', fill: BLACK, stroke: YELLOW, strokeWidth: 1.8 },
  ],
};

export const HIGHLIGHT_DOT: Drawing = {
  width: 12,
  height: 12,
  shapes: [{ path: buildCirclePath(3.5), fill: YELLOW, stroke: BLACK, strokeWidth: 1 }],
};

export const ACTION_DISC: Drawing = {
  width: 16,
  height: 16,
  shapes: [fillPath(buildCirclePath(6.75), ORANGE)],
};
