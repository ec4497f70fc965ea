import type { IncidentSymbol, SymbolKind } from '@wildland/core/symbols/symbolCatalog';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { ModalSheet } from '../../ui/ModalSheet';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/tokens';
import { SymbolGrid } from './SymbolGrid';
import {
  buildGroupSections,
  buildSearchSections,
  buildShortcutSections,
  type SymbolSection,
} from './symbolSections';

const recentCodesSetting = defineSetting('recentSymbolCodes', v.array(v.string()), []);

const SEARCH_EXAMPLES = {
  any: '“DP” or “dozer”',
  point: '“DP” or “snag”',
  line: '“dozer” or “hose”',
  polygon: '“perimeter”',
};

interface SymbolPickerProps {
  /** Offers only the symbols that can style this kind of geometry. */
  kind?: SymbolKind;
  selectedCode?: string | null;
  onSelect: (symbol: IncidentSymbol) => void;
  /** Adds a "No symbol" choice. */
  onClear?: () => void;
  onClose: () => void;
}

/** Open while rendered. The caller closes it after `onSelect` or `onClear`. */
export function SymbolPicker({
  kind,
  selectedCode,
  onSelect,
  onClear,
  onClose,
}: SymbolPickerProps): ReactNode {
  const [recentCodes, setRecentCodes] = useSetting(recentCodesSetting);
  const [filter, setFilter] = useState<{ query?: string; group?: string }>({});
  const groupSections = buildGroupSections(kind);

  function listVisibleSections(): SymbolSection[] {
    if (filter.query?.trim()) return buildSearchSections(filter.query, kind);
    if (filter.group) return groupSections.filter(({ title }) => title === filter.group);
    return [...buildShortcutSections(recentCodes, kind), ...groupSections];
  }

  function selectSymbol(symbol: IncidentSymbol): void {
    setRecentCodes([...new Set([symbol.code, ...recentCodes])]);
    onSelect(symbol);
  }

  return (
    <ModalSheet
      title="Symbols"
      isScrollable={false}
      onClose={onClose}
      footer={onClear && <Button label="No symbol" variant="secondary" onPress={onClear} />}
    >
      <SearchField
        aria-label="Search symbols"
        placeholder={`Search, such as ${SEARCH_EXAMPLES[kind ?? 'any']}`}
        value={filter.query ?? ''}
        onChangeText={(query) => setFilter({ query })}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        <Chip label="All" isSelected={!filter.group} onPress={() => setFilter({})} />
        {groupSections.map(({ title }) => (
          <Chip
            key={title}
            label={title}
            isSelected={title === filter.group}
            onPress={() => setFilter({ group: title })}
          />
        ))}
      </ScrollView>
      <FlatList
        // A new filter starts at the top of its list.
        key={filter.group ?? filter.query}
        data={listVisibleSections()}
        keyExtractor={({ title }) => title}
        initialNumToRender={6}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={onClear && styles.listAboveFooter}
        contentContainerStyle={styles.sections}
        renderItem={({ item: { title, symbols } }) => (
          <Section title={title}>
            <SymbolGrid symbols={symbols} selectedCode={selectedCode} onSelect={selectSymbol} />
          </Section>
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            icon={SearchX}
            title="No symbol matches"
            message="Try another word, or pick a group above."
          />
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  chipBar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  listAboveFooter: { marginBottom: SPACING.sm },
  sections: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
