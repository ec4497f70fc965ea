import { addOffsets, getPositionAtOffset, getScreenOffset } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ToolCursor } from '../../map/MapController';
import { MapOverlay, OverlayLabel } from '../../map/MapOverlay';
import { useMap, useMapState } from '../../map/useMap';
import { DashedLine, Reticle } from './crosshairShapes';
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
  const mouseOffset = useMapState((state) => state.mouseOffset);
  const { dragOffset, dragHandlers } = useDragOffset((dropOffset) =>
    onDrop?.(getPositionAtOffset(camera, dropOffset)),
  );
  useLayoutEffect(() => {
    map.state.setState({ toolCursor: cursor });
    return () => map.state.setState({ toolCursor: null });
  }, [map, cursor]);
  if (!size) return null;

  const offset = mouseOffset ?? dragOffset;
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
        <MapOverlay offset={offset} isTouchable={onDrop !== undefined}>
          <View testID="reticle" {...dragHandlers} style={styles.reticle}>
            <Reticle />
          </View>
        </MapOverlay>
      )}
      {label !== undefined && (
        <OverlayLabel
          offset={addOffsets(offset, LABEL_OFFSETS[mouseOffset ? 'mouse' : 'reticle'])}
          text={label}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reticle: { cursor: 'pointer', userSelect: 'none' } });
