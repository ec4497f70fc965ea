import { FlashList } from '@shopify/flash-list';
import type { Feature } from '@wildland/core/model/feature';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { hasWordPrefixes, splitSearchWords } from '@wildland/core/text/searchWords';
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
  const matches = useMemo(() => {
    const queryWords = splitSearchWords(query);
    if (queryWords.length === 0) return features;
    return features?.filter((feature) =>
      hasWordPrefixes(splitSearchWords(getFeatureTitle(feature)), queryWords),
    );
  }, [features, query]);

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
