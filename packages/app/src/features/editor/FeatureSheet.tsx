import { formatCoordinates } from '@wildland/core/coordinates/formatCoordinates';
import { getAreaM2, getLengthM } from '@wildland/core/geo/measurements';
import { getFeatureKind, type Feature } from '@wildland/core/model/feature';
import { getMemberName } from '@wildland/core/model/member';
import {
  getAreaQuantity,
  getDistanceQuantity,
  type UnitSystem,
} from '@wildland/core/units/quantities';
import { format } from 'date-fns/format';
import { useEffect, type ReactNode } from 'react';
import { useSetting } from '../../runtime/useSetting';
import { joinDetails } from '../../ui/joinDetails';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { StatRow, type Stat } from '../../ui/StatRow';
import { Text } from '../../ui/Text';
import { useMembers } from '../incidents/useIncidents';
import { useFeatures } from '../map/useFeatures';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { coordinateFormatSetting, unitSystemSetting } from '../settings/displaySettings';
import { FeatureSyncBadge } from '../sync/FeatureSyncBadge';

function buildStats(feature: Feature, unitSystem: UnitSystem): Stat[] {
  const length = getDistanceQuantity(getLengthM(feature.geometry), unitSystem);
  if (getFeatureKind(feature) !== 'polygon') return [{ label: 'Length', ...length }];
  return [
    { label: 'Area', ...getAreaQuantity(getAreaM2(feature.geometry), unitSystem) },
    { label: 'Perimeter', ...length },
  ];
}

export function FeatureSheet({ featureId }: { featureId: string }): ReactNode {
  const map = useMap();
  const { incidentId } = useMapContent();
  const features = useFeatures(incidentId);
  const feature = features?.find(({ id }) => id === featureId);
  const author = useMembers(incidentId).find(({ userId }) => userId === feature?.authorId);
  const [unitSystem] = useSetting(unitSystemSetting);
  const [coordinateFormat] = useSetting(coordinateFormatSetting);

  const isMissing = features !== undefined && !feature;
  useEffect(() => {
    if (isMissing) map.closePanel();
  }, [map, isMissing]);

  if (!feature) return null;
  return (
    <Sheet
      title={feature.name}
      subtitle={joinDetails(
        author && getMemberName(author),
        format(feature.updatedAt, 'MMM d, HH:mm'),
      )}
      onClose={map.closePanel}
    >
      {feature.geometry.type === 'Point' ? (
        <Text variant="statValue">
          {formatCoordinates(feature.geometry.coordinates, coordinateFormat)}
        </Text>
      ) : (
        <StatRow stats={buildStats(feature, unitSystem)} />
      )}
      <Row gap="sm" wrap>
        <FeatureSyncBadge feature={feature} />
      </Row>
    </Sheet>
  );
}
