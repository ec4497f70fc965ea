import { MINUTE_MS } from '@wildland/core/time/durations';
import { formatDuration } from '@wildland/core/time/formatDuration';
import { formatCount, formatNumber } from '@wildland/core/units/quantities';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import type { IconComponent } from '../../../ui/Icon';
import { IconTile } from '../../../ui/IconTile';
import { Column, Row } from '../../../ui/layout';
import { StatRow, type Stat } from '../../../ui/StatRow';
import { Text } from '../../../ui/Text';
import type { Tone } from '../../../ui/themes';
import { useIsNarrowLayout } from '../../../ui/useWindowClass';
import { useSyncAgeMs, useSyncCondition, type SyncCondition } from '../useSyncCondition';

interface Status {
  icon: IconComponent;
  tone: Tone;
  title: string;
  message: string;
}

const STATUSES: Record<SyncCondition, Status> = {
  signed_out: {
    icon: Smartphone,
    tone: 'neutral',
    title: 'Saved on this device',
    message: 'Sign in to back up and share this map. You keep everything you’ve made.',
  },
  session_expired: {
    icon: CircleAlert,
    tone: 'warning',
    title: 'Signed out',
    message: 'Your work is safe on this device. Sign in again to send it.',
  },
  paused: {
    icon: CirclePause,
    tone: 'neutral',
    title: 'Sync paused',
    message: 'Sync needs a subscription. Until then, your work is safe on this device.',
  },
  offline: {
    icon: CloudOff,
    tone: 'warning',
    title: 'No connection',
    message: 'Your work is safe on this device, and goes out as soon as you have signal.',
  },
  storage_error: {
    icon: CircleAlert,
    tone: 'warning',
    title: 'Can’t save updates',
    message: 'Free some space on this device, then sync again.',
  },
  server_error: {
    icon: CircleAlert,
    tone: 'warning',
    title: 'The server had a problem',
    message: 'Your work is safe on this device. The app keeps trying.',
  },
  syncing: {
    icon: RefreshCw,
    tone: 'primary',
    title: 'Syncing',
    message: 'Sending your changes and getting the latest.',
  },
  idle: {
    icon: CircleCheck,
    tone: 'primary',
    title: 'Up to date',
    message: 'You have the latest changes.',
  },
};

function getStatus(condition: SyncCondition, reviewCount: number): Status {
  if (condition !== 'idle' || reviewCount === 0) return STATUSES[condition];
  return {
    icon: CircleAlert,
    tone: 'warning',
    title: formatCount(reviewCount, 'change needs review', 'changes need review'),
    message: 'Everything else is up to date.',
  };
}

function getLastSyncStat(ageMs: number | null): Stat {
  const label = 'Last sync';
  if (ageMs === null) return { label, value: 'Never', unit: '' };
  if (ageMs < MINUTE_MS) return { label, value: 'Just now', unit: '' };
  return { label, value: formatDuration(ageMs), unit: 'ago' };
}

interface SyncStatusCardProps {
  pendingCount: number;
  reviewCount: number;
}

export function SyncStatusCard({ pendingCount, reviewCount }: SyncStatusCardProps): ReactNode {
  const condition = useSyncCondition();
  const isNarrow = useIsNarrowLayout();
  const { icon, tone, title, message } = getStatus(condition, reviewCount);
  const lastSyncStat = getLastSyncStat(useSyncAgeMs());
  const countStats = [
    { label: 'To send', value: formatNumber(pendingCount), unit: '' },
    { label: 'To review', value: formatNumber(reviewCount), unit: '' },
  ];
  // Stacked, the counts would push the lists that they count off the screen.
  const stats = isNarrow ? [lastSyncStat] : [...countStats, lastSyncStat];
  return (
    <Card>
      <Row gap="md">
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <Column grow>
          <Text aria-live="polite" variant="sheetTitle">
            {title}
          </Text>
        </Column>
      </Row>
      <Text variant={isNarrow ? 'secondary' : 'body'} color="textMuted">
        {message}
      </Text>
      {condition !== 'signed_out' && <StatRow stats={stats} />}
    </Card>
  );
}
