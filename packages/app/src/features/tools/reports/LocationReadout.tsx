import type { ReportLocation } from '@wildland/core/reports/report';
import { formatQuantity } from '@wildland/core/units/quantities';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../ui/joinDetails';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { LargeCoordinates } from '../../coordinates/LargeCoordinates';
import { useMeasurementFormat } from '../../editor/useMeasurementFormat';

export function LocationReadout({ location }: { location: ReportLocation }): ReactNode {
  const { getLength } = useMeasurementFormat();
  const { position, accuracyM, timeMs } = location;
  const source = accuracyM === null ? 'Typed' : `GPS ±${formatQuantity(getLength(accuracyM))}`;
  return (
    <Column>
      <LargeCoordinates position={position} format="ddm" />
      <Text variant="secondary" color="textMuted">
        {joinDetails('WGS 84', `${source} at ${format(timeMs, 'HH:mm')}`)}
      </Text>
    </Column>
  );
}
