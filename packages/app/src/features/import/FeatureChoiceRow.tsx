import { FlashList } from '@shopify/flash-list';
import type { FeatureFields } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { hasWordPrefixes, splitSearchWords } from '@wildland/core/text/searchWords';
import { formatNumber } from '@wildland/core/units/quantities';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';
import { SearchField } from '../../ui/SearchField';
import { FeatureIcon } from '../symbols/FeatureIcon';

interface FeatureChoiceProps<Item> {
  features: Item[];
  selectedFeatures: Item[];
  /** Why a feature starts deselected. */
  getSkipText?: (feature: Item) => string | undefined;
  onChange: (features: Item[], isSelected: boolean) => void;
}

function FeatureChecklistSheet<Item extends FeatureFields>({
  features,
  selectedFeatures,
  getSkipText,
  onChange,
  summary,
  onClose,
}: FeatureChoiceProps<Item> & { summary: string; onClose: () => void }): ReactNode {
  const [query, setQuery] = useState('');
  const selection = useMemo(() => new Set(selectedFeatures), [selectedFeatures]);
  const matches = useMemo(() => {
    const queryWords = splitSearchWords(query);
    if (queryWords.length === 0) return features;
    return features.filter((feature) =>
      hasWordPrefixes(
        splitSearchWords(`${getFeatureTitle(feature)} ${getFeatureCategory(feature).name}`),
        queryWords,
      ),
    );
  }, [features, query]);
  const areAllSelected = matches.every((feature) => selection.has(feature));

  return (
    <ModalSheet
      title="Features"
      subtitle={`${summary} selected`}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            label={`${areAllSelected ? 'Clear' : 'Select'} ${query ? 'these' : 'all'}`}
            variant="secondary"
            grow
            disabled={matches.length === 0}
            onPress={() => onChange(matches, !areAllSelected)}
          />
          <Button label="Done" grow onPress={onClose} />
        </Row>
      }
    >
      <SearchField placeholder="Name or type" value={query} onChangeText={setQuery} />
      <FlashList
        data={matches}
        extraData={selection}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            title="No features match"
            message="Try fewer letters."
          />
        }
        renderItem={({ item }) => (
          <ChoiceRow
            role="checkbox"
            title={getFeatureTitle(item)}
            subtitle={
              getSkipText?.(item) ?? (item.name ? getFeatureCategory(item).shortName : undefined)
            }
            leading={<FeatureIcon feature={item} />}
            isChecked={selection.has(item)}
            onPress={() => onChange([item], !selection.has(item))}
          />
        )}
      />
    </ModalSheet>
  );
}

/** Shows how many of `features` are selected, and opens a checklist of them. */
export function FeatureChoiceRow<Item extends FeatureFields>(
  props: FeatureChoiceProps<Item>,
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const summary = `${formatNumber(props.selectedFeatures.length)} of ${formatNumber(props.features.length)}`;
  return (
    <>
      <ListRow title="Features" icon={ListChecks} value={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FeatureChecklistSheet {...props} summary={summary} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
