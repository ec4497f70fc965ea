import { estimateWalkingTimes } from '@wildland/core/safety/walkingTime';
import type { ElevationProfile } from '@wildland/core/terrain/elevationProfile';
import { getDurationQuantity } from '@wildland/core/time/formatDuration';
import { formatQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { StatRow } from '../../../ui/StatRow';
import { Text } from '../../../ui/Text';
import { useMeasurementFormat } from '../../editor/useMeasurementFormat';

/** With less difference in elevation between its ends, a line has no uphill direction. */
const MIN_NET_RISE_M = 3;

function getDirectionLabels({ start, end }: ElevationProfile): [forward: string, reverse: string] {
  const riseM = end.elevationM - start.elevationM;
  if (Math.abs(riseM) < MIN_NET_RISE_M) return ['Walk out', 'Walk back'];
  return riseM > 0 ? ['Walk up', 'Walk down'] : ['Walk down', 'Walk up'];
}

/** A line's walking time in each direction. `profile` is the result of `useElevationProfile`. */
export function WalkingTime({
  profile,
}: {
  profile: ElevationProfile | null | undefined;
}): ReactNode {
  const { getLength } = useMeasurementFormat();
  if (!profile) return null;

  const times = estimateWalkingTimes(profile.steps);
  if (!times.ok) {
    const steepLength = formatQuantity(getLength(times.error.steepLengthM));
    return (
      <Notice
        tone="danger"
        message={`No walking time: ${steepLength} of this line is 45° or steeper and may be impassable.`}
      />
    );
  }
  const [forwardLabel, reverseLabel] = getDirectionLabels(profile);
  return (
    <Column gap="xs">
      <StatRow
        stats={[
          { label: forwardLabel, ...getDurationQuantity(times.value.forwardMs) },
          { label: reverseLabel, ...getDurationQuantity(times.value.reverseMs) },
        ]}
      />
      <Text variant="secondary" color="textMuted">
        On-trail estimate for a slow, loaded crew.
      </Text>
    </Column>
  );
}
