import type { Feature } from '@wildland/core/model/feature';
import { getFireAreaM2 } from '@wildland/core/model/fireArea';
import type { Incident } from '@wildland/core/model/incident';
import { formatInviteCode } from '@wildland/core/model/inviteCode';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatQuantity, getAreaQuantity } from '@wildland/core/units/quantities';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useIsFocused } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../runtime/useNowMs';
import { useSettingValue } from '../../runtime/useSetting';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowLayout, useIsShortLayout } from '../../ui/useWindowClass';
import { MapPreview } from '../map/MapPreview';
import { useFeatures } from '../map/useFeatures';
import { NotReadyOfflineRow, ReadyOfflineBadge } from '../offline/IncidentReadiness';
import { unitSystemSetting } from '../settings/displaySettings';
import { PendingBadge } from '../sync/PendingBadge';
import { IncidentOptionsButton } from './IncidentOptionsButton';
import { formatMemberCount, ROLE_LABELS, STATUS_LABELS } from './incidentText';
import { useMembers, useOpenMap } from './useIncidents';

/** At the card's size, symbols and their labels would hide the fire's shape. */
function selectPreviewFeatures(features: Feature[]): Feature[] {
  const shapes = features.filter(({ geometry }) => geometry.type !== 'Point');
  return shapes.length > 0 ? shapes : features;
}

/** The incident that leads the list, with a picture of its map. */
export function IncidentCard({ incident }: { incident: Incident }): ReactNode {
  const openMap = useOpenMap();
  const features = useFeatures(incident.id);
  const members = useMembers(incident.id);
  const unitSystem = useSettingValue(unitSystemSetting);
  const dayNumber = differenceInCalendarDays(useNowMs(MINUTE_MS), parseISO(incident.startDate)) + 1;
  const areaM2 = useMemo(() => getFireAreaM2(features ?? []), [features]);
  const previewFeatures = useMemo(() => features && selectPreviewFeatures(features), [features]);
  // The tab stays mounted, and its preview would be a second map view in memory all shift.
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowLayout();
  const previewHeight = useIsShortLayout() ? 128 : 168;
  const isActive = incident.status === 'active';

  return (
    <Card variant="flush">
      <Touchable onPress={() => openMap(incident.id)}>
        <MapPreview
          incidentId={incident.id}
          features={isFocused ? previewFeatures : undefined}
          height={previewHeight}
        />
        <Column gap="xs" style={styles.details}>
          <Row gap="sm" justify="space-between" wrap={isNarrow}>
            <Text variant="sheetTitle" numberOfLines={2}>
              {incident.name}
            </Text>
            <Badge label={STATUS_LABELS[incident.status]} tone={isActive ? 'primary' : 'neutral'} />
          </Row>
          <Text variant="secondary" color="textMuted">
            {joinDetails(
              incident.number,
              isActive && dayNumber > 0 && `Day ${dayNumber}`,
              formatMemberCount(members.length),
              ROLE_LABELS[incident.role],
            )}
          </Text>
          <Row gap="sm" wrap style={styles.badges}>
            {areaM2 !== null && (
              <Badge icon={Flame} label={formatQuantity(getAreaQuantity(areaM2, unitSystem))} />
            )}
            {incident.inviteCode !== null && (
              <Badge icon={KeyRound} label={`Code ${formatInviteCode(incident.inviteCode)}`} />
            )}
            <ReadyOfflineBadge incidentId={incident.id} />
            <PendingBadge incidentId={incident.id} />
          </Row>
        </Column>
      </Touchable>
      <NotReadyOfflineRow incident={incident} />
      <View style={styles.optionsButton}>
        <IncidentOptionsButton incidentId={incident.id} variant="round" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  badges: { marginTop: SPACING.xs },
  optionsButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
