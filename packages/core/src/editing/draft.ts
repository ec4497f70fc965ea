import { getDistanceM } from '../geo/sphere';
import type { FeatureFields } from '../model/feature';
import type { Position } from '../model/geometry';
import {
  countShapeVertices,
  getVertex,
  SAME_POSITION_TOLERANCE_M,
  type Shape,
  type VertexAddress,
} from './shape';
import { applyShapeEdit, type ShapeEdit } from './shapeEdits';

type CaptureMethod = FeatureFields['captureMethod'];

/** A position that the user chose, and how. */
export interface Placement {
  position: Position;
  captureMethod: CaptureMethod;
}

/** Inserts one vertex after another at `address`. */
export interface AddMode {
  type: 'add';
  address: VertexAddress;
  /** Each vertex precedes the one added before it. */
  isBackward: boolean;
  /** When a ring is being extended, the index of the first added vertex. */
  startIndex?: number;
}

/** Decides what the next placement does. */
export type DraftMode =
  | AddMode
  | { type: 'select' }
  /** Moves the vertex at `address`, or inserts one there. `origin` is where it was picked up. */
  | { type: 'moveVertex' | 'insertVertex'; address: VertexAddress; origin: Position }
  | { type: 'translate'; origin: Position };

interface DraftStep {
  edit: ShapeEdit;
  /** The mode in which the edit was made. */
  mode: DraftMode;
  captureMethod?: CaptureMethod;
}

/** A log of edits instead of snapshots, so its size does not depend on the size of the shape. */
export interface DraftProgress {
  mode: DraftMode;
  /** Oldest first. */
  appliedSteps: DraftStep[];
  /** The next step to redo is last. */
  undoneSteps: DraftStep[];
}

/** A shape that is being drawn or edited. */
export interface Draft extends DraftProgress {
  initialShape: Shape;
  shape: Shape;
}

export const SELECT_MODE: DraftMode = { type: 'select' };

export function restoreDraft(
  initialShape: Shape,
  { mode, appliedSteps, undoneSteps }: DraftProgress,
): Draft {
  const shape = appliedSteps.map(({ edit }) => edit).reduce(applyShapeEdit, initialShape);
  return { initialShape, shape, mode, appliedSteps, undoneSteps };
}

export function createDraft(initialShape: Shape): Draft {
  const mode: DraftMode =
    countShapeVertices(initialShape) === 0
      ? { type: 'add', address: { pathIndex: 0, vertexIndex: 0 }, isBackward: false }
      : SELECT_MODE;
  return restoreDraft(initialShape, { mode, appliedSteps: [], undoneSteps: [] });
}

function getModeAfterStep({ mode, edit }: DraftStep): DraftMode {
  if (mode.type !== 'add') return SELECT_MODE;
  if (edit.type === 'closeLine' || edit.type === 'openPolygon') return mode;
  if (edit.type !== 'insertVertex') return SELECT_MODE;
  const vertexIndex = mode.address.vertexIndex + (mode.isBackward ? 0 : 1);
  return { ...mode, address: { ...mode.address, vertexIndex } };
}

function applyStep(draft: Draft, step: DraftStep, undoneSteps: DraftStep[]): Draft {
  const shape = applyShapeEdit(draft.shape, step.edit);
  return {
    ...draft,
    shape,
    mode: getModeAfterStep(step),
    appliedSteps: [...draft.appliedSteps, step],
    undoneSteps,
  };
}

export function applyEdit(draft: Draft, edit: ShapeEdit, captureMethod?: CaptureMethod): Draft {
  return applyStep(draft, { edit, mode: draft.mode, captureMethod }, []);
}

export function undoEdit(draft: Draft): Draft {
  const step = draft.appliedSteps.at(-1);
  if (!step) return draft;
  return restoreDraft(draft.initialShape, {
    mode: step.mode.type === 'add' ? step.mode : SELECT_MODE,
    appliedSteps: draft.appliedSteps.slice(0, -1),
    undoneSteps: [...draft.undoneSteps, step],
  });
}

export function redoEdit(draft: Draft): Draft {
  const step = draft.undoneSteps.at(-1);
  return step ? applyStep(draft, step, draft.undoneSteps.slice(0, -1)) : draft;
}

/** The position from which the next placement is measured: the last vertex added, or the origin of a move. */
export function getAnchor({ shape, mode }: Draft): Position | undefined {
  if (mode.type === 'select') return undefined;
  if (mode.type !== 'add') return mode.origin;
  const { pathIndex, vertexIndex } = mode.address;
  return getVertex(shape, {
    pathIndex,
    vertexIndex: mode.isBackward ? vertexIndex : vertexIndex - 1,
  });
}

/** The positions that the next placement will be connected to. */
export function getPendingNeighbors({ shape, mode }: Draft): Position[] {
  if (mode.type === 'select') return [];
  if (mode.type === 'translate') return [mode.origin];
  const { pathIndex, vertexIndex } = mode.address;
  const neighbors = [
    vertexIndex - 1,
    mode.type === 'moveVertex' ? vertexIndex + 1 : vertexIndex,
  ].map((index) => getVertex(shape, { pathIndex, vertexIndex: index }));
  return [...new Set(neighbors)].filter((vertex) => vertex !== undefined);
}

/** Applies `placement` as the mode requires. Returns `draft` itself when it would repeat the last vertex. */
export function applyPlacement(draft: Draft, { position, captureMethod }: Placement): Draft {
  const { mode } = draft;
  switch (mode.type) {
    case 'select':
      return draft;
    case 'add': {
      const anchor = getAnchor(draft);
      if (anchor && getDistanceM(anchor, position) < SAME_POSITION_TOLERANCE_M) return draft;
      return applyEdit(
        draft,
        { type: 'insertVertex', address: mode.address, position },
        captureMethod,
      );
    }
    case 'insertVertex':
    case 'moveVertex':
      return applyEdit(draft, { type: mode.type, address: mode.address, position }, captureMethod);
    case 'translate':
      return applyEdit(draft, { type: 'translate', from: mode.origin, to: position }, 'drawn');
  }
}

/** The method of all placements, or `drawn` when they differ. */
export function getCaptureMethod({ appliedSteps }: Draft): CaptureMethod {
  const [method = 'drawn', ...otherMethods] = new Set(
    appliedSteps.flatMap((step) => step.captureMethod ?? []),
  );
  return otherMethods.length === 0 ? method : 'drawn';
}
