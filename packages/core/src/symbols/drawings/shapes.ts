import { WHITE } from './symbolColors';

/**
 * One painted path. `path` is SVG path data with absolute M, L, C and Z commands only, each of
 * which has a PDF operator. The y axis points down. Strokes have round joins and butt caps.
 */
export interface Shape {
  path: string;
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  /** Alternating painted and unpainted lengths. */
  dashes?: number[];
}

/** Shapes in a box centered on the origin. Whatever lies outside the box is clipped. */
export interface Drawing {
  width: number;
  height: number;
  shapes: Shape[];
}

export function fillPath(path: string, fill: string): Shape {
  return { path, fill };
}

export function strokePath(path: string, stroke: string, strokeWidth: number): Shape {
  return { path, stroke, strokeWidth };
}

/** Puts a white edge under `shape`, which keeps it legible on imagery and in dark themes. */
export function addHalo(shape: Shape, haloWidth: number): Shape[] {
  return [strokePath(shape.path, WHITE, (shape.strokeWidth ?? 0) + 2 * haloWidth), shape];
}
