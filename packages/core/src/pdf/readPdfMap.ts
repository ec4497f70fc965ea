import * as v from 'valibot';
import { positionSchema, type Bounds } from '../model/geometry';
import { createSuccess, type Result } from '../result';
import { invertMatrix } from './affine';
import { fitsMemoryLimit } from './imageMemory';
import { readIsoFrames } from './isoFrames';
import { loadPdfPages, type LoadedPage } from './loadPdfPages';
import { findMainFrame } from './mainFrame';
import { readOgcFrames } from './ogcFrames';
import { densifyOutline } from './pageGeometry';
import { createPageProjection } from './pageProjection';
import type { MapFrame, PageLayout, PdfMap, PdfMapPage } from './pdfMap';
import { createPdfFailure, type PdfMapError } from './pdfMapError';
import { getFrameBounds, getVisibleOutline } from './visibleFrame';

/** A straight edge on the page is a curve in longitude and latitude. */
const SEGMENTS_PER_EDGE = 16;

/** A page with no georeference is left out; a page with a faulty one fails the whole file. */
export async function readPdfMap(bytes: Uint8Array): Promise<Result<PdfMap, PdfMapError>> {
  const loadedPages = await loadPdfPages(bytes);
  if (!loadedPages.ok) return createPdfFailure(loadedPages.error);

  const pages: PdfMapPage[] = [];
  for (const loadedPage of loadedPages.value) {
    const page = readPage(loadedPage);
    if (page.ok) pages.push(page.value);
    else if (page.error.kind !== 'no-georeference') return page;
  }
  if (pages.length === 0) return createPdfFailure('no-georeference');
  if (!loadedPages.value.every(({ images }) => fitsMemoryLimit(images))) {
    return createPdfFailure('imagery-too-large');
  }
  return createSuccess({ pageLayouts: loadedPages.value.map(({ layout }) => layout), pages });
}

function readPage(page: LoadedPage): Result<PdfMapPage, PdfMapError> {
  const candidates = [...readIsoFrames(page), ...readOgcFrames(page)];
  if (candidates.length === 0) return createPdfFailure('no-georeference');

  const mainFrame = findMainFrame(candidates, page.layout.cropBox);
  if (!mainFrame) return createPdfFailure('invalid-georeference');
  if (!mainFrame.georeference.ok) return mainFrame.georeference;

  const placedPage = {
    ...page.layout,
    ...mainFrame.georeference.value,
    outline: mainFrame.outline,
  };
  const bounds = findVisibleBounds(placedPage);
  return bounds
    ? createSuccess({ ...placedPage, bounds })
    : createPdfFailure('invalid-georeference');
}

/** Returns null when the frame's matrix is singular or its outline is not on the Earth. */
function findVisibleBounds(page: PageLayout & MapFrame): Bounds | null {
  if (!invertMatrix(page.pageToCrs).every(Number.isFinite)) return null;
  const { toPosition } = createPageProjection(page);
  const positions = densifyOutline(getVisibleOutline(page), SEGMENTS_PER_EDGE).map(toPosition);
  return v.is(v.pipe(v.array(positionSchema), v.nonEmpty()), positions)
    ? getFrameBounds(positions)
    : null;
}
