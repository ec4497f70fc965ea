import type { GuideBlock, GuideContent, GuideSection } from '@wildland/core/guide/model';
import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EDITION, SECTION_ENTRIES } from '../contents';
import { addLinks } from '../links';
import { applyCorrections } from './applyCorrections';
import { compareWords } from './compareWords';
import { convertPage } from './convertPage';
import { CORRECTIONS } from './corrections';
import type { DraftBlock } from './draftBlock';
import { nestListItems } from './nestListItems';
import { ABOUT_PAGES, OMITTED_PAGES, PAGE_LABELS } from './pageLabels';
import { readPlainText, readTaggedPage } from './readPage';
import { renderFigure } from './renderFigure';
import { splitSections } from './splitSections';
import { promoteHeaderRow } from './tableTransforms';

function getPdfPage(pdf: PDFDocumentProxy, page: string): Promise<PDFPageProxy> {
  return pdf.getPage(PAGE_LABELS.indexOf(page) + 1);
}

async function assertEdition(pdf: PDFDocumentProxy): Promise<void> {
  const coverText = (await readPlainText(await pdf.getPage(1))).replace(/\s+/g, ' ');
  const isExpectedCover = coverText.includes(`PMS 461 ${EDITION.toUpperCase()}`);
  if (isExpectedCover && pdf.numPages === PAGE_LABELS.length) return;
  throw new Error(
    `Expected PMS 461, ${EDITION}, with ${PAGE_LABELS.length} pages. ` +
      `The file has ${pdf.numPages}, and its cover reads "${coverText.slice(0, 160)}".`,
  );
}

async function finishBlock(pdf: PDFDocumentProxy, block: DraftBlock): Promise<GuideBlock> {
  if (block.type === 'pdfFigure')
    return renderFigure(await getPdfPage(pdf, block.sourcePage), block);
  return block.type === 'table' && block.columns.length === 0 ? promoteHeaderRow(block) : block;
}

async function readBlocks(pdf: PDFDocumentProxy): Promise<GuideBlock[]> {
  const drafts: DraftBlock[] = [];
  for (const page of PAGE_LABELS) {
    drafts.push(...convertPage(await readTaggedPage(await getPdfPage(pdf, page), page)));
  }
  const blocks = await Promise.all(
    applyCorrections(drafts, CORRECTIONS)
      .filter(({ page }) => !OMITTED_PAGES.has(page))
      .map((block) => finishBlock(pdf, block)),
  );
  return nestListItems(blocks).map(addLinks);
}

async function assertSameWords(pdf: PDFDocumentProxy, sections: GuideSection[]): Promise<void> {
  const problems: string[] = [];
  for (const page of PAGE_LABELS) {
    if (OMITTED_PAGES.has(page) || ABOUT_PAGES.has(page)) continue;
    const plainText = await readPlainText(await getPdfPage(pdf, page));
    const { missingWords, extraWords } = compareWords(sections, page, plainText);
    if (missingWords.length > 0) problems.push(`page ${page} lacks: ${missingWords.join(' ')}`);
    if (extraWords.length > 0) problems.push(`page ${page} adds: ${extraWords.join(' ')}`);
  }
  if (problems.length > 0) {
    throw new Error(`The compiled guide differs from the PDF:\n${problems.join('\n')}`);
  }
}

/** Throws unless `pdfBytes` is the expected edition and every word of its sections is compiled. */
export async function compileOfficialGuide(pdfBytes: Uint8Array): Promise<GuideContent> {
  const pdf = await getDocument({ data: pdfBytes, verbosity: VerbosityLevel.ERRORS }).promise;
  try {
    await assertEdition(pdf);
    const blocks = await readBlocks(pdf);
    const aboutBlocks = blocks.filter(({ page }) => ABOUT_PAGES.has(page));
    const sectionBlocks = blocks.filter(({ page }) => !ABOUT_PAGES.has(page));
    const sections = splitSections(sectionBlocks, SECTION_ENTRIES);
    await assertSameWords(pdf, sections);
    return { source: 'official', sections, aboutBlocks };
  } finally {
    await pdf.destroy();
  }
}
