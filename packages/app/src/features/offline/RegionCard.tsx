import type { OfflineRegion } from '@wildland/core/offline/offlineRegion';
import { formatQuantity } from '@wildland/core/units/quantities';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import type { IconComponent } from '../../ui/Icon';
import { joinDetails } from '../../ui/joinDetails';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/themes';
import { unitSystemSetting } from '../settings/displaySettings';
import { RegionActions } from './RegionActions';
import {
  DETAIL_NAMES,
  DOWNLOAD_ERROR_MESSAGES,
  formatFileSize,
  formatProgress,
  formatRegionLayers,
  getExtentQuantity,
  STATE_NAMES,
} from './regionText';

const BADGES_BY_STATE: Record<OfflineRegion['state'], { icon: IconComponent; tone: Tone }> = {
  queued: { icon: Clock, tone: 'neutral' },
  downloading: { icon: Download, tone: 'neutral' },
  paused: { icon: Pause, tone: 'warning' },
  ready: { icon: CircleCheck, tone: 'primary' },
  failed: { icon: CircleAlert, tone: 'warning' },
  deleting: { icon: Trash, tone: 'neutral' },
};

export function RegionCard({ region }: { region: OfflineRegion }): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const { name, state, error } = region;
  const isUnfinished = state !== 'ready' && state !== 'deleting';

  return (
    <Card>
      <Column>
        <Text variant="button" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatRegionLayers(region)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinDetails(
            formatQuantity(getExtentQuantity(region.bounds, unitSystem)),
            `${DETAIL_NAMES[region.maxZoom]} detail`,
          )}
        </Text>
      </Column>
      <Row gap="sm" justify="space-between" wrap>
        <Badge label={STATE_NAMES[state]} {...BADGES_BY_STATE[state]} />
        <Text variant="readout">
          {joinDetails(isUnfinished && formatProgress(region), formatFileSize(region.sizeBytes))}
        </Text>
      </Row>
      {isUnfinished && <ProgressBar label={`Download of ${name}`} fraction={region.progress} />}
      {error && (
        <Notice
          tone={state === 'failed' ? 'warning' : 'neutral'}
          message={DOWNLOAD_ERROR_MESSAGES[error]}
        />
      )}
      {state !== 'deleting' && <RegionActions region={region} />}
    </Card>
  );
}
