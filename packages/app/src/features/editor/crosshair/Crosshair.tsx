import { getPositionAtOffset, getScreenOffset, type ScreenOffset } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET_SIZE } from '../../../ui/tokens';
import type { ToolCursor } from '../../map/MapController';
import { MapOverlay, OverlayLabel } from '../../map/MapOverlay';
import { useMap, useMapState } from '../../map/useMap';
import { DashedLine, Reticle } from './crosshairShapes';
import { getCrosshairOffset } from './useCrosshair';
import { useDragOffset } from './useDragOffset';

const LABEL_OFFSETS = { reticle: { x: 0, y: -54 }, mouse: { x: 0, y: -36 } };

interface CrosshairProps {
  /** Each is joined to the crosshair by a dashed line. */
  neighbors?: Position[];
  cursor?: ToolCursor;
  /** The text above the crosshair while it is at `position`. */
  formatLabel?: (position: Position) => string | undefined;
  /** Lets the crosshair be dragged by touch. */
  onDrop?: (position: Position) => void;
}

function addOffsets(a: ScreenOffset, b: ScreenOffset): ScreenOffset {
  return { x: a.x + b.x, y: a.y + b.y };
}

/** Shows where the next position goes: at a fixed reticle, or at the mouse while that is on the map. */
export function Crosshair({
  neighbors = [],
  cursor = 'crosshair',
  formatLabel,
  onDrop,
}: CrosshairProps): ReactNode {
  const map = useMap();
  const camera = useMapState((state) => state.camera);
  const size = useMapState((state) => state.size);
  const sheetInsets = useMapState((state) => state.sheetInsets);
  const mouseOffset = useMapState((state) => state.mouseOffset);
  const restOffset = getCrosshairOffset({ size, sheetInsets });
  const { dragOffset, dragHandlers } = useDragOffset((dropOffset) =>
    onDrop?.(getPositionAtOffset(camera, addOffsets(restOffset, dropOffset))),
  );
  useLayoutEffect(() => {
    map.state.setState({ toolCursor: cursor });
    return () => map.state.setState({ toolCursor: null });
  }, [map, cursor]);
  if (!size) return null;

  const offset = mouseOffset ?? addOffsets(restOffset, dragOffset);
  const label = formatLabel?.(getPositionAtOffset(camera, offset));

  return (
    <>
      {neighbors.map((neighbor, index) => (
        <DashedLine
          key={index}
          from={offset}
          to={getScreenOffset(camera, neighbor)}
          maxLength={Math.hypot(size.width, size.height)}
        />
      ))}
      {!mouseOffset && (
        <MapOverlay offset={offset}>
          <Reticle />
        </MapOverlay>
      )}
      {label !== undefined && (
        <OverlayLabel
          offset={addOffsets(offset, LABEL_OFFSETS[mouseOffset ? 'mouse' : 'reticle'])}
          text={label}
        />
      )}
      {onDrop && !mouseOffset && (
        <View
          testID="drag-handle"
          {...dragHandlers}
          style={[
            styles.dragHandle,
            { left: size.width / 2 + offset.x, top: size.height / 2 + offset.y },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dragHandle: {
    position: 'absolute',
    width: TARGET_SIZE.primary,
    height: TARGET_SIZE.primary,
    margin: -TARGET_SIZE.primary / 2,
    cursor: 'pointer',
    userSelect: 'none',
  },
});
