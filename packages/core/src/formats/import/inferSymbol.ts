import type { IncidentSymbol, SymbolKind } from '../../symbols/symbolCatalog';
import { CATEGORY_KEYS, FIRE_NAME_KEYS, SYMBOL_KEYS } from './attributeKeys';
import type { AttributeReader } from './AttributeReader';
import type { SymbolCodeLookup } from './fieldParsers';
import { normalizeKey, type SourceRecord } from './sourceRecord';

type SymbolCode = IncidentSymbol['code'];

/** Infrared flight products carry no category; their layer or placemark name gives it. */
const INFRARED_LAYERS: [kind: SymbolKind, namePattern: RegExp, code: SymbolCode][] = [
  ['point', /isolated(heat|fires?)?(sources?)?$/, 'ir-isolated-heat-source'],
  ['point', /possible(ir)?heat(sources?)?$/, 'possible-ir-heat-source'],
  ['polygon', /intense(heat)?$/, 'ir-intense-heat'],
  ['polygon', /scattered(heat)?$/, 'ir-scattered-heat'],
  ['polygon', /(heat|aircraft\d*)perimeter$/, 'ir-heat-perimeter'],
  ['polygon', /cloud(aoi|cover)$/, 'cloud-cover'],
];

function findInfraredSymbolCode(
  { name, layerName }: SourceRecord,
  kind: SymbolKind,
): SymbolCode | undefined {
  const names = [normalizeKey(name ?? ''), normalizeKey(layerName ?? '')];
  return INFRARED_LAYERS.find(
    ([layerKind, pattern]) => layerKind === kind && names.some((text) => pattern.test(text)),
  )?.[2];
}

export function inferSymbolCode(
  record: SourceRecord,
  attributes: AttributeReader,
  kind: SymbolKind,
  findCode: SymbolCodeLookup,
): SymbolCode | undefined {
  const category = attributes.getText(CATEGORY_KEYS);
  if (category) {
    const code = attributes.consumeValue(CATEGORY_KEYS, findCode);
    // The GeoJSON export gives a feature without a symbol this category and a color.
    return category === 'Other' && attributes.getText(['markercolor', 'stroke']) ? undefined : code;
  }

  const code =
    attributes.consumeValue(SYMBOL_KEYS, findCode) ?? findInfraredSymbolCode(record, kind);
  const isFirePerimeter = kind === 'polygon' && attributes.getText(FIRE_NAME_KEYS);
  return code ?? (isFirePerimeter ? 'wildfire-daily-fire-perimeter' : undefined);
}
