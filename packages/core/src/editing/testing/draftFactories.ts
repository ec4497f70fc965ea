import type { Geometry, Position } from '../../model/geometry';
import type { SymbolKind } from '../../symbols/symbolCatalog';
import { applyPlacement, createDraft, type Draft } from '../draft';
import { buildEmptyShape, convertToShape } from '../shape';

export function placePositions(draft: Draft, ...positions: Position[]): Draft {
  return positions.reduce(
    (current, position) => applyPlacement(current, { position, captureMethod: 'drawn' }),
    draft,
  );
}

export function drawDraft(kind: SymbolKind, ...positions: Position[]): Draft {
  return placePositions(createDraft(buildEmptyShape(kind)), ...positions);
}

export function openDraft(geometry: Geometry): Draft {
  return createDraft(convertToShape(geometry));
}

/** Parses "0 0, 1 2" into positions, which keeps the geometry of a test on one line. */
export function parsePath(text: string): Position[] {
  return text.split(', ').map((pair) => pair.split(' ').map(Number) as Position);
}
