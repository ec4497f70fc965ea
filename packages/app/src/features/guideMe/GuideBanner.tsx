import { formatBearing } from '@wildland/core/location/bearings';
import { convertTrueToMagnetic } from '@wildland/core/location/declination';
import type { Guidance } from '@wildland/core/location/guidance';
import type { Geometry } from '@wildland/core/model/geometry';
import { formatQuantity, getDistanceQuantity } from '@wildland/core/units/quantities';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { IconButton } from '../../ui/IconButton';
import { joinDetails } from '../../ui/joinDetails';
import { ActivityBanner } from '../location/ActivityBanner';
import { useLocationState, useOwnFix } from '../location/useOwnFix';
import { useOwnLineScene } from '../location/useOwnLineScene';
import { northReferenceSetting, unitSystemSetting } from '../settings/displaySettings';
import { guideSessionSetting, type GuideTarget } from './guideTarget';
import { useGuidance } from './useGuidance';

function ActiveGuideBanner({
  target,
  onStop,
}: {
  target: GuideTarget;
  onStop: () => void;
}): ReactNode {
  const [unitSystem] = useSetting(unitSystemSetting);
  const [northReference] = useSetting(northReferenceSetting);
  const declinationDeg = useLocationState((state) => state.declinationDeg);
  const fix = useOwnFix();
  const { name, resolvedTarget, guidance } = useGuidance(target);
  const line = useMemo(
    (): Geometry | null =>
      fix && guidance && { type: 'LineString', coordinates: [fix.position, guidance.destination] },
    [fix, guidance],
  );
  useOwnLineScene('guide-line', line, 'dashed');

  function formatGuidance({ hasArrived, distanceM, trueBearingDeg }: Guidance): string {
    if (hasArrived) return 'Arrived';
    const bearingDeg =
      northReference === 'true'
        ? trueBearingDeg
        : convertTrueToMagnetic(trueBearingDeg, declinationDeg);
    return joinDetails(
      formatQuantity(getDistanceQuantity(distanceM, unitSystem)),
      formatBearing(bearingDeg, northReference),
    );
  }

  const missingReason = resolvedTarget === null ? 'Destination gone' : 'No GPS fix';
  return (
    <ActivityBanner
      icon={Navigation}
      title={name}
      value={guidance ? formatGuidance(guidance) : missingReason}
      onPress={() => router.push('/guide-me')}
      trailing={<IconButton label="Stop guiding" icon={X} onPress={onStop} />}
    />
  );
}

/** While guide-me is on, shows its line, distance and bearing on the map. */
export function GuideBanner(): ReactNode {
  const [session, setSession] = useSetting(guideSessionSetting);
  return session && <ActiveGuideBanner target={session.target} onStop={() => setSession(null)} />;
}
