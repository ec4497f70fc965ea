import { isFixCurrent } from '@wildland/core/location/locationFix';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatDuration, getDurationQuantity } from '@wildland/core/time/formatDuration';
import { getShortDistanceQuantity } from '@wildland/core/units/quantities';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { StatRow } from '../../ui/StatRow';
import { useOwnFix } from '../location/useOwnFix';
import { useMap, useMapState } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { RadioCard } from './RadioCard';

function MapCenterCard({ action }: { action: ReactNode }): ReactNode {
  const map = useMap();
  const center = useMapState(({ camera }) => camera.center);
  return (
    <RadioCard title="Map center" position={center} action={action} onClose={map.closePanel}>
      <Notice tone="warning" message="This is the center of the map, not your GPS position." />
    </RadioCard>
  );
}

/** Holds one fix until Update is pressed, so that digits do not change while they are read out. */
export function OwnPositionCard(): ReactNode {
  const map = useMap();
  const latestFix = useOwnFix();
  const [fix, setFix] = useState(latestFix);
  const unitSystem = useSettingValue(unitSystemSetting);
  const nowMs = useNowMs(SECOND_MS);

  const updateButton = latestFix && (
    <Button
      grow
      label={fix ? 'Update' : 'Use GPS'}
      icon={RefreshCw}
      disabled={latestFix === fix}
      onPress={() => setFix(latestFix)}
    />
  );
  if (!fix) return <MapCenterCard action={updateButton} />;

  const accuracy = getShortDistanceQuantity(fix.accuracyM, unitSystem);
  const ageMs = nowMs - fix.timeMs;
  return (
    <RadioCard
      title="Your position"
      position={fix.position}
      action={updateButton}
      onClose={map.closePanel}
    >
      {!isFixCurrent(fix, nowMs) && (
        <Notice tone="warning" message={`This is where you were ${formatDuration(ageMs)} ago.`} />
      )}
      <StatRow
        stats={[
          { label: 'Accuracy', value: `±${accuracy.value}`, unit: accuracy.unit },
          { label: 'Fix age', ...getDurationQuantity(ageMs) },
        ]}
      />
    </RadioCard>
  );
}
