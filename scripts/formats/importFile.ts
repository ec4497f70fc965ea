import { readFile, stat } from 'node:fs/promises';
import { detectBinaryFormat } from '@wildland/core/formats/import/detectFormat';
import { ImportError } from '@wildland/core/formats/import/ImportError';
import {
  importFeatures,
  type ImportedFeatures,
} from '@wildland/core/formats/import/importFeatures';
import { assertFileSize } from '@wildland/core/formats/import/limits';
import type { PdfMap } from '@wildland/core/pdf/pdfMap';
import { systemClock } from '@wildland/core/time/clock';

export type ImportOutcome =
  | ({ type: 'features' } & ImportedFeatures)
  | { type: 'pdf'; pdfMap: PdfMap }
  | { type: 'error'; code: string; message: string };

async function importPdf(bytes: Uint8Array): Promise<ImportOutcome> {
  const { readPdfMap } = await import('@wildland/core/pdf/readPdfMap');
  const result = await readPdfMap(bytes);
  return result.ok
    ? { type: 'pdf', pdfMap: result.value }
    : { type: 'error', code: result.error.kind, message: result.error.message };
}

async function importBytes(bytes: Uint8Array): Promise<ImportOutcome> {
  if (detectBinaryFormat(bytes) === 'pdf') return importPdf(bytes);
  const result = await importFeatures(bytes, { clock: systemClock });
  if (!result.ok) throw result.error;
  return { type: 'features', ...result.value };
}

/** Runs the app's importer on the file at `path`. */
export async function importFile(path: string): Promise<ImportOutcome> {
  try {
    assertFileSize((await stat(path)).size);
    return await importBytes(new Uint8Array(await readFile(path)));
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    const code = error instanceof ImportError ? error.code : 'unexpected';
    return { type: 'error', code, message: error.message };
  }
}
