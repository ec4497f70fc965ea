import type { TextRun } from '@wildland/core/guide/model';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A node of the tag tree. The typings of pdfjs-dist omit `alt` and `bbox`. */
export interface TagNode {
  role?: string;
  children?: TagNode[];
  /** In a leaf, the marked content that the leaf refers to. */
  id?: string;
  alt?: string;
  bbox?: [left: number, bottom: number, right: number, top: number];
}

export interface TaggedPage {
  page: string;
  tagTree: TagNode;
  /** In drawing order. A line ends with "\n". */
  runsByContentId: Map<string, TextRun[]>;
}

/** Replaces two letters that the book uses as degree signs, and a Wingdings arrow. */
function normalizeCharacters(text: string): string {
  return text.replace(/[ºᴼ]/g, '°').replaceAll('\uf0e8', '→');
}

function getItemText({ str, hasEOL }: { str: string; hasEOL: boolean }): string {
  return normalizeCharacters(hasEOL ? `${str}\n` : str);
}

function getFontStyle(pdfPage: PDFPageProxy, fontId: string): Omit<TextRun, 'text'> {
  const { name } = pdfPage.commonObjs.get(fontId) as { name: string };
  return {
    ...(name.includes('Bold') && { isBold: true }),
    ...(name.includes('Italic') && { isItalic: true }),
  };
}

export async function readTaggedPage(pdfPage: PDFPageProxy, page: string): Promise<TaggedPage> {
  // Font names, the only record of bold and italic, are loaded with the operator list.
  await pdfPage.getOperatorList();
  const { items } = await pdfPage.getTextContent({ includeMarkedContent: true });

  const runsByContentId = new Map<string, TextRun[]>();
  const openContentIds: (string | undefined)[] = [];
  for (const item of items) {
    if ('str' in item) {
      const contentId = openContentIds.findLast(Boolean);
      if (!contentId) continue;
      const run = { text: getItemText(item), ...getFontStyle(pdfPage, item.fontName) };
      runsByContentId.set(contentId, [...(runsByContentId.get(contentId) ?? []), run]);
    } else if (item.type === 'endMarkedContent') {
      openContentIds.pop();
    } else {
      openContentIds.push(item.id);
    }
  }
  return { page, tagTree: { ...(await pdfPage.getStructTree()) }, runsByContentId };
}

/** All text of the page, read without the tags. */
export async function readPlainText(pdfPage: PDFPageProxy): Promise<string> {
  const { items } = await pdfPage.getTextContent();
  return items.map((item) => ('str' in item ? getItemText(item) : '')).join('');
}
