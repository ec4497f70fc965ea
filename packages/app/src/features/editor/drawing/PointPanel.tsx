import type { Placement } from '@wildland/core/editing/draft';
import type { Position } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../../ui/Button';
import { Sheet, type SheetProps } from '../../../ui/Sheet';
import { PositionText } from '../../coordinates/PositionText';
import { useMapEvent, useMapState } from '../../map/useMap';
import { Crosshair } from '../crosshair/Crosshair';
import { getCrosshairPosition, useCrosshair } from '../crosshair/useCrosshair';
import { usePlacementTools } from '../crosshair/usePlacementTools';
import { ToolRow } from '../ToolRow';
import { useExclusiveSave } from '../useExclusiveSave';
import { useGetGpsPlacement } from '../useGetGpsPlacement';
import { useMeasurementFormat } from '../useMeasurementFormat';
import { useCloseWhenReadOnly } from '../usePanelGuards';
import { PLACE_BUTTON } from './drawingText';

interface PointPanelProps extends Pick<SheetProps, 'title' | 'leading' | 'onClose'> {
  /** The current position of a point that is being moved. */
  origin?: Position;
  savePlacement: (placement: Placement) => Promise<void>;
}

function CrosshairCoordinates(): ReactNode {
  return <PositionText position={useMapState(useShallow(getCrosshairPosition))} />;
}

/** Asks for one position, and saves it at once. */
export function PointPanel({ origin, savePlacement, ...sheetProps }: PointPanelProps): ReactNode {
  const crosshair = useCrosshair();
  const hasMouse = useMapState((state) => state.hasMouse);
  const getGpsPlacement = useGetGpsPlacement();
  const { formatSegment } = useMeasurementFormat();
  const runSave = useExclusiveSave();
  const placePoint = (placement: Placement): void => runSave(() => savePlacement(placement));
  const placeDrawnPosition = (position: Position): void =>
    placePoint({ position, captureMethod: 'drawn' });
  const { placementTools, placementSheet } = usePlacementTools(placePoint, origin);
  useMapEvent('press', placeDrawnPosition);
  useMapEvent('longPress', placeDrawnPosition);
  useCloseWhenReadOnly();

  function formatLabel(position: Position): string | undefined {
    if (origin) return formatSegment(origin, position);
    const ownPosition = getGpsPlacement()?.position;
    const segmentText = ownPosition && formatSegment(ownPosition, position);
    return segmentText && `${segmentText} from you`;
  }

  const footer = (
    <>
      <ToolRow tools={placementTools} />
      <Button
        {...PLACE_BUTTON}
        variant="accent"
        shortcut="A"
        onPress={() => placeDrawnPosition(crosshair.getPosition())}
      />
    </>
  );
  return (
    <>
      <Crosshair
        neighbors={origin && [origin]}
        formatLabel={formatLabel}
        onDrop={origin && placeDrawnPosition}
      />
      <Sheet
        {...sheetProps}
        subtitle={hasMouse ? 'Click the spot' : 'Move the map, or tap the spot'}
        footer={footer}
      >
        <CrosshairCoordinates />
      </Sheet>
      {placementSheet}
    </>
  );
}
