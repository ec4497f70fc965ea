import * as v from 'valibot';
import { normalizeBearingDeg } from '../../geo/sphere';
import {
  MAX_ATTRIBUTES_LENGTH,
  MAX_FEATURE_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  type NewFeature,
} from '../../model/feature';
import type { Geometry } from '../../model/geometry';
import { singleLineTextSchema } from '../../model/primitives';
import { getSymbolKind } from '../../symbols/symbolCatalog';
import * as keys from './attributeKeys';
import type { AttributeReader } from './AttributeReader';
import { convertHtml } from './convertHtml';
import type { FieldParsers } from './fieldParsers';
import type { WarningKind } from './ImportWarnings';
import { inferSymbolCode } from './inferSymbol';
import { parseTimeMs } from './parseTime';
import type { SourceRecord } from './sourceRecord';

interface RecordContext {
  attributes: AttributeReader;
  parsers: FieldParsers;
  addWarning: (kind: WarningKind) => void;
}

function parseRotationDeg(text: string): number | undefined {
  return Number.isFinite(Number(text)) ? normalizeBearingDeg(Number(text)) : undefined;
}

function readName(attributes: AttributeReader, fallbackName?: string): string | undefined {
  const name = attributes.consumeValue(keys.NAME_KEYS, String);
  if (name) return name;

  // Every row of the NWCG Event schema names its incident, which would label them all alike.
  if (attributes.getText(keys.CATEGORY_KEYS)) return attributes.getText(keys.PERIMETER_NAME_KEYS);
  const otherNameKeys = attributes.listKeys().filter((key) => key.endsWith('name'));
  const nameKeys = [...keys.FIRE_NAME_KEYS, ...otherNameKeys, ...keys.FALLBACK_NAME_KEYS];
  return attributes.getText(nameKeys) ?? fallbackName;
}

function readNotes(attributes: AttributeReader): string | undefined {
  return (
    attributes.consumeValue(keys.NOTES_KEYS, String) ??
    attributes.consumeValue(keys.HTML_NOTES_KEYS, (html) => convertHtml(html).text)
  );
}

/** Cuts `text` to `maxLength` code units without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '') : text;
}

export function buildImportedFeature(
  geometry: Geometry,
  record: SourceRecord,
  { attributes, parsers, addWarning }: RecordContext,
): NewFeature {
  const kind = getSymbolKind(geometry);
  const { name: recordName = '', notes: recordNotes = '', time = '' } = record;
  const name = v.parse(
    singleLineTextSchema,
    recordName || (readName(attributes, record.fallbackName) ?? ''),
  );
  const sourceNotes = recordNotes.trim() || (readNotes(attributes) ?? '');
  const notes = (name.length > MAX_FEATURE_NAME_LENGTH ? `${name}\n${sourceNotes}` : sourceNotes)
    .replace(/\r\n?/g, '\n')
    .trim();
  const color = record.color
    ? parsers.parseColor(record.color)
    : attributes.consumeValue(
        kind === 'point' ? keys.POINT_COLOR_KEYS : keys.SHAPE_COLOR_KEYS,
        parsers.parseColor,
      );
  const symbolCode = inferSymbolCode(record, attributes, kind, parsers.symbolCodeLookups[kind]);
  const rotationDeg = symbolCode && attributes.consumeValue(['angle'], parseRotationDeg);
  const createdAt =
    parseTimeMs(time.trim()) ?? attributes.consumeValue(keys.TIME_KEYS, parseTimeMs);

  const remainingAttributes = attributes.getRemaining();
  const hasLongAttributes = JSON.stringify(remainingAttributes).length > MAX_ATTRIBUTES_LENGTH;
  if (hasLongAttributes) addWarning('long-attributes');
  if (notes.length > MAX_NOTES_LENGTH) addWarning('long-notes');
  return {
    geometry,
    name: truncateText(name, MAX_FEATURE_NAME_LENGTH),
    notes: truncateText(notes, MAX_NOTES_LENGTH),
    color,
    symbolCode: symbolCode ?? null,
    rotationDeg,
    createdAt,
    captureMethod: 'imported',
    attributes: hasLongAttributes ? {} : remainingAttributes,
  };
}
