import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { GuideContent } from '@wildland/core/guide/model';
import { readSourceBytes } from '../readSourceBytes';
import { assembleGuide } from './assembleGuide';
import { compileFieldReference } from './fieldReference/compileFieldReference';
import { findUnsourcedNumbers } from './fieldReference/findUnsourcedNumbers';

const OUTPUT_DIRECTORY = new URL('../../packages/app/generated/', import.meta.url);

/** Also checks the field reference's numbers, since only this build has the book to compare with. */
async function compileFromPdf(source: string): Promise<GuideContent> {
  // Imported here, because loading pdfjs-dist and sharp takes longer than the whole other build.
  const { compileOfficialGuide } = await import('./official/compileOfficialGuide');
  const book = await compileOfficialGuide(await readSourceBytes(source));
  const numbers = findUnsourcedNumbers(compileFieldReference().sections, book.sections);
  if (numbers.length > 0) {
    throw new Error(`The field reference has numbers that the book lacks:\n${numbers.join('\n')}`);
  }
  return book;
}

const { values } = parseArgs({ options: { 'require-source': { type: 'boolean' } } });
const pdfSource = process.env.GUIDE_PDF_SOURCE;
if (values['require-source'] && !pdfSource) {
  throw new Error('GUIDE_PDF_SOURCE must be the path or URL of the PMS 461 PDF.');
}

const guide = assembleGuide(pdfSource ? await compileFromPdf(pdfSource) : compileFieldReference());
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('guide.json', OUTPUT_DIRECTORY), JSON.stringify(guide));
console.log(`Built guide ${guide.version} (${guide.source}): ${guide.sections.length} sections.`);
