import type { Feature, NewFeature } from '../model/feature';
import { findSymbol } from '../symbols/symbolCatalog';
import { PERIMETER_SYMBOL_CODE } from '../model/fireArea';
import { getCaptureMethod, type Draft } from './draft';
import { buildEmptyShape, convertToGeometry, convertToShape, type Shape } from './shape';

export type DrawingSubject =
  | { purpose: 'create' | 'measure'; kind: 'line' | 'polygon' }
  /** `original` is the feature as it was when editing began, and is the base of the save. */
  | { purpose: 'reshape'; original: Feature };

/** A draft, with what it will be saved as. */
export interface Drawing {
  subject: DrawingSubject;
  symbolCode: string | null;
  draft: Draft;
}

export function getInitialShape(subject: DrawingSubject): Shape {
  return subject.purpose === 'reshape'
    ? convertToShape(subject.original.geometry)
    : buildEmptyShape(subject.kind);
}

/** The chosen symbol, unless closing the line, or undoing that, has changed the kind of shape. */
export function getDrawingSymbolCode({ subject, symbolCode, draft }: Drawing): string | null {
  const symbol = findSymbol(symbolCode);
  if (!symbol || symbol.kind === draft.shape.kind) return symbolCode;
  if (draft.shape.kind === 'polygon')
    return symbol.group === 'Fire edge' ? PERIMETER_SYMBOL_CODE : null;
  return subject.purpose === 'reshape' ? subject.original.symbolCode : null;
}

/** The fields that saving the drawing writes; null while it has too few vertices. */
export function getDrawingFields(drawing: Drawing): NewFeature | null {
  const geometry = convertToGeometry(drawing.draft.shape);
  if (!geometry) return null;
  const fields = { geometry, symbolCode: getDrawingSymbolCode(drawing) };
  return drawing.subject.purpose === 'reshape'
    ? fields
    : { ...fields, captureMethod: getCaptureMethod(drawing.draft) };
}
