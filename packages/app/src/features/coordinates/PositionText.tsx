import { formatCoordinatesForDisplay } from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Text } from '../../ui/Text';
import { coordinateFormatSetting } from '../settings/displaySettings';

interface PositionTextProps {
  position: Position;
  variant?: 'statValue' | 'readout';
}

/** `position` in the user's coordinate format. */
export function PositionText({ position, variant = 'statValue' }: PositionTextProps): ReactNode {
  const format = useSettingValue(coordinateFormatSetting);
  return <Text variant={variant}>{formatCoordinatesForDisplay(position, format)}</Text>;
}
