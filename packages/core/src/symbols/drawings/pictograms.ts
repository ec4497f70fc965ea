import {
  buildArcPath,
  buildCirclePath,
  mirrorPath,
  rotatePath,
  scalePath,
  translatePath,
} from './paths';

// Each path is sized for a frame in the 100-unit box of a point symbol.

export const AIRPLANE = rotatePath(
  'M0 -31C4 -31 5 -24 5 -20L5 -10L28 5L28 12L5 5L4 17L12 23L12 28L0 25' +
    'L-12 28L-12 23L-4 17L-5 5L-28 12L-28 5L-5 -10L-5 -20C-5 -24 -4 -31 0 -31Z',
  45,
);
export const ANEMOMETER_ARMS = 'M0 -26L0 36M-21 9L0 -4L21 9';
export const ANEMOMETER_CUPS =
  buildCirclePath(7.5, 0, -27) + mirrorPath(buildCirclePath(7.5, 21, 9));
export const BINOCULARS =
  mirrorPath('M6 -33L19 -33L19 -25L6 -25ZM6 -22L23 -22L33 12L33 32L10 32L10 6L6 6Z') +
  'M-3.5 -18L3.5 -18L3.5 3L-3.5 3Z';
export const BRIDGE_RAILS = mirrorPath('M18 -25L9 -15L9 15L18 25');
export const CHECK_MARK = 'M-25 9L-17 5L-8 15C-2 -2 8 -16 20 -26L23 -23C11 -9 3 8 -2 25L-10 27Z';
export const CONIFER =
  'M0 -22L10 -6L5 -7L15 7L8 5L19 18L11 16L23 29L3.5 27L3.5 37L-3.5 37L-3.5 27' +
  'L-23 29L-11 16L-19 18L-8 5L-15 7L-5 -7L-10 -6Z';
export const CULVERT_ARCH = 'M-29 13L-18 13C-15 -21 15 -21 18 13L29 13';
export const CYLINDER =
  translatePath(scalePath(buildCirclePath(29), 1, 0.35), 0, -16) +
  translatePath(scalePath(buildArcPath(29, 0, 180), 1, 0.35), 0, 17) +
  mirrorPath('M29 -16L29 17.5');
export const EXCLAMATION_MARK = 'M-8 -28L8 -28L4 14L-4 14ZM-5.5 21L5.5 21L5.5 32L-5.5 32Z';
export const FENCE_PICKETS = [-22, -7, 22]
  .map((x) => translatePath('M0 -18L3.5 -11L3.5 24L-3.5 24L-3.5 -11Z', x, 0))
  .join('');
export const FENCE_RAILS = 'M-30 -2L5 -2M-30 13L7 13M13 -2L30 -2M15 13L30 13';
export const GATE = mirrorPath('M21 -24L21 24') + 'M-21 -17L21 -17L-21 17L21 17';
export const HOUSE = 'M0 -27L29 2L18 2L18 26L6 26L6 8L-6 8L-6 26L-18 26L-18 2L-29 2Z';
export const HYDRANT =
  'M-3 -31L3 -31L3 -27C9 -26 12 -22 12 -18L15 -18L15 -14L-15 -14L-15 -18L-12 -18C-12 -22 -9 -26 -3 -27Z' +
  'M-11 -12L11 -12L11 -7L18 -7L18 4L11 4L11 22L16 22L16 28L-16 28L-16 22L-11 22L-11 4L-18 4L-18 -7L-11 -7Z';
export const ITALIC_I =
  buildCirclePath(7, 5, -22) +
  'M-11 -5C-4 -12 11 -13 8 -1L3 17C2 22 7 19 11 16L12 19C4 29 -12 31 -9 18L-4 0C-3 -5 -7 -4 -10 -2Z';
export const LEAF = 'M24 -22C26 8 14 26 -12 22L-21 33L-25 30L-16 19C-32 -6 -6 -21 24 -22Z';
export const LEAF_VEIN = 'M-14 20C-8 9 -2 2 8 -6';
export const LOG_DECK =
  buildCirclePath(8.5, 0, -17) +
  mirrorPath(buildCirclePath(8.5, 9.5, 0) + buildCirclePath(8.5, 19, 17)) +
  buildCirclePath(8.5, 0, 17);
export const ROAD_EDGES = mirrorPath('M7 -24L11 -24L24 32L16 32Z');
export const ROAD_CENTER_LINE = 'M0 -24L0 -17M0 -11L0 -2M0 4L0 15M0 21L0 32';
export const ROTORS = [0, 90, 180, 270]
  .map((angleDeg) => rotatePath('M-19 -36C-14 -2 14 -2 19 -36', angleDeg))
  .join('');
export const SLASH_PILE = mirrorPath('M-8 -24L21 35') + 'M0 -29L0 35';
export const STREAM = [-12, 5, 22]
  .map((y) => mirrorPath(translatePath('M3 2C9 -5 13 -3 17 1C20 4 24 5 28 1', 0, y)))
  .join('');
export const TENT = 'M10 -32L-26 30L26 30L-10 -32';
export const WASTE_BIN =
  'M-25 -11L25 -11M-8 -11L-7 -19L7 -19L8 -11M-20 -11L-15 30L15 30L20 -11' +
  mirrorPath('M6 -2L5 22');
export const WAVES =
  buildArcPath(41, 8, 172) +
  'C-34 11 -27 9 -23 3C-17 11 -6 11 0 3C6 11 17 11 23 3C27 9 34 11 40.6 5.7Z';
export const WEDGE = 'M-8 -27L20 17C24 24 20 30 13 30L-8 30Z';
export const WIFI_ARCS = [15, 27, 39]
  .map((radius) => translatePath(buildArcPath(radius, 225, 315), 0, 22))
  .join('');
export const X_MARK = 'M-25 -25L25 25M25 -25L-25 25';
