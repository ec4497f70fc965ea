import {
  applyEdit,
  redoEdit,
  SELECT_MODE,
  type AddMode,
  type DraftMode,
} from '@wildland/core/editing/draft';
import { getExtendMode, getVertexMode } from '@wildland/core/editing/draftSelection';
import type { Drawing } from '@wildland/core/editing/drawing';
import { countShapeVertices, MIN_VERTEX_COUNTS } from '@wildland/core/editing/shape';
import type { ShapeEdit } from '@wildland/core/editing/shapeEdits';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Move from 'lucide-react-native/icons/move';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Shapes from 'lucide-react-native/icons/shapes';
import Spline from 'lucide-react-native/icons/spline';
import SplinePointer from 'lucide-react-native/icons/spline-pointer';
import Trash from 'lucide-react-native/icons/trash';
import type { MapAction } from '../../map/moreActions';
import { useCrosshair } from '../crosshair/useCrosshair';
import { useDrawingActions } from './useDrawing';

/** The secondary tools for the drawing's current mode. */
export function useDrawingTools(
  { draft, subject }: Drawing,
  placementTools: MapAction[],
  openSymbolPicker: () => void,
): MapAction[] {
  const { mode, shape } = draft;
  const crosshair = useCrosshair();
  const { setDraft } = useDrawingActions();
  const vertexCount = countShapeVertices(shape);
  const setMode = (newMode: DraftMode): void => setDraft({ ...draft, mode: newMode });
  const editShape = (edit: ShapeEdit): void => setDraft(applyEdit(draft, edit));

  const redoTool = {
    label: 'Redo',
    icon: Redo2,
    shortcut: 'Control+Y Control+Shift+Z',
    disabled: draft.undoneSteps.length === 0,
    onPress: () => setDraft(redoEdit(draft)),
  };
  const cancelTool = { label: 'Cancel', icon: CircleX, onPress: () => setMode(SELECT_MODE) };

  function getTypeTool(): MapAction {
    if (subject.purpose !== 'measure')
      return { label: 'Symbol', icon: Shapes, onPress: openSymbolPicker };
    return shape.kind === 'line'
      ? { label: 'Area', icon: Pentagon, onPress: () => editShape({ type: 'closeLine' }) }
      : { label: 'Length', icon: Spline, onPress: () => editShape({ type: 'openPolygon' }) };
  }

  function getJoinTool({ address, startIndex }: AddMode): MapAction | undefined {
    if (startIndex === undefined) return undefined;
    const { pathIndex, vertexIndex: endIndex } = address;
    return {
      label: 'Join',
      icon: GitMerge,
      shortcut: 'J',
      disabled: endIndex === startIndex,
      onPress: () =>
        editShape({
          type: 'rejoin',
          pathIndex,
          startIndex,
          endIndex,
          target: crosshair.getPosition(),
        }),
    };
  }

  function getShapeTools(): MapAction[] {
    const moveTool = {
      label: 'Move all',
      icon: Move,
      onPress: () =>
        setMode({
          type: 'translate',
          origin: getVertexMode(shape, crosshair.getPosition(), Infinity).origin,
        }),
    };
    if (shape.kind === 'point') return [moveTool];
    const extendTool = {
      label: 'Extend',
      icon: PenLine,
      shortcut: 'E',
      onPress: () => setMode(getExtendMode(shape, crosshair.getPosition())),
    };
    if (shape.kind === 'polygon') return [moveTool, extendTool];
    return [
      moveTool,
      { label: 'Reverse', icon: ArrowLeftRight, onPress: () => editShape({ type: 'reverse' }) },
      {
        label: 'To polygon',
        icon: Pentagon,
        disabled: vertexCount < MIN_VERTEX_COUNTS.polygon,
        onPress: () => editShape({ type: 'closeLine' }),
      },
      extendTool,
    ];
  }

  switch (mode.type) {
    case 'add':
      return [
        redoTool,
        ...placementTools,
        getJoinTool(mode) ?? getTypeTool(),
        {
          label: 'Adjust',
          icon: SplinePointer,
          shortcut: 'V',
          disabled: vertexCount === 0,
          onPress: () => setMode(SELECT_MODE),
        },
      ];
    case 'select':
      return [redoTool, ...getShapeTools()];
    case 'moveVertex':
      return [
        cancelTool,
        ...placementTools,
        {
          label: 'Delete',
          icon: Trash,
          shortcut: 'Delete Backspace',
          color: 'danger',
          disabled: vertexCount === 1,
          onPress: () => editShape({ type: 'deleteVertex', address: mode.address }),
        },
      ];
    case 'insertVertex':
    case 'translate':
      return [cancelTool, ...placementTools];
  }
}
