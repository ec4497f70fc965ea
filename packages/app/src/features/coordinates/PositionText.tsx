import {
  formatCoordinateParts,
  formatCoordinates,
} from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Text } from '../../ui/Text';
import { coordinateFormatSetting } from '../settings/displaySettings';

const NO_BREAK_SPACE = '\u00A0';

interface PositionTextProps {
  position: Position;
  variant?: 'statValue' | 'readout';
}

/** Wraps between latitude and longitude, never within one. */
export function PositionText({ position, variant = 'statValue' }: PositionTextProps): ReactNode {
  const format = useSettingValue(coordinateFormatSetting);
  const text = formatCoordinateParts(position, format).reduce(
    (line, part) => line.replace(part, part.replaceAll(' ', NO_BREAK_SPACE)),
    formatCoordinates(position, format),
  );
  return <Text variant={variant}>{text}</Text>;
}
