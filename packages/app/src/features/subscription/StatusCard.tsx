import { TRIAL_DAY_COUNT, type BillingStatus } from '@wildland/core/model/subscription';
import { MINUTE_MS } from '@wildland/core/time/durations';
import Flame from 'lucide-react-native/icons/flame';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNowMs } from '../../runtime/useNowMs';
import { ContourBackdrop } from '../../ui/ContourBackdrop';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TONES } from '../../ui/themes';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/useTheme';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { describeJoinRequirement, describeSubscription } from './subscriptionText';

interface StatusCardProps {
  status: BillingStatus;
  isJoining: boolean;
  canStartTrial: boolean;
}

export function StatusCard({ status, isJoining, canStartTrial }: StatusCardProps): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const describeStatus = isJoining ? describeJoinRequirement : describeSubscription;
  const { title, message, isProblem } = describeStatus(status, useNowMs(MINUTE_MS));
  const { background, foreground } = TONES[isProblem ? 'warning' : 'primary'];
  return (
    <Column gap="sm" style={[styles.card, { backgroundColor: colors[background] }]}>
      <ContourBackdrop color={foreground} />
      <Row gap="md">
        {!isNarrow && (
          <View style={[styles.emblem, { backgroundColor: colors.accent }]}>
            <Icon icon={isProblem ? TriangleAlert : Flame} color="onAccent" />
          </View>
        )}
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
      </Row>
      <Text>{message}</Text>
      {canStartTrial && (
        <Text variant="rowTitle" color={foreground}>
          Free for {TRIAL_DAY_COUNT} days. No card needed.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
  emblem: { padding: 10, borderRadius: RADIUS.tile },
});
