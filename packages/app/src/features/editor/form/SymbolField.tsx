import type { Feature } from '@wildland/core/model/feature';
import { findFeatureSymbol, getSymbolKind } from '@wildland/core/symbols/symbolCatalog';
import { useState, type ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { FeatureIcon } from '../../symbols/FeatureIcon';
import { SymbolPicker } from '../../symbols/SymbolPicker';
import { LabeledControl } from '../LabeledControl';

interface SymbolFieldProps {
  feature: Feature;
  disabled: boolean;
  onChange: (symbolCode: string | null) => void;
}

export function SymbolField({ feature, disabled, onChange }: SymbolFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const symbol = findFeatureSymbol(feature);

  function chooseSymbol(symbolCode: string | null): void {
    setIsPickerOpen(false);
    onChange(symbolCode);
  }

  return (
    <LabeledControl label="Symbol">
      <ListGroup>
        <ListRow
          title={symbol?.shortName ?? 'No symbol'}
          subtitle={symbol ? 'Drawn in its standard color' : 'Drawn in the color below'}
          leading={<FeatureIcon feature={feature} />}
          onPress={disabled ? undefined : () => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <SymbolPicker
          kind={getSymbolKind(feature.geometry)}
          selectedCode={feature.symbolCode}
          onSelect={({ code }) => chooseSymbol(code)}
          onClear={() => chooseSymbol(null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LabeledControl>
  );
}
