import {
  applyPlacement,
  getAnchor,
  getPendingNeighbors,
  undoEdit,
  type DraftMode,
  type Placement,
} from '@wildland/core/editing/draft';
import { applyMapPress, getVertexMode } from '@wildland/core/editing/draftSelection';
import { getDrawingSymbolCode, type Drawing } from '@wildland/core/editing/drawing';
import { getPreviewGeometry } from '@wildland/core/editing/shape';
import { PLAIN_CATEGORIES } from '@wildland/core/model/featureCategory';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import { findSymbol } from '@wildland/core/symbols/symbolCatalog';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Check from 'lucide-react-native/icons/check';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import type { IconComponent } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { useMap, useMapEvent } from '../../map/useMap';
import { Crosshair } from '../crosshair/Crosshair';
import { ToolRow } from '../crosshair/ToolRow';
import { useCrosshair, useIdleAim } from '../crosshair/useCrosshair';
import { usePlacementTools } from '../crosshair/usePlacementTools';
import { getPressToleranceM } from '../pressTolerance';
import { useMeasurementFormat } from '../useMeasurementFormat';
import { DraftLayers } from './DraftLayers';
import { DrawingStats } from './DrawingStats';
import { DrawingIcon, DrawingSymbolPicker } from './DrawingSymbol';
import { useDrawingActions } from './useDrawing';
import { useDrawingTools } from './useDrawingTools';
import { useFinishDrawing } from './useFinishDrawing';

const MOVE_HINT = 'Move the map, or drag the point';

const PROMPTS: Record<DraftMode['type'], { hint: string; label: string; icon: IconComponent }> = {
  add: { hint: 'Move the map, then add a point', label: 'Add point', icon: Plus },
  select: { hint: 'Aim at a point or an edge, or tap it', label: 'Move point', icon: Move },
  moveVertex: { hint: MOVE_HINT, label: 'Place here', icon: ArrowDownToDot },
  insertVertex: { hint: MOVE_HINT, label: 'Place here', icon: ArrowDownToDot },
  translate: {
    hint: 'The whole shape follows this point',
    label: 'Place here',
    icon: ArrowDownToDot,
  },
};
const INSERT_PROMPT = { ...PROMPTS.select, label: 'Insert point', icon: Plus };

function getTitle(drawing: Drawing): string {
  const { subject, draft } = drawing;
  if (subject.purpose === 'reshape') return getFeatureTitle(subject.original);
  if (subject.purpose === 'measure') return 'Measure';
  return (findSymbol(getDrawingSymbolCode(drawing)) ?? PLAIN_CATEGORIES[draft.shape.kind])
    .shortName;
}

/** Draws a new line or polygon, reshapes a feature, or measures. */
export function DrawingPanel({ drawing }: { drawing: Drawing }): ReactNode {
  const { draft, subject } = drawing;
  const { mode, shape } = draft;
  const map = useMap();
  const crosshair = useCrosshair();
  const aim = useIdleAim();
  const { formatSegment } = useMeasurementFormat();
  const { setDraft } = useDrawingActions();
  const { canSave, saveDrawing, discardDrawing, readOnlyNotice } = useFinishDrawing(drawing);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  const anchor = getAnchor(draft);
  const placePosition = (placement: Placement): void => setDraft(applyPlacement(draft, placement));
  const placeByHand = (position: Position): void =>
    placePosition({ position, captureMethod: 'drawn' });
  const { placementTools, placementSheet } = usePlacementTools(placePosition, anchor);
  const tools = useDrawingTools(drawing, placementTools, openPicker);

  const geometry = useMemo(() => getPreviewGeometry(shape), [shape]);
  // Measuring a large perimeter takes longer than drawing it, so the figures follow the outline.
  const measuredGeometry = useDeferredValue(geometry);
  const target = useMemo(
    () =>
      mode.type === 'select'
        ? getVertexMode(shape, aim.position, getPressToleranceM(aim.camera))
        : undefined,
    [mode.type, shape, aim],
  );

  const origin = 'origin' in mode ? mode.origin : undefined;
  useEffect(() => {
    if (origin) crosshair.aimAt(origin);
  }, [crosshair, origin]);

  function handleMapPress(position: Position): void {
    setDraft(applyMapPress(draft, position, getPressToleranceM(map.state.getState().camera)));
  }
  useMapEvent('press', handleMapPress);
  useMapEvent('longPress', handleMapPress);

  const { hint, ...primaryButton } =
    target?.type === 'insertVertex' ? INSERT_PROMPT : PROMPTS[mode.type];
  const footer = (
    <>
      <ToolRow tools={tools} />
      <Row gap="sm">
        <IconButton
          label="Undo"
          icon={Undo2}
          variant="square"
          disabled={draft.appliedSteps.length === 0}
          onPress={() => setDraft(undoEdit(draft))}
        />
        <Button
          {...primaryButton}
          variant="accent"
          grow
          onPress={() =>
            target ? setDraft({ ...draft, mode: target }) : placeByHand(crosshair.getPosition())
          }
        />
        <Button
          label={subject.purpose === 'measure' ? 'Save' : 'Done'}
          icon={Check}
          disabled={!canSave}
          onPress={saveDrawing}
        />
      </Row>
    </>
  );

  return (
    <>
      <DraftLayers
        shape={shape}
        geometry={geometry}
        camera={aim.camera}
        activePosition={target?.origin ?? origin}
      />
      <Crosshair
        neighbors={getPendingNeighbors(draft)}
        formatLabel={(position) => anchor && formatSegment(anchor, position, drawing.symbolCode)}
        onDrop={origin && placeByHand}
      />
      <Sheet
        title={getTitle(drawing)}
        subtitle={hint}
        leading={<DrawingIcon drawing={drawing} onPress={openPicker} />}
        onClose={discardDrawing}
        footer={footer}
      >
        <DrawingStats drawing={drawing} geometry={measuredGeometry} />
        {readOnlyNotice}
      </Sheet>
      {placementSheet}
      {isPickerOpen && (
        <DrawingSymbolPicker drawing={drawing} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
