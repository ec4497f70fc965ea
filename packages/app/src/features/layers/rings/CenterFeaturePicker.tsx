import { FlashList } from '@shopify/flash-list';
import { filterFeatures, NO_FILTER } from '@wildland/core/editing/featureQuery';
import type { Feature } from '@wildland/core/model/feature';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { Divider } from '../../../ui/ListGroup';
import { ModalSheet } from '../../../ui/ModalSheet';
import { SearchField } from '../../../ui/SearchField';
import { FeatureRow } from '../../editor/FeatureRow';
import { useFeatures } from '../../map/useFeatures';
import { useMapContent } from '../../map/useMapContent';

interface CenterFeaturePickerProps {
  onPick: (feature: Feature) => void;
  onClose: () => void;
}

export function CenterFeaturePicker({ onPick, onClose }: CenterFeaturePickerProps): ReactNode {
  const features = useFeatures(useMapContent().incidentId);
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => filterFeatures(features ?? [], { ...NO_FILTER, text: query }),
    [features, query],
  );

  return (
    <ModalSheet title="Center rings on" isScrollable={false} onClose={onClose}>
      <SearchField placeholder="Search features" value={query} onChangeText={setQuery} />
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={Search}
            title="No features found"
            message="Center the rings on yourself or on a point instead."
          />
        }
        renderItem={({ item }) => <FeatureRow feature={item} onPress={() => onPick(item)} />}
      />
    </ModalSheet>
  );
}
