import type { FeatureFilter } from '@wildland/core/editing/featureQuery';
import type { Feature, FeatureKind } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { SearchField } from '../../../ui/SearchField';
import { SPACING } from '../../../ui/tokens';
import { useIsDesktopLayout } from '../../../ui/useIsWideLayout';
import { CategorySheet } from './CategorySheet';

const KIND_OPTIONS: { kind: FeatureKind; label: string }[] = [
  { kind: 'symbol', label: 'Symbols' },
  { kind: 'line', label: 'Lines' },
  { kind: 'polygon', label: 'Polygons' },
  { kind: 'waypoint', label: 'Waypoints' },
];

interface FilterBarProps {
  features: Feature[];
  filter: FeatureFilter;
  onChange: (filter: FeatureFilter) => void;
}

/** A category has one kind, so choosing either of them clears the other. */
export function FilterBar({ features, filter, onChange }: FilterBarProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A mouse cannot scroll sideways.
  const isDesktop = useIsDesktopLayout();
  const category =
    filter.categoryCode &&
    features.map(getFeatureCategory).find(({ code }) => code === filter.categoryCode);

  function chooseCategory(categoryCode: string | null): void {
    setIsSheetOpen(false);
    onChange({ ...filter, kind: null, categoryCode });
  }

  return (
    <>
      <SearchField
        placeholder="Search names and notes"
        value={filter.text}
        onChangeText={(text) => onChange({ ...filter, text })}
      />
      <ScrollView
        horizontal={!isDesktop}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={[styles.chips, isDesktop && styles.wrappedChips]}
      >
        {category ? (
          <Chip
            label={category.shortName}
            icon={X}
            isSelected
            onPress={() => chooseCategory(null)}
          />
        ) : (
          <Chip label="Categories" icon={ListFilter} onPress={() => setIsSheetOpen(true)} />
        )}
        {KIND_OPTIONS.map(({ kind, label }) => (
          <Chip
            key={kind}
            label={label}
            isSelected={kind === filter.kind}
            onPress={() =>
              onChange({ ...filter, categoryCode: null, kind: kind === filter.kind ? null : kind })
            }
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <CategorySheet
          features={features}
          onSelect={chooseCategory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrappedChips: { flexDirection: 'row', flexWrap: 'wrap' },
});
