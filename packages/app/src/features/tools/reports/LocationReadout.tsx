import { getDistanceM } from '@wildland/core/geo/sphere';
import type { ReportLocation } from '@wildland/core/reports/report';
import { formatQuantity } from '@wildland/core/units/quantities';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { joinDetails } from '../../../ui/joinDetails';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { LargeCoordinates } from '../../coordinates/LargeCoordinates';
import { useMeasurementFormat } from '../../editor/useMeasurementFormat';
import { useCurrentFix } from '../useCurrentFix';

/** A rescuer who is farther than this from the position may not see the patient. */
const MAX_POSITION_ERROR_M = 50;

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

/** Warns when `location` came from a poor fix, or is not where the device is now. */
export function LocationWarning({ location }: { location: ReportLocation }): ReactNode {
  const { getLength } = useMeasurementFormat();
  const fix = useCurrentFix();
  if ((location.accuracyM ?? 0) > MAX_POSITION_ERROR_M) {
    return (
      <Notice tone="warning" message="This is a rough GPS fix. Take it again under open sky." />
    );
  }
  if (!fix) return null;

  const distanceM = getDistanceM(fix.position, location.position);
  if (distanceM <= MAX_POSITION_ERROR_M + fix.accuracyM) return null;
  const distance = formatQuantity(getLength(distanceM));
  return <Notice tone="warning" message={`You’re now ${distance} from this position.`} />;
}
