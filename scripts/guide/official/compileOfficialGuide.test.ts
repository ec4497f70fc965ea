import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { compileOfficialGuide } from './compileOfficialGuide';

async function buildPdf(coverText: string, pageCount: number): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(coverText, { x: 20, y: 20 });
  while (pdf.getPageCount() < pageCount) pdf.addPage();
  return pdf.save();
}

test.each([
  ['another edition', 'PMS 461 JANUARY 2022', 140],
  ['an incomplete copy', 'PMS 461 JANUARY 2025', 139],
])('rejects %s', async (_name, coverText, pageCount) => {
  await expect(compileOfficialGuide(await buildPdf(coverText, pageCount))).rejects.toThrow(
    'Expected PMS 461, January 2025, with 140 pages.',
  );
});

test('rejects a copy without tagged text', async () => {
  await expect(compileOfficialGuide(await buildPdf('PMS 461 JANUARY 2025', 140))).rejects.toThrow(
    'No block on page',
  );
});
