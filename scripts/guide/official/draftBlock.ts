import { getBlockText } from '@wildland/core/guide/blockText';
import type { GuideBlock } from '@wildland/core/guide/model';
import type { TagNode } from './readPage';

/** An illustration that is rendered only if it is still there after the corrections. */
export interface PdfFigure {
  type: 'pdfFigure';
  page: string;
  /** The page that prints it, which differs from `page` once a correction has moved it. */
  sourcePage: string;
  bbox: NonNullable<TagNode['bbox']>;
  description: string;
  /** Clockwise. */
  rotationDeg: number;
}

/**
 * In a draft, a list item's `label` is its marker as printed, bullets included, and a table has its
 * header in `rows` until it is given `columns`.
 */
export type DraftBlock = GuideBlock | PdfFigure;

export function getDraftText(block: DraftBlock): string {
  return block.type === 'pdfFigure' ? block.description : getBlockText(block);
}
