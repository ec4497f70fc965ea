import { findFeatureSymbol } from '@wildland/core/symbols/symbolCatalog';
import { formatCount } from '@wildland/core/units/quantities';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { SymbolPicker } from '../symbols/SymbolPicker';
import type { SymbolGroup } from './useImportSymbols';

interface SymbolGroupRowProps extends SymbolGroup {
  onChange: (symbolCode: string | null) => void;
}

/** Opens the symbol picker for the features of one kind that have no symbol in the file. */
export function SymbolGroupRow({
  kind,
  featureCount,
  sampleFeature,
  onChange,
}: SymbolGroupRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const symbol = findFeatureSymbol(sampleFeature);
  const countText = formatCount(featureCount, kind);

  function chooseSymbol(symbolCode: string | null): void {
    setIsOpen(false);
    onChange(symbolCode);
  }

  return (
    <>
      <ListRow
        title={symbol?.name ?? 'Choose a symbol'}
        subtitle={symbol ? `For ${countText}` : `For ${countText} without one`}
        leading={<FeatureIcon feature={sampleFeature} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SymbolPicker
          kind={kind}
          selectedCode={sampleFeature.symbolCode}
          onSelect={({ code }) => chooseSymbol(code)}
          onClear={() => chooseSymbol(null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
