import type { IncidentSymbol, SymbolKind } from '@wildland/core/symbols/symbolCatalog';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';
import { useSetting } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ModalSheet } from '../../ui/ModalSheet';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/tokens';
import { useIsShortLayout } from '../../ui/useWindowClass';
import { SymbolFilterBar } from './SymbolFilterBar';
import { SymbolGrid } from './SymbolGrid';
import { buildVisibleSections, type SymbolFilter } from './symbolSections';

const recentCodesSetting = defineSetting('recentSymbolCodes', v.array(v.string()), []);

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
  const [filter, setFilter] = useState<SymbolFilter>({});
  const clearButton = onClear && <Button label="No symbol" variant="secondary" onPress={onClear} />;
  // In a short window a footer would leave room for only one row of symbols.
  const hasFooter = !useIsShortLayout() && onClear !== undefined;

  function selectSymbol(symbol: IncidentSymbol): void {
    setRecentCodes([...new Set([symbol.code, ...recentCodes])]);
    onSelect(symbol);
  }

  return (
    <ModalSheet
      title="Symbols"
      isScrollable={false}
      onClose={onClose}
      footer={hasFooter && clearButton}
    >
      <SymbolFilterBar kind={kind} filter={filter} onChange={setFilter} />
      <FlatList
        // A new filter starts at the top of its list.
        key={filter.group ?? filter.query}
        data={buildVisibleSections(filter, recentCodes, kind)}
        keyExtractor={({ title }) => title}
        initialNumToRender={6}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={hasFooter && styles.listAboveFooter}
        contentContainerStyle={styles.sections}
        renderItem={({ item: { title, symbols } }) => (
          <Section title={title}>
            <SymbolGrid symbols={symbols} selectedCode={selectedCode} onSelect={selectSymbol} />
          </Section>
        )}
        ListHeaderComponent={hasFooter || filter.query || filter.group ? null : clearButton}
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
  listAboveFooter: { marginBottom: SPACING.sm },
  sections: { gap: SPACING.lg, paddingBottom: SPACING.lg },
});
