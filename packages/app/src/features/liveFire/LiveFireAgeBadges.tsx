import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/layout';
import { MapCaption } from '../map/MapCaption';
import type { FeedState } from './useLiveFeed';
import { FIRE_OVERLAY, HEAT_OVERLAY, useLiveOverlay } from './useLiveOverlay';

function AgeBadge({ name, state }: { name: string; state: FeedState }): ReactNode {
  const label = `${name}: ${state.ageText}`;
  const hasProblem = state.status === 'stale' || state.status === 'unavailable';
  return hasProblem ? (
    <Badge icon={TriangleAlert} tone="warning" label={label} />
  ) : (
    <MapCaption text={label} />
  );
}

/** The age of each live overlay that is on. Old or missing data stands out. */
export function LiveFireAgeBadges(): ReactNode {
  const fires = useLiveOverlay(FIRE_OVERLAY);
  const heat = useLiveOverlay(HEAT_OVERLAY);
  if (!fires.isOn && !heat.isOn) return null;
  return (
    <Row gap="xs" wrap style={styles.badges}>
      {fires.isOn && <AgeBadge name="NIFC fires" state={fires} />}
      {heat.isOn && <AgeBadge name="FIRMS heat" state={heat} />}
    </Row>
  );
}

const styles = StyleSheet.create({ badges: { pointerEvents: 'none' } });
