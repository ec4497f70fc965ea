import { getPositionFreshness } from '@wildland/core/location/livePosition';
import { SECOND_MS } from '@wildland/core/time/durations';
import { formatAge } from '@wildland/core/time/formatDuration';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useNowMs } from '../../runtime/useNowMs';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsWideLayout } from '../../ui/useIsWideLayout';
import { useIsNarrowLayout } from '../../ui/useWindowClass';
import { GpsBadge } from '../location/GpsBadge';
import { FeatureIcon } from '../symbols/FeatureIcon';
import type { GuidanceView } from './useGuidance';

function formatSubtitle({ resolvedTarget, guidance }: GuidanceView, nowMs: number): string {
  if (!resolvedTarget) return '';
  const { geometry, memberPosition } = resolvedTarget;
  if (memberPosition) return `Straight line · Seen ${formatAge(nowMs - memberPosition.timestamp)}`;
  if (guidance?.isInsideTarget) return 'You’re inside · To the nearest edge';
  return geometry.type === 'Point'
    ? 'Straight line, not a route'
    : 'Straight line to the nearest point';
}

export function GuideHeader({
  view,
  onClose,
}: {
  view: GuidanceView;
  onClose: () => void;
}): ReactNode {
  const nowMs = useNowMs(5 * SECOND_MS);
  const isWide = useIsWideLayout();
  const isNarrow = useIsNarrowLayout();
  const { feature, memberPosition } = view.resolvedTarget ?? {};
  const isStale =
    memberPosition && getPositionFreshness(memberPosition.timestamp, nowMs) !== 'live';
  const icon = feature ? (
    <FeatureIcon feature={feature} />
  ) : (
    <IconTile icon={memberPosition ? User : MapPin} />
  );
  return (
    <Row gap="md">
      {!isNarrow && icon}
      <Column grow>
        <Text role="heading" variant="sheetTitle" numberOfLines={2}>
          {view.name}
        </Text>
        <Text variant="secondary" color={isStale ? 'warning' : 'textMuted'}>
          {formatSubtitle(view, nowMs)}
        </Text>
      </Column>
      {isWide && view.guidance && <GpsBadge />}
      <IconButton label="Close" icon={X} onPress={onClose} />
    </Row>
  );
}
