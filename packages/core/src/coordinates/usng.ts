import type { UtmPosition } from './utm';

const SQUARE_SIZE_M = 100_000;
const ROW_CYCLE_M = 2_000_000;
const ROW_CYCLE_COUNT = 5;

function getColumnLetters(zone: number): string {
  return ['STUVWXYZ', 'ABCDEFGH', 'JKLMNPQR'][zone % 3] ?? '';
}

function getRowLetters(zone: number): string {
  return zone % 2 === 1 ? 'ABCDEFGHJKLMNPQRSTUV' : 'FGHJKLMNPQRSTUVABCDE';
}

/** A position within one of the US National Grid's lettered 100 km squares. */
interface SquarePosition {
  square: string;
  eastingM: number;
  northingM: number;
}

export function convertToSquare({ zone, eastingM, northingM }: UtmPosition): SquarePosition {
  const column = getColumnLetters(zone).charAt(Math.floor(eastingM / SQUARE_SIZE_M) - 1);
  const row = getRowLetters(zone).charAt(Math.floor((northingM % ROW_CYCLE_M) / SQUARE_SIZE_M));
  return {
    square: column + row,
    eastingM: eastingM % SQUARE_SIZE_M,
    northingM: northingM % SQUARE_SIZE_M,
  };
}

/** Row letters repeat every 2,000 km, so there are several. Empty if `zone` lacks the square. */
export function listUtmCandidates(
  zone: number,
  { square, eastingM, northingM }: SquarePosition,
): Omit<UtmPosition, 'hemisphere'>[] {
  const columnIndex = getColumnLetters(zone).indexOf(square.charAt(0));
  const rowIndex = getRowLetters(zone).indexOf(square.charAt(1));
  if (columnIndex < 0 || rowIndex < 0) return [];
  return Array.from({ length: ROW_CYCLE_COUNT }, (_, cycleIndex) => ({
    zone,
    eastingM: (columnIndex + 1) * SQUARE_SIZE_M + eastingM,
    northingM: cycleIndex * ROW_CYCLE_M + rowIndex * SQUARE_SIZE_M + northingM,
  }));
}
