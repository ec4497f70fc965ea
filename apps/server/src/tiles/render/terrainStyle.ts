import type { ColorRamp, Rgb } from './colors';

export interface TerrainStyle {
  /** The color of level ground by elevation in meters. */
  tint: ColorRamp;
  shadowColor: Rgb;
  shadowOpacity: number;
  highlightOpacity: number;
  contourColor: Rgb | null;
  streamColor: Rgb;
}

/** Pale throughout, so that fire edges and black control lines stand out in sunlight. */
export const TERRAIN_STYLE: TerrainStyle = {
  tint: [
    [0, [184, 216, 236]],
    [1, [200, 222, 184]],
    [1700, [208, 226, 188]],
    [2050, [221, 231, 197]],
    [2400, [240, 236, 213]],
    [3000, [240, 230, 212]],
    [4000, [248, 246, 242]],
  ],
  shadowColor: [66, 72, 76],
  shadowOpacity: 0.5,
  highlightOpacity: 0.9,
  contourColor: [140, 106, 66],
  streamColor: [98, 164, 214],
};
