import { buildFeatureFields, type FeatureFields } from '../../model/feature';
import type { Task } from '../../time/task';
import { NAME_KEYS } from './attributeKeys';
import { AttributeReader } from './AttributeReader';
import { buildGeometries } from './buildGeometries';
import { buildImportedFeature } from './buildImportedFeature';
import type { ImportWarnings, WarningKind } from './ImportWarnings';
import type { SourceRecord } from './sourceRecord';

// ArcGIS ends the current version of an archived row in the year 9999, or not at all.
const OPEN_END_DATE_PATTERN = /\b9999\b|^2534\d{11}$/;

/** Why the source marks a row as no longer on the map. */
export type ObsoleteReason = 'flagged-deleted' | 'superseded';

export interface ImportCandidate {
  feature: FeatureFields;
  obsoleteReason: ObsoleteReason | null;
}

function getObsoleteReason(attributes: AttributeReader): ObsoleteReason | null {
  if (/^(y|true)/i.test(attributes.getText(['deletethis']) ?? '')) return 'flagged-deleted';
  const endDate = attributes.getText(['gdbtodate', 'gdbtodat']);
  return endDate && !OPEN_END_DATE_PATTERN.test(endDate) ? 'superseded' : null;
}

/** Turns the records of any format into valid features. */
export function* buildCandidates(
  records: SourceRecord[],
  warnings: ImportWarnings,
  nowMs: number,
): Task<ImportCandidate[]> {
  const candidates: ImportCandidate[] = [];
  const normalizedKeyCache = new Map<string, string>();
  for (const [index, record] of records.entries()) {
    const { name = '', label } = record;
    const attributes = new AttributeReader(record.attributes, normalizedKeyCache);
    const addWarning = (kind: WarningKind): void => {
      const recordName = name || attributes.getText(NAME_KEYS);
      warnings.add(kind, recordName ? `${label} (${recordName})` : label);
    };
    const obsoleteReason = getObsoleteReason(attributes);
    for (const geometry of buildGeometries(record.parts, addWarning)) {
      const feature = buildImportedFeature(geometry, record, attributes, addWarning);
      candidates.push({ feature: buildFeatureFields(feature, nowMs), obsoleteReason });
      yield index / records.length;
    }
  }
  return candidates;
}
