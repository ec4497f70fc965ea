import { ParseSpeeds, PDFDocument, type PDFDict, type PDFPage } from '@cantoo/pdf-lib';
import { normalizeBearingDeg } from '../geo/sphere';
import { createFailure, createSuccess, type Result } from '../result';
import { systemClock } from '../time/clock';
import { runTask } from '../time/task';
import { countJpegPixels, type PageImage } from './imageMemory';
import { intersectBoxes } from './pageGeometry';
import { listPageImages } from './pageImages';
import type { PageBox, PageLayout } from './pdfMap';
import { removeStreams } from './removeStreams';

export interface LoadedPage {
  layout: PageLayout;
  dictionary: PDFDict;
  images: PageImage[];
}

// At this speed the parser yields to the event loop after every 100 objects.
const LOAD_OPTIONS = { parseSpeed: ParseSpeeds.Slow, updateMetadata: false };

export async function loadPdfPages(
  bytes: Uint8Array,
): Promise<Result<LoadedPage[], 'encrypted' | 'unreadable'>> {
  // pdf-lib yields through the global timer, so an injected clock would govern only this part.
  const structure = await runTask(removeStreams(bytes), { clock: systemClock });
  if (!structure) return createFailure('unreadable');
  try {
    const rawPdf = await PDFDocument.load(structure, { ...LOAD_OPTIONS, ignoreEncryption: true });
    const pdf = rawPdf.isEncrypted ? await decryptWithoutPassword(structure) : rawPdf;
    return pdf ? createSuccess(pdf.getPages().map(describePage)) : createFailure('encrypted');
  } catch {
    return createFailure('unreadable');
  }
}

/** A PDF that only restricts editing is encrypted with the empty password. */
function decryptWithoutPassword(bytes: Uint8Array): Promise<PDFDocument | null> {
  return PDFDocument.load(bytes, { ...LOAD_OPTIONS, password: '' }).catch(() => null);
}

function describePage(page: PDFPage, pageIndex: number): LoadedPage {
  const mediaBox = convertRectangle(page.getMediaBox());
  // A page can inherit its resources.
  const images = listPageImages(
    page.doc.context.obj({ Resources: page.node.Resources(), Annots: page.node.Annots() }),
  );
  const layout = {
    pageIndex,
    mediaBox,
    cropBox: intersectBoxes(convertRectangle(page.getCropBox()), mediaBox),
    rotationDeg: normalizeBearingDeg(page.getRotation().angle),
    jpegPixelCount: countJpegPixels(images),
  };
  return { layout, dictionary: page.node, images };
}

function convertRectangle({ x, y, width, height }: ReturnType<PDFPage['getMediaBox']>): PageBox {
  return [x, y, x + width, y + height];
}
