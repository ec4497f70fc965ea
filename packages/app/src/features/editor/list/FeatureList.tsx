import { FlashList } from '@shopify/flash-list';
import {
  filterFeatures,
  NO_FILTER,
  sortFeatures,
  type FeatureFilter,
} from '@wildland/core/editing/featureQuery';
import type { Feature } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { formatCount } from '@wildland/core/units/quantities';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSettingValue } from '../../../runtime/useSetting';
import { Chip } from '../../../ui/Chip';
import { EmptyState } from '../../../ui/EmptyState';
import { FontScaleLimit } from '../../../ui/FontScaleLimit';
import { joinDetails } from '../../../ui/joinDetails';
import { Column, Row } from '../../../ui/layout';
import { ListCell } from '../../../ui/ListCell';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useIsShortLayout } from '../../../ui/useWindowClass';
import { useDistanceOrigin, type DistanceOrigin } from '../../coordinates/useDistanceOrigin';
import { featureOrderSetting } from '../editorSettings';
import { FeatureRow } from '../FeatureRow';
import { useFormatTime } from '../useFormatTime';
import { useHiddenCategories } from '../useHiddenCategories';
import { useShowFeature } from '../useShowFeature';
import { FeatureTotals } from './FeatureTotals';
import { FilterBar } from './FilterBar';
import { OrderChip } from './OrderChip';
import { useDelayedValue } from './useDelayedValue';

export const EMPTY_MAP_STATE = {
  icon: MapPinned,
  title: 'Nothing on this map yet',
  message: 'Mark a waypoint, place a symbol or draw a line, and it shows up here.',
};

interface FeatureListProps {
  features: Feature[];
  /** By default it is fixed when the list opens, so that rows do not swap under a finger. */
  origin?: DistanceOrigin;
  /** Present only in selection mode. */
  selectedIds?: Set<string>;
  onSelectionChange?: (selectedIds: Set<string>) => void;
}

export function FeatureList({
  features,
  selectedIds,
  onSelectionChange,
  ...props
}: FeatureListProps): ReactNode {
  const showFeature = useShowFeature();
  const formatTime = useFormatTime();
  const [hiddenCodes] = useHiddenCategories();
  const order = useSettingValue(featureOrderSetting);
  const isShort = useIsShortLayout();
  const [filter, setFilter] = useState<FeatureFilter>(NO_FILTER);
  const [initialOrigin] = useState(useDistanceOrigin());
  const origin = props.origin ?? initialOrigin;

  const delayedFilter = useDelayedValue(filter);
  const sortedFeatures = useMemo(
    () => sortFeatures(features, order, origin.position),
    [features, order, origin.position],
  );
  const matches = useMemo(
    () => filterFeatures(sortedFeatures, delayedFilter),
    [sortedFeatures, delayedFilter],
  );

  function toggleFeature({ id }: Feature): void {
    const newIds = new Set(selectedIds);
    if (!newIds.delete(id)) newIds.add(id);
    onSelectionChange?.(newIds);
  }

  function renderRow({ item: feature, index }: { item: Feature; index: number }): ReactElement {
    return (
      <ListCell isFirst={index === 0} isLast={index === matches.length - 1}>
        <FeatureRow
          feature={feature}
          value={
            order === 'nearest'
              ? origin.formatGeometryOffset(feature.geometry)
              : formatTime(feature.updatedAt, { isShort: true })
          }
          isHidden={hiddenCodes.includes(getFeatureCategory(feature).code)}
          isChecked={selectedIds?.has(feature.id)}
          onPress={() => (selectedIds ? toggleFeature(feature) : showFeature(feature))}
        />
      </ListCell>
    );
  }

  const areAllSelected = matches.every(({ id }) => selectedIds?.has(id));
  const filterBar = (
    <FontScaleLimit>
      <FilterBar features={features} filter={filter} onChange={setFilter} />
    </FontScaleLimit>
  );
  const summary = (
    <>
      {!selectedIds && (
        <FontScaleLimit maxScale={1.5}>
          <FeatureTotals features={matches} />
        </FontScaleLimit>
      )}
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="sectionLabel" color="textMuted">
          {joinDetails(
            formatCount(matches.length, 'feature'),
            order === 'nearest' && `from ${origin.name}`,
          )}
        </Text>
        {selectedIds ? (
          <Chip
            label={areAllSelected ? 'Select none' : 'Select all'}
            onPress={() =>
              onSelectionChange?.(new Set(areAllSelected ? [] : matches.map(({ id }) => id)))
            }
          />
        ) : (
          <OrderChip />
        )}
      </Row>
    </>
  );

  return (
    <>
      {!isShort && filterBar}
      <FlashList
        data={matches}
        renderItem={renderRow}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {/* In a short window the filters scroll away, to leave room for rows. */}
            {isShort && filterBar}
            {matches.length > 0 && summary}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            title="No features match"
            action={{ label: 'Show all features', onPress: () => setFilter(NO_FILTER) }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  header: { paddingBottom: SPACING.sm },
});
