import type { FeatureFields } from '@wildland/core/model/feature';
import { getSymbolKind, type SymbolKind } from '@wildland/core/symbols/symbolCatalog';
import { useMemo, useState } from 'react';

const KINDS: SymbolKind[] = ['point', 'line', 'polygon'];

/** The features of one kind that have no symbol in the file. */
export interface SymbolGroup {
  kind: SymbolKind;
  featureCount: number;
  /** The first of them, with the chosen symbol. */
  sampleFeature: FeatureFields;
}

interface ImportSymbols {
  /** The given features, with the chosen symbols. */
  styledFeatures: FeatureFields[];
  symbolGroups: SymbolGroup[];
  setSymbolCode: (kind: SymbolKind, symbolCode: string | null) => void;
}

/** Holds the user's choice of a symbol for those of `features` that have none. */
export function useImportSymbols(features: FeatureFields[]): ImportSymbols {
  const [codesByKind, setCodesByKind] = useState<Partial<Record<SymbolKind, string | null>>>({});

  return useMemo(() => {
    function applySymbol(feature: FeatureFields): FeatureFields {
      const symbolCode = codesByKind[getSymbolKind(feature.geometry)];
      return symbolCode && feature.symbolCode === null ? { ...feature, symbolCode } : feature;
    }

    const plainFeatures = features.filter(({ symbolCode }) => symbolCode === null);
    return {
      styledFeatures: features.map(applySymbol),
      symbolGroups: KINDS.flatMap((kind) => {
        const members = plainFeatures.filter(({ geometry }) => getSymbolKind(geometry) === kind);
        if (!members[0]) return [];
        return { kind, featureCount: members.length, sampleFeature: applySymbol(members[0]) };
      }),
      setSymbolCode: (kind, symbolCode) => setCodesByKind({ ...codesByKind, [kind]: symbolCode }),
    };
  }, [features, codesByKind]);
}
