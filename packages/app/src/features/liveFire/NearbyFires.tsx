import { getDistanceM } from '@wildland/core/geo/sphere';
import { fireFeed } from '@wildland/core/liveFire/liveFeeds';
import type { OfficialFire } from '@wildland/core/liveFire/liveFireItems';
import { formatDistanceAndDirection } from '@wildland/core/location/bearings';
import { useState, type ReactNode } from 'react';
import { useCapabilities } from '../../runtime/useSession';
import { useSettingValue } from '../../runtime/useSetting';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { joinDetails } from '../../ui/joinDetails';
import { ListGroup } from '../../ui/ListGroup';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useGpsWhileFocused } from '../location/useGpsWhileFocused';
import { useOwnFix } from '../location/useOwnFix';
import { useMap } from '../map/useMap';
import { unitSystemSetting } from '../settings/displaySettings';
import { describeFire } from './liveFireText';
import { useLiveFeed, type FeedState } from './useLiveFeed';

const MAX_FIRE_COUNT = 5;

const EMPTY_MESSAGES: Record<FeedState['status'], string> = {
  loading: 'Looking for official fires…',
  unavailable: 'Official fires couldn’t be loaded. Type the details instead.',
  current: 'NIFC lists no fire nearby.',
  stale: 'NIFC listed no fire nearby when it was last checked.',
};

interface NearbyFiresProps {
  selectedFire: OfficialFire | null;
  /** Called with null when the selected fire is pressed again. */
  onSelect: (fire: OfficialFire | null) => void;
}

function NearbyFireList({ selectedFire, onSelect }: NearbyFiresProps): ReactNode {
  useGpsWhileFocused();
  const unitSystem = useSettingValue(unitSystemSetting);
  const [mapCenter] = useState(useMap().state.getState().camera.center);
  const fix = useOwnFix();
  const origin = fix?.position ?? mapCenter;
  const { copy, status, ageText } = useLiveFeed(fireFeed, origin);
  const fires = [...(copy?.items ?? [])]
    .sort((a, b) => getDistanceM(origin, a.position) - getDistanceM(origin, b.position))
    .slice(0, MAX_FIRE_COUNT);
  // A new fix can change the list, and the selection must stay visible.
  if (selectedFire && !fires.some(({ id }) => id === selectedFire.id)) fires.push(selectedFire);

  return (
    <Section
      title={fix ? 'Fires near you' : 'Fires near the map center'}
      trailing={
        copy && (
          <Text variant="caption" color={status === 'stale' ? 'warning' : 'textMuted'}>
            {joinDetails('NIFC', ageText)}
          </Text>
        )
      }
    >
      {fires.length === 0 ? (
        <Text variant="secondary" color="textMuted">
          {EMPTY_MESSAGES[status]}
        </Text>
      ) : (
        <ListGroup>
          {fires.map((fire) => (
            <ChoiceRow
              key={fire.id}
              role="radio"
              title={fire.name}
              subtitle={joinDetails(
                formatDistanceAndDirection(origin, fire.position, unitSystem),
                describeFire(fire, unitSystem),
                !fire.perimeter && 'No perimeter yet',
              )}
              isChecked={fire.id === selectedFire?.id}
              onPress={() => onSelect(fire.id === selectedFire?.id ? null : fire)}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

/** Offers subscribers the nearest official fires as the start of a new incident. */
export function NearbyFires(props: NearbyFiresProps): ReactNode {
  return useCapabilities().canUseOverlays && <NearbyFireList {...props} />;
}
