import { getBounds } from '../../geo/bounds';
import { buildFeatureFields, type FeatureFields } from '../../model/feature';
import type { Geometry } from '../../model/geometry';
import type { Task } from '../../time/task';
import { NAME_KEYS } from './attributeKeys';
import { AttributeReader } from './AttributeReader';
import { buildGeometries } from './buildGeometries';
import { buildImportedFeature } from './buildImportedFeature';
import { createFieldParsers } from './fieldParsers';
import type { ImportWarnings, WarningKind } from './ImportWarnings';
import { assertFeatureCount } from './limits';
import type { SourceRecord } from './sourceRecord';

// ArcGIS ends the current version of an archived row in the year 9999, or not at all.
const OPEN_END_DATE_PATTERN = /\b9999\b|^2534\d{11}$/;

/** Why a feature of the file probably does not belong on the map. */
export type ExclusionReason = 'flagged-deleted' | 'superseded' | 'zero-position';

export interface ImportCandidate {
  feature: FeatureFields;
  exclusionReason: ExclusionReason | null;
}

function getExclusionReason(
  geometry: Geometry,
  attributes: AttributeReader,
): ExclusionReason | null {
  if (/^(y|true)/i.test(attributes.getText(['deletethis']) ?? '')) return 'flagged-deleted';
  const endDate = attributes.getText(['gdbtodate', 'gdbtodat']) ?? '';
  if (/\d/.test(endDate) && !OPEN_END_DATE_PATTERN.test(endDate)) return 'superseded';
  // Survey apps and GPS units store a point that has no fix at 0°, 0°.
  return getBounds(geometry).every((valueDeg) => valueDeg === 0) ? 'zero-position' : null;
}

/** East of 90° W, a North American position with swapped axes is valid, and lies in Antarctica. */
function hasSwappedAxes(geometry: Geometry): boolean {
  const [west, , east, north] = getBounds(geometry);
  return north < -60 && west > 15 && east < 75;
}

/** Turns the records of any format into valid features. */
export function* buildCandidates(
  records: SourceRecord[],
  warnings: ImportWarnings,
  nowMs: number,
): Task<ImportCandidate[]> {
  const candidates: ImportCandidate[] = [];
  const parsers = createFieldParsers();
  for (const [index, record] of records.entries()) {
    const progress = index / records.length;
    yield progress;
    const { name = '', label } = record;
    const attributes = new AttributeReader(record.attributes, parsers.normalizeKey);
    const addWarning = (kind: WarningKind): void => {
      const recordName = name || attributes.getText(NAME_KEYS);
      warnings.add(kind, recordName ? `${label} (${recordName})` : label);
    };
    for (const geometry of buildGeometries(record.parts, addWarning)) {
      if (hasSwappedAxes(geometry)) addWarning('swapped-axes');
      const feature = buildImportedFeature(geometry, record, { attributes, parsers, addWarning });
      candidates.push({
        feature: buildFeatureFields(feature, nowMs),
        exclusionReason: getExclusionReason(geometry, attributes),
      });
      assertFeatureCount(candidates.length);
      yield progress;
    }
  }
  return candidates;
}
