import { FakeClock } from '../../testing/FakeClock';
import type { CsvMapping } from '../import/csv/csvLayout';
import { importFeatures } from '../import/importFeatures';

function runImport(content: string | Uint8Array, csvMapping?: CsvMapping) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return importFeatures(bytes, { clock: new FakeClock(), csvMapping });
}

/** Imports `content`, and throws if the importer refuses it. */
export async function importContent(content: string | Uint8Array, csvMapping?: CsvMapping) {
  const result = await runImport(content, csvMapping);
  if (!result.ok) throw result.error;
  const features = result.value.candidates.map(({ feature }) => feature);
  return {
    ...result.value,
    features,
    coordinates: features.map(({ geometry }) => geometry.coordinates),
  };
}

/** Imports `content`, and throws if the importer accepts it. */
export async function getImportError(content: string | Uint8Array) {
  const result = await runImport(content);
  if (result.ok) throw new Error('Expected the import to fail.');
  return result.error;
}
