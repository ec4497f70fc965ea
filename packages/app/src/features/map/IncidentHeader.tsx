import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TONES } from '../../ui/themes';
import { RADIUS, SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getMapName } from '../incidents/incidentText';
import { MemberCount } from '../members/MemberCount';
import { useSyncSummary } from '../sync/useSyncSummary';
import { useMapContent } from './useMapContent';

export function IncidentHeader(): ReactNode {
  const { incident, incidentId } = useMapContent();
  const { label, icon, tone } = useSyncSummary(incidentId);
  return (
    <Card variant="floating" style={styles.card}>
      <Touchable
        accessibilityHint="Opens the sync details"
        onPress={() => router.push('/sync')}
        style={styles.title}
      >
        <Text role="heading" variant="sheetTitle" numberOfLines={1}>
          {getMapName(incident)}
        </Text>
        <Row gap="xs">
          <Icon icon={icon} color={TONES[tone].foreground} size={16} />
          <Text
            variant="secondary"
            color={tone === 'warning' ? 'warning' : 'textMuted'}
            numberOfLines={2}
          >
            {label}
          </Text>
        </Row>
      </Touchable>
      {incident && <MemberCount incidentId={incident.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  title: {
    flex: 1,
    minHeight: TARGET_SIZE.primary,
    justifyContent: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
});
