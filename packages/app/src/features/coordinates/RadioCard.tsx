import {
  COORDINATE_FORMAT_NAMES,
  formatCoordinates,
} from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import { preventWrapping } from '@wildland/core/text/preventWrapping';
import { useState, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { joinDetails } from '../../ui/joinDetails';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { coordinateFormatSetting } from '../settings/displaySettings';
import { CopyButton } from './CopyButton';
import { LargeCoordinates } from './LargeCoordinates';

const FORMAT_OPTIONS = [
  { value: 'ddm', label: 'Deg min' },
  { value: 'dd', label: 'Decimal' },
  { value: 'utm', label: 'UTM' },
  { value: 'usng', label: 'USNG' },
] as const;

interface RadioCardProps {
  title: string;
  position: Position;
  /** A button beside Copy. */
  action?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** A position to read over the radio. Choosing a format here leaves the setting unchanged. */
export function RadioCard({
  title,
  position,
  action,
  onClose,
  children,
}: RadioCardProps): ReactNode {
  const defaultFormat = useSettingValue(coordinateFormatSetting);
  const [format, setFormat] = useState(defaultFormat);
  return (
    <Sheet
      title={title}
      subtitle={joinDetails(COORDINATE_FORMAT_NAMES[format], preventWrapping('Datum WGS 84'))}
      maxHeightFraction={1}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <CopyButton text={formatCoordinates(position, format)} />
          {action}
        </Row>
      }
    >
      <LargeCoordinates position={position} format={format} />
      {children}
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
    </Sheet>
  );
}
