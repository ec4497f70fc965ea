import {
  formatCoordinateParts,
  formatCoordinates,
} from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { coordinateFormatSetting } from '../settings/displaySettings';

/** Wraps between latitude and longitude, never within one. */
export function PositionText({ position }: { position: Position }): ReactNode {
  const format = useSettingValue(coordinateFormatSetting);
  return (
    <Row
      accessible
      aria-label={formatCoordinates(position, format)}
      wrap
      style={{ columnGap: SPACING.md }}
    >
      {formatCoordinateParts(position, format).map((part, index) => (
        <Text key={index} variant="statValue">
          {part}
        </Text>
      ))}
    </Row>
  );
}
