import type { Geometry } from '../model/geometry';
import { splitSearchWords } from '../text/searchWords';
import { LINE_DEFINITIONS, type LineSymbolCode } from './definitions/lineDefinitions';
import { POINT_DEFINITIONS, type PointSymbolCode } from './definitions/pointDefinitions';
import { POLYGON_DEFINITIONS, type PolygonSymbolCode } from './definitions/polygonDefinitions';
import type { SymbolDefinition } from './definitions/symbolDefinition';

interface CatalogEntry<Kind, Code> extends SymbolDefinition {
  kind: Kind;
  /** The value of a feature's `symbolCode`. */
  code: Code;
  shortName: string;
  namePrefix: string;
}

export type IncidentSymbol =
  | CatalogEntry<'point', PointSymbolCode>
  | CatalogEntry<'line', LineSymbolCode>
  | CatalogEntry<'polygon', PolygonSymbolCode>;

export type SymbolKind = IncidentSymbol['kind'];

function buildEntries<Kind extends SymbolKind, Code extends string>(
  kind: Kind,
  definitions: Record<Code, SymbolDefinition>,
): CatalogEntry<Kind, Code>[] {
  return (Object.keys(definitions) as Code[]).map((code) => {
    const definition: SymbolDefinition = definitions[code];
    const { name, shortName = name, namePrefix = `${shortName} ` } = definition;
    return { ...definition, kind, code, shortName, namePrefix };
  });
}

export const SYMBOLS: readonly IncidentSymbol[] = [
  ...buildEntries('point', POINT_DEFINITIONS),
  ...buildEntries('line', LINE_DEFINITIONS),
  ...buildEntries('polygon', POLYGON_DEFINITIONS),
];

function buildNameKey(name: string, kind: SymbolKind): string {
  return `${kind}:${splitSearchWords(name).join('')}`;
}

const SYMBOLS_BY_CODE = new Map<string, IncidentSymbol>(
  SYMBOLS.map((symbol) => [symbol.code, symbol]),
);

const SYMBOLS_BY_NAME_KEY = new Map(
  SYMBOLS.flatMap((symbol) =>
    [symbol.name, ...(symbol.alternateNames ?? [])].map(
      (name) => [buildNameKey(name, symbol.kind), symbol] as const,
    ),
  ),
);

const SYMBOL_KINDS: Record<Geometry['type'], SymbolKind> = {
  Point: 'point',
  MultiPoint: 'point',
  LineString: 'line',
  MultiLineString: 'line',
  Polygon: 'polygon',
  MultiPolygon: 'polygon',
};

/** The kind of symbol that can style `geometry`. */
export function getSymbolKind(geometry: Pick<Geometry, 'type'>): SymbolKind {
  return SYMBOL_KINDS[geometry.type];
}

/** Undefined for a code that is not in the catalog, such as one from a newer app version. */
export function findSymbol(code: string | null | undefined): IncidentSymbol | undefined {
  return code ? SYMBOLS_BY_CODE.get(code) : undefined;
}

/**
 * The symbol that styles `feature`. A per-field merge can pair a `symbolCode` with a geometry of
 * another kind, and such a feature has no symbol.
 */
export function findFeatureSymbol(feature: {
  geometry: Pick<Geometry, 'type'>;
  symbolCode?: string | null;
}): IncidentSymbol | undefined {
  const symbol = findSymbol(feature.symbolCode);
  return symbol?.kind === getSymbolKind(feature.geometry) ? symbol : undefined;
}

/**
 * Looks up a FeatureCategory value, ignoring case, spacing and punctuation. `kind` is required
 * because points and lines share some names.
 */
export function findSymbolByName(name: string, kind: SymbolKind): IncidentSymbol | undefined {
  return SYMBOLS_BY_NAME_KEY.get(buildNameKey(name, kind));
}

/** The planned counterpart of a completed line. The reverse is the symbol's `completedCode`. */
export function findPlannedSymbol(completedCode: string): IncidentSymbol | undefined {
  return SYMBOLS.find((symbol) => symbol.completedCode === completedCode);
}
