import {
  applyPlacement,
  getAnchor,
  getPendingNeighbors,
  undoEdit,
  type Placement,
} from '@wildland/core/editing/draft';
import { applyMapPress, getVertexMode } from '@wildland/core/editing/draftSelection';
import type { Drawing } from '@wildland/core/editing/drawing';
import { getPreviewGeometry } from '@wildland/core/editing/shape';
import type { Position } from '@wildland/core/model/geometry';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { useFontScale } from '../../../ui/useFontScale';
import { useMap, useMapEvent } from '../../map/useMap';
import { Crosshair } from '../crosshair/Crosshair';
import { useCrosshair, useIdleAim, useInitialAim } from '../crosshair/useCrosshair';
import { usePlacementTools } from '../crosshair/usePlacementTools';
import { getPressToleranceM } from '../pressTolerance';
import { ToolRow } from '../ToolRow';
import { useMeasurementFormat } from '../useMeasurementFormat';
import { DraftLayers } from './DraftLayers';
import { DrawingStats } from './DrawingStats';
import { DrawingIcon, DrawingSymbolPicker } from './DrawingSymbol';
import { getDrawingTitle, getPrompt } from './drawingText';
import { useDrawingActions } from './useDrawing';
import { useDrawingTools } from './useDrawingTools';
import { useFinishDrawing } from './useFinishDrawing';

/** Below this width, icons make the title and the buttons wrap. */
const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

/** Draws a new line or polygon, reshapes a feature, or measures. */
export function DrawingPanel({ drawing }: { drawing: Drawing }): ReactNode {
  const { draft, subject } = drawing;
  const { mode, shape } = draft;
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasIcons = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICONS;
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
  useInitialAim(origin);

  function handleMapPress(position: Position): void {
    setDraft(applyMapPress(draft, position, getPressToleranceM(map.state.getState().camera)));
  }
  useMapEvent('press', handleMapPress);
  useMapEvent('longPress', handleMapPress);

  const { hint, label, icon } = getPrompt(mode, target?.type === 'insertVertex');
  const footer = (
    <>
      <ToolRow tools={tools} />
      <Row gap="sm">
        <IconButton
          label="Undo"
          shortcut="Control+Z"
          icon={Undo2}
          variant="square"
          disabled={draft.appliedSteps.length === 0}
          onPress={() => setDraft(undoEdit(draft))}
        />
        <Button
          label={label}
          icon={hasIcons ? icon : undefined}
          variant="accent"
          shortcut="A"
          grow
          onPress={() =>
            target ? setDraft({ ...draft, mode: target }) : placeByHand(crosshair.getPosition())
          }
        />
        <Button
          label={subject.purpose === 'measure' ? 'Save' : 'Done'}
          icon={hasIcons ? Check : undefined}
          disabled={!canSave}
          shortcut="D"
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
        title={getDrawingTitle(drawing)}
        subtitle={hint}
        leading={hasIcons && <DrawingIcon drawing={drawing} onPress={openPicker} />}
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
