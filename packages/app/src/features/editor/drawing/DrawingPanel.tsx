import {
  applyPlacement,
  getAnchor,
  getPendingNeighbors,
  SELECT_MODE,
  type Placement,
} from '@wildland/core/editing/draft';
import { applyMapPress, getVertexMode } from '@wildland/core/editing/draftSelection';
import type { Drawing } from '@wildland/core/editing/drawing';
import { countShapeVertices, getPreviewGeometry } from '@wildland/core/editing/shape';
import { getDistanceM } from '@wildland/core/geo/sphere';
import type { Position } from '@wildland/core/model/geometry';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { Sheet } from '../../../ui/Sheet';
import { useMap, useMapEvent, useMapState } from '../../map/useMap';
import { Crosshair } from '../crosshair/Crosshair';
import {
  useCrosshair,
  useIdleCrosshair,
  useInitialCrosshairPosition,
} from '../crosshair/useCrosshair';
import { usePlacementTools } from '../crosshair/usePlacementTools';
import { getPressToleranceM } from '../pressTolerance';
import { useHasRoomForIcons } from '../sheet/useHasRoomForIcons';
import { useMeasurementFormat } from '../useMeasurementFormat';
import { DraftLayers } from './DraftLayers';
import { DrawingFooter } from './DrawingFooter';
import { DrawingStats } from './DrawingStats';
import { DrawingIcon, DrawingSymbolPicker } from './DrawingSymbol';
import { getDrawingTitle, getHint, getPrimaryButton } from './drawingText';
import { useDrawingActions } from './useDrawing';
import { useDrawingTools } from './useDrawingTools';
import { useFinishDrawing } from './useFinishDrawing';

const MAX_IMMEDIATE_VERTEX_COUNT = 1000;

/** Draws a new line or polygon, reshapes a feature, or measures. */
export function DrawingPanel({ drawing }: { drawing: Drawing }): ReactNode {
  const { draft, subject } = drawing;
  const { mode, shape } = draft;
  const map = useMap();
  const hasMouse = useMapState((state) => state.hasMouse);
  const hasIcon = useHasRoomForIcons();
  const crosshair = useCrosshair();
  const { camera, position: crosshairPosition, toleranceM } = useIdleCrosshair();
  const { formatSegment } = useMeasurementFormat();
  const { setDraft } = useDrawingActions();
  const { canSave, saveDrawing, discardDrawing, readOnlyNotice } = useFinishDrawing(drawing);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);

  const anchor = getAnchor(draft);
  const placePosition = (placement: Placement): void => setDraft(applyPlacement(draft, placement));
  const placeDrawnPosition = (position: Position): void =>
    placePosition({ position, captureMethod: 'drawn' });
  const { placementTools, placementSheet } = usePlacementTools(placePosition, anchor);
  const tools = useDrawingTools(drawing, placementTools, openPicker);

  const geometry = useMemo(() => getPreviewGeometry(shape), [shape]);
  // Measuring a large perimeter takes longer than drawing it, so the figures follow the outline.
  const deferredGeometry = useDeferredValue(geometry);
  const measuredGeometry =
    countShapeVertices(shape) > MAX_IMMEDIATE_VERTEX_COUNT ? deferredGeometry : geometry;
  const target = useMemo(
    () =>
      mode.type === 'select' ? getVertexMode(shape, crosshairPosition, toleranceM) : undefined,
    [mode.type, shape, crosshairPosition, toleranceM],
  );
  const origin = 'origin' in mode ? mode.origin : undefined;
  const activePosition = target?.origin ?? origin;
  const canDrag = activePosition && getDistanceM(activePosition, crosshairPosition) <= toleranceM;
  useInitialCrosshairPosition(origin);

  function handleMapPress(position: Position): void {
    setDraft(applyMapPress(draft, position, getPressToleranceM(map.state.getState())));
  }
  useMapEvent('press', handleMapPress);
  useMapEvent('longPress', handleMapPress);
  useMapEvent('dragStart', (position) => {
    if (mode.type === 'select') handleMapPress(position);
  });
  useMapEvent('dragEnd', placeDrawnPosition);
  useMapEvent('doubleClick', () => {
    if (mode.type !== 'add' || !canSave) return;
    if (subject.purpose === 'create') saveDrawing();
    else setDraft({ ...draft, mode: SELECT_MODE });
  });

  const primaryAction = {
    ...getPrimaryButton(mode, target?.type === 'insertVertex'),
    onPress: () =>
      target ? setDraft({ ...draft, mode: target }) : placeDrawnPosition(crosshair.getPosition()),
  };

  return (
    <>
      <DraftLayers
        shape={shape}
        geometry={geometry}
        camera={camera}
        activePosition={activePosition}
      />
      <Crosshair
        neighbors={getPendingNeighbors(draft)}
        cursor={canDrag ? 'move' : 'crosshair'}
        formatLabel={(position) => anchor && formatSegment(anchor, position, drawing.symbolCode)}
        onDrop={origin && placeDrawnPosition}
      />
      <Sheet
        title={getDrawingTitle(drawing)}
        subtitle={getHint(mode, hasMouse ? 'mouse' : 'touch')}
        leading={hasIcon && <DrawingIcon drawing={drawing} onPress={openPicker} />}
        onClose={discardDrawing}
        footer={
          <DrawingFooter
            drawing={drawing}
            tools={tools}
            primaryAction={primaryAction}
            canSave={canSave}
            onSave={saveDrawing}
          />
        }
      >
        <FontScaleLimit>
          <DrawingStats drawing={drawing} geometry={measuredGeometry} />
          {readOnlyNotice}
        </FontScaleLimit>
      </Sheet>
      {placementSheet}
      {isPickerOpen && (
        <DrawingSymbolPicker drawing={drawing} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
