import type { FeatureFields } from '@wildland/core/model/feature';
import { getFireAreaM2 } from '@wildland/core/model/fireArea';
import { getSymbolKind } from '@wildland/core/symbols/symbolCatalog';
import {
  formatCount,
  formatNumber,
  formatQuantity,
  getAreaQuantity,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import { dequal as isEqual } from 'dequal/lite';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { StatRow } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useIsShortLayout } from '../../ui/useWindowClass';
import { useIsLandscapePhone } from '../../ui/useIsLandscapePhone';
import { MapPreview } from '../map/MapPreview';
import { buildSceneFeature } from '../map/scene/featureScene';
import { unitSystemSetting } from '../settings/displaySettings';

const MAP_HEIGHT = 220;
const SHORT_MAP_HEIGHT = 150;
const KIND_LABELS = { point: 'Points', line: 'Lines', polygon: 'Polygons' };

/** Null when `features` include no fire perimeter. */
export function formatFireArea(features: FeatureFields[], unitSystem: UnitSystem): string | null {
  const areaM2 = getFireAreaM2(features);
  return areaM2 === null ? null : formatQuantity(getAreaQuantity(areaM2, unitSystem));
}

interface FeatureSummaryCardProps {
  /** Must be memoized. */
  features: FeatureFields[];
  /** The incident whose base map to show, which is the one most likely to be downloaded. */
  incidentId: string | null;
}

/** Each page of a sync replaces features with copies, for which the map must not load again. */
function arePropsEqual(previous: FeatureSummaryCardProps, next: FeatureSummaryCardProps): boolean {
  if (previous.incidentId !== next.incidentId) return false;
  return (
    previous.features === next.features ||
    isEqual(previous.features.map(buildSceneFeature), next.features.map(buildSceneFeature))
  );
}

/** A map of `features` with their counts by kind. Memoized, since progress renders its parent. */
export const FeatureSummaryCard = memo(function FeatureSummaryCard({
  features,
  incidentId,
}: FeatureSummaryCardProps): ReactNode {
  const unitSystem = useSettingValue(unitSystemSetting);
  const mapHeight = useIsShortLayout() ? SHORT_MAP_HEIGHT : MAP_HEIGHT;
  const isSideBySide = useIsLandscapePhone();
  const fireArea = formatFireArea(features, unitSystem);
  const stats = Object.entries(KIND_LABELS).map(([kind, label]) => ({
    label,
    value: formatNumber(features.filter(({ geometry }) => getSymbolKind(geometry) === kind).length),
    unit: '',
  }));
  return (
    <Card variant="flush" style={isSideBySide && { flexDirection: 'row' }}>
      <Column style={isSideBySide && { width: '45%' }}>
        <MapPreview features={features} height={mapHeight} incidentId={incidentId} />
      </Column>
      <Column gap="md" justify="center" grow={isSideBySide} style={{ padding: SPACING.lg }}>
        <Row justify="space-between" gap="sm" wrap>
          <Text variant="sheetTitle">{formatCount(features.length, 'feature')}</Text>
          {fireArea !== null && <Badge icon={Flame} label={fireArea} />}
        </Row>
        <StatRow stats={stats} />
      </Column>
    </Card>
  );
}, arePropsEqual);
