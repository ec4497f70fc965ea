import { getPositionAtOffset, getScreenOffset, type ScreenOffset } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, TARGET_SIZE } from '../../../ui/tokens';
import { createStyles, useColors } from '../../../ui/useTheme';
import { useMapState } from '../../map/useMap';
import { getCrosshairOffset } from './useCrosshair';
import { useDragOffset } from './useDragOffset';

const RETICLE_PATH = 'M-17 0a17 17 0 1 0 34 0a17 17 0 1 0-34 0M0-27v19M0 27v-19M-27 0h19M27 0h-19';
const LABEL_CLEARANCE = 38;
/** A far vertex would otherwise be joined by millions of off-screen dashes. */
const MAX_GUIDE_LENGTH = 3000;

interface CrosshairProps {
  /** Each is joined to the crosshair by a dashed line. */
  neighbors?: Position[];
  /** The text above the crosshair while it is at `position`. */
  formatLabel?: (position: Position) => string | undefined;
  /** Lets the crosshair be dragged. */
  onDrop?: (position: Position) => void;
}

function addOffsets(a: ScreenOffset, b: ScreenOffset): ScreenOffset {
  return { x: a.x + b.x, y: a.y + b.y };
}

function buildGuidePath(from: ScreenOffset, to: ScreenOffset): string {
  const [x, y] = [to.x - from.x, to.y - from.y];
  const scale = Math.min(1, MAX_GUIDE_LENGTH / Math.hypot(x, y));
  return `M0 0L${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`;
}

/** Drawn over the map instead of in its scene, so that panning sends nothing to the map engine. */
export function Crosshair({ neighbors = [], formatLabel, onDrop }: CrosshairProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const camera = useMapState((state) => state.camera);
  const size = useMapState((state) => state.size);
  const sheetInsets = useMapState((state) => state.sheetInsets);
  const restOffset = getCrosshairOffset({ size, sheetInsets });
  const { dragOffset, dragHandlers } = useDragOffset((dropOffset) =>
    onDrop?.(getPositionAtOffset(camera, addOffsets(restOffset, dropOffset))),
  );
  if (!size) return null;

  const offset = addOffsets(restOffset, dragOffset);
  const { x, y } = addOffsets(offset, { x: size.width / 2, y: size.height / 2 });
  const guidePath = neighbors
    .map((neighbor) => buildGuidePath(offset, getScreenOffset(camera, neighbor)))
    .join('');
  const label = formatLabel?.(getPositionAtOffset(camera, offset));

  return (
    <>
      <View style={styles.overlay}>
        <Svg aria-hidden {...size}>
          <G transform={`translate(${x} ${y})`} fill="none">
            <Path
              d={RETICLE_PATH + guidePath}
              stroke={colors.surface}
              strokeOpacity={0.75}
              strokeWidth={5.5}
              strokeLinecap="round"
            />
            {guidePath !== '' && (
              <Path d={guidePath} stroke={colors.text} strokeWidth={2.5} strokeDasharray="6 5" />
            )}
            <Path d={RETICLE_PATH} stroke={colors.text} strokeWidth={2.5} />
            <Circle r={2} fill={colors.text} />
          </G>
        </Svg>
        {label !== undefined && (
          <View
            style={[styles.labelRow, { left: offset.x, bottom: size.height - y + LABEL_CLEARANCE }]}
          >
            <View style={styles.label}>
              <Text variant="readout" color="onBanner">
                {label}
              </Text>
            </View>
          </View>
        )}
      </View>
      {onDrop && (
        <View
          testID="drag-handle"
          {...dragHandlers}
          style={[styles.dragHandle, { left: x, top: y }]}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  labelRow: { position: 'absolute', width: '100%', alignItems: 'center' },
  label: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.banner,
  },
  dragHandle: {
    position: 'absolute',
    width: TARGET_SIZE.primary,
    height: TARGET_SIZE.primary,
    margin: -TARGET_SIZE.primary / 2,
    cursor: 'pointer',
    userSelect: 'none',
  },
}));
