import { colord, extend } from 'colord';
import namesPlugin from 'colord/plugins/names';
import {
  findSymbolByName,
  type IncidentSymbol,
  type SymbolKind,
} from '../../symbols/symbolCatalog';
import { memoizeByText } from './memoizeByText';
import { normalizeKey } from './sourceRecord';

extend([namesPlugin]);

export type SymbolCodeLookup = (name: string) => IncidentSymbol['code'] | undefined;

/** Memoized for the records of one file. */
export interface FieldParsers {
  normalizeKey: (key: string) => string;
  parseColor: (text: string) => string | undefined;
  symbolCodeLookups: Record<SymbolKind, SymbolCodeLookup>;
}

function parseColor(text: string): string | undefined {
  const color = colord(text.replace(/^(?=[\da-f]{6}$)/i, '#'));
  return color.isValid() && color.alpha() > 0 ? color.alpha(1).toHex().toUpperCase() : undefined;
}

function createSymbolCodeLookup(kind: SymbolKind): SymbolCodeLookup {
  return memoizeByText((name) => findSymbolByName(name, kind)?.code);
}

export function createFieldParsers(): FieldParsers {
  return {
    normalizeKey: memoizeByText(normalizeKey),
    parseColor: memoizeByText(parseColor),
    symbolCodeLookups: {
      point: createSymbolCodeLookup('point'),
      line: createSymbolCodeLookup('line'),
      polygon: createSymbolCodeLookup('polygon'),
    },
  };
}
