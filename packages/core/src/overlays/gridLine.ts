import type { Position } from '../model/geometry';

export interface GridLine {
  /** `vertical` lines run north and south. A `zone` line is the edge between two UTM zones. */
  kind: 'vertical' | 'horizontal' | 'zone';
  label: string;
  /** From south to north, or from west to east. */
  path: Position[];
}

export interface Grid {
  lines: GridLine[];
  /** The distance between lines, such as "1 km". Null when only zone edges are drawn. */
  spacingLabel: string | null;
}

/** The multiples of `step` from `min` to `max`. */
export function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const count = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}
