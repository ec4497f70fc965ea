import {
  COORDINATE_FORMAT_NAMES,
  formatCoordinates,
  formatCoordinatesForDisplay,
} from '@wildland/core/coordinates/formatCoordinates';
import type { ParsedCoordinates } from '@wildland/core/coordinates/parsedCoordinates';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useDistanceOrigin } from './useDistanceOrigin';

interface CoordinateReadingProps {
  coordinates: ParsedCoordinates;
  /** Replaces the typed text, when the user corrects an assumed west longitude. */
  onChangeText: (text: string) => void;
  onPress?: () => void;
}

/** Shows how typed coordinates were read and how far away that is, which exposes a typing error. */
export function CoordinateReading({
  coordinates,
  onChangeText,
  onPress,
}: CoordinateReadingProps): ReactNode {
  const origin = useDistanceOrigin();
  const { position, format, isWestAssumed } = coordinates;
  return (
    <Column gap="sm">
      <ListGroup>
        <ListRow
          icon={Crosshair}
          title={formatCoordinatesForDisplay(position, format === 'dms' ? 'ddm' : format)}
          subtitle={`Read as: ${COORDINATE_FORMAT_NAMES[format]}\n${origin.formatOffset(position)} of ${origin.name}`}
          onPress={onPress}
        />
      </ListGroup>
      {isWestAssumed && (
        <Notice
          message="The longitude had no sign, so it was read as west."
          action={{
            label: 'Use east',
            onPress: () => onChangeText(formatCoordinates([-position[0], position[1]], 'ddm')),
          }}
        />
      )}
    </Column>
  );
}
