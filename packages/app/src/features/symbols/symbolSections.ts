import { searchSymbols } from '@wildland/core/symbols/searchSymbols';
import {
  findSymbol,
  SYMBOLS,
  type IncidentSymbol,
  type SymbolKind,
} from '@wildland/core/symbols/symbolCatalog';
import { SYMBOL_GROUPS } from '@wildland/core/symbols/symbolGroups';

const SHORTCUT_COUNT = 4;

// The most frequent categories in the national incident archive, and the safety symbols.
const COMMON_CODES = [
  'drop-point',
  'hot-spot-spot-fire',
  'helispot',
  'safety-zone',
  'completed-hand-line',
  'completed-dozer-line',
  'completed-road-as-line',
  'escape-route',
];

export interface SymbolFilter {
  query?: string;
  group?: string;
}

interface SymbolSection {
  title: string;
  symbols: IncidentSymbol[];
}

/** The section with the symbols of `kind`, or no section if there are none. */
function buildSections(
  title: string,
  symbols: IncidentSymbol[],
  kind: SymbolKind | undefined,
  maxCount = Infinity,
): SymbolSection[] {
  const matchingSymbols = symbols.filter((symbol) => !kind || symbol.kind === kind);
  return matchingSymbols.length > 0 ? [{ title, symbols: matchingSymbols.slice(0, maxCount) }] : [];
}

export function buildGroupSections(kind: SymbolKind | undefined): SymbolSection[] {
  return SYMBOL_GROUPS.flatMap((group) =>
    buildSections(
      group,
      SYMBOLS.filter((symbol) => symbol.group === group),
      kind,
    ),
  );
}

/** One row of the recently used symbols, filled up with the common ones. */
function buildShortcutSections(
  recentCodes: string[],
  kind: SymbolKind | undefined,
): SymbolSection[] {
  const codes = [...new Set([...recentCodes, ...COMMON_CODES])];
  const symbols = codes.flatMap((code) => findSymbol(code) ?? []);
  const title = recentCodes.length > 0 ? 'Recent and common' : 'Common';
  return buildSections(title, symbols, kind, SHORTCUT_COUNT);
}

export function buildVisibleSections(
  { query, group }: SymbolFilter,
  recentCodes: string[],
  kind: SymbolKind | undefined,
): SymbolSection[] {
  if (query?.trim()) return buildSections('Results', searchSymbols(query), kind);
  const groupSections = buildGroupSections(kind);
  if (group) return groupSections.filter(({ title }) => title === group);
  return [...buildShortcutSections(recentCodes, kind), ...groupSections];
}
