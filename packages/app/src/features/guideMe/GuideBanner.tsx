import type { Geometry } from '@wildland/core/model/geometry';
import { router } from 'expo-router';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { IconButton } from '../../ui/IconButton';
import { useMeasurementFormat } from '../editor/useMeasurementFormat';
import { ActivityBanner } from '../location/ActivityBanner';
import { useOwnFix } from '../location/useOwnFix';
import { useOwnLineScene } from '../location/useOwnLineScene';
import { guideSessionSetting, type GuideTarget } from './guideTarget';
import { useGuidance } from './useGuidance';

function ActiveGuideBanner({
  target,
  onStop,
}: {
  target: GuideTarget;
  onStop: () => void;
}): ReactNode {
  const { formatSegment } = useMeasurementFormat();
  const fix = useOwnFix();
  const { name, resolvedTarget, guidance } = useGuidance(target);
  const line = useMemo(
    (): Geometry | null =>
      fix && guidance && { type: 'LineString', coordinates: [fix.position, guidance.destination] },
    [fix, guidance],
  );
  useOwnLineScene('guide-line', line, 'dashed');

  function formatStatus(): string {
    if (resolvedTarget === null) return 'Destination gone';
    if (!fix || !guidance) return 'No GPS fix';
    return (!guidance.hasArrived && formatSegment(fix.position, guidance.destination)) || 'Arrived';
  }

  return (
    <ActivityBanner
      icon={Navigation}
      title={name}
      value={formatStatus()}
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
