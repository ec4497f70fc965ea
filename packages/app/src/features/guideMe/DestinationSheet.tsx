import { FlashList } from '@shopify/flash-list';
import { formatCoordinatesForDisplay } from '@wildland/core/coordinates/formatCoordinates';
import { parseCoordinates } from '@wildland/core/coordinates/parseCoordinates';
import { sortFeatures } from '@wildland/core/editing/featureQuery';
import { getNearestPoint } from '@wildland/core/geo/nearestPoint';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { getMemberName } from '@wildland/core/model/member';
import { formatAge } from '@wildland/core/time/formatDuration';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettingValue } from '../../runtime/useSetting';
import { EmptyState } from '../../ui/EmptyState';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { CoordinateReading } from '../coordinates/CoordinateReading';
import { useDistanceOrigin } from '../coordinates/useDistanceOrigin';
import { useFeatures } from '../map/useFeatures';
import { useMap } from '../map/useMap';
import { useMapContent } from '../map/useMapContent';
import { Avatar } from '../members/Avatar';
import { coordinateFormatSetting } from '../settings/displaySettings';
import { useMarkedMembers } from '../sharing/useReportedMembers';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { listDestinations, type DestinationItem } from './destinations';
import type { GuideTarget } from './guideTarget';
import { useGuideMe } from './useGuideMe';

export function DestinationSheet(): ReactNode {
  const map = useMap();
  const guideTo = useGuideMe();
  const { incidentId } = useMapContent();
  const members = useMarkedMembers(incidentId);
  const origin = useDistanceOrigin();
  const coordinateFormat = useSettingValue(coordinateFormatSetting);
  const [text, setText] = useState('');

  // The order is fixed when the sheet opens, so that rows do not move under a finger.
  const [sortOrigin] = useState(origin.position);
  const unsortedFeatures = useFeatures(incidentId);
  const features = useMemo(
    () => sortFeatures(unsortedFeatures ?? [], 'nearest', sortOrigin),
    [unsortedFeatures, sortOrigin],
  );
  const items = listDestinations({ text, origin: sortOrigin, features, members });
  const coordinates = parseCoordinates(text);

  function selectTarget(target: GuideTarget): void {
    map.closePanel();
    guideTo(target);
  }

  function renderItem({ item }: { item: DestinationItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Text role="heading" variant="sectionLabel" color="textMuted" style={styles.heading}>
          {item.key}
        </Text>
      );
    }
    if (item.type === 'member') {
      const { member, position, ageMs, freshness } = item.report;
      return (
        <ListRow
          leading={
            <Avatar
              name={getMemberName(member)}
              tone={freshness === 'live' ? 'primary' : 'warning'}
            />
          }
          title={getMemberName(member)}
          subtitle={joinDetails(origin.formatOffset(position), `Seen ${formatAge(ageMs)}`)}
          onPress={() =>
            selectTarget({ type: 'member', incidentId: member.incidentId, userId: member.userId })
          }
        />
      );
    }
    const { feature } = item;
    const nearestPoint = getNearestPoint(feature.geometry, origin.position);
    return (
      <ListRow
        leading={<FeatureIcon feature={feature} />}
        title={getFeatureTitle(feature)}
        subtitle={joinDetails(
          origin.formatOffset(nearestPoint),
          getFeatureCategory(feature).shortName,
        )}
        onPress={() => selectTarget({ type: 'feature', incidentId, featureId: feature.id })}
      />
    );
  }

  return (
    <Sheet
      title="Guide me to"
      subtitle={`Nearest to ${origin.name} first`}
      isScrollable={false}
      onClose={map.closePanel}
    >
      <SearchField placeholder="Name or coordinates" value={text} onChangeText={setText} />
      {coordinates.ok && (
        <CoordinateReading
          coordinates={coordinates.value}
          onChangeText={setText}
          onPress={() => {
            const { position } = coordinates.value;
            selectTarget({
              type: 'position',
              position,
              name: formatCoordinatesForDisplay(position, coordinateFormat),
            });
          }}
        />
      )}
      {items.length === 0 && !coordinates.ok ? (
        <EmptyState
          isCompact
          icon={Navigation}
          title={text ? 'Nothing matches' : 'Nothing on this map yet'}
          message="Type coordinates in any format, or press and hold a spot on the map."
        />
      ) : (
        <View style={styles.list}>
          <FlashList
            data={items}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={renderItem}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.lg },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
