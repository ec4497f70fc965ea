import type { SymbolKind } from '@wildland/core/symbols/symbolCatalog';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { SearchField } from '../../ui/SearchField';
import { SPACING } from '../../ui/tokens';
import { useIsLandscapePhone } from '../../ui/useIsLandscapePhone';
import { useIsShortLayout } from '../../ui/useWindowClass';
import { buildGroupSections, type SymbolFilter } from './symbolSections';

const SEARCH_EXAMPLES = {
  any: '“DP” or “dozer”',
  point: '“DP” or “snag”',
  line: '“dozer” or “hose”',
  polygon: '“perimeter”',
};

interface SymbolFilterBarProps {
  kind: SymbolKind | undefined;
  filter: SymbolFilter;
  onChange: (filter: SymbolFilter) => void;
}

/** The search field and the group chips. Using one clears the other. */
export function SymbolFilterBar({ kind, filter, onChange }: SymbolFilterBarProps): ReactNode {
  const isShort = useIsShortLayout();
  const isOneRow = useIsLandscapePhone();
  return (
    <View style={isOneRow ? styles.row : styles.column}>
      <View style={isOneRow && styles.half}>
        <SearchField
          aria-label="Search symbols"
          placeholder={isShort ? 'Search' : `Search, such as ${SEARCH_EXAMPLES[kind ?? 'any']}`}
          value={filter.query ?? ''}
          onChangeText={(query) => onChange({ query })}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={isOneRow ? styles.half : styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <Chip label="All" isSelected={!filter.group} onPress={() => onChange({})} />
        {buildGroupSections(kind).map(({ title }) => (
          <Chip
            key={title}
            label={title}
            isSelected={title === filter.group}
            onPress={() => onChange({ group: title })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.lg },
  half: { flex: 1 },
  column: { gap: SPACING.md },
  chipBar: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
