import {
  formatCoordinateParts,
  type CoordinateFormat,
} from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { TEXT_STYLES } from '../../ui/tokens';

/** The width of the longest line, "W 119° 30.871′", in the display style. */
const FULL_SIZE_WIDTH = 390;

interface LargeCoordinatesProps {
  position: Position;
  format: CoordinateFormat;
}

/** Coordinates as large as the width allows, one group to a line. */
export function LargeCoordinates({ position, format }: LargeCoordinatesProps): ReactNode {
  const [width, setWidth] = useState(FULL_SIZE_WIDTH);
  const scale = Math.min(1, width / FULL_SIZE_WIDTH);
  const { fontSize, lineHeight } = TEXT_STYLES.display;
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      >
        {formatCoordinateParts(position, format).join('\n')}
      </Text>
    </View>
  );
}
