import {
  COORDINATE_FORMAT_NAMES,
  COORDINATE_FORMATS,
  formatCoordinatesForDisplay,
} from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import type { ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { coordinateFormatSetting } from '../settings/displaySettings';

const SAMPLE_POSITION: Position = [-119.51452, 37.73687];

export function CoordinateFormatSection(): ReactNode {
  const [selectedFormat, setFormat] = useSetting(coordinateFormatSetting);
  return (
    <Section title="Coordinate format">
      <ListGroup>
        {COORDINATE_FORMATS.map((format) => (
          <ChoiceRow
            key={format}
            role="radio"
            title={COORDINATE_FORMAT_NAMES[format]}
            subtitle={formatCoordinatesForDisplay(SAMPLE_POSITION, format)}
            isChecked={format === selectedFormat}
            onPress={() => setFormat(format)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textMuted">
        Aircraft use degrees and minutes. The datum is always WGS 84.
      </Text>
    </Section>
  );
}
