import * as v from 'valibot';
import { positionSchema, type Bounds } from '../model/geometry';
import { createFailure, createSuccess, type Result } from '../result';
import { invertMatrix } from './affine';
import { readIsoFrames } from './isoFrames';
import { loadPdfPages, type LoadedPage } from './loadPdfPages';
import { findMainFrame } from './mainFrame';
import { readOgcFrames } from './ogcFrames';
import { densifyOutline } from './pageGeometry';
import { createPageProjection } from './pageProjection';
import type { MapFrame, PageLayout, PdfMap, PdfMapPage } from './pdfMap';
import { createPdfMapError, type PdfMapError, type PdfMapErrorKind } from './pdfMapError';
import { getFrameBounds, getVisibleOutline } from './visibleFrame';

/** A straight edge on the page is a curve in longitude and latitude. */
const SEGMENTS_PER_EDGE = 16;

/** A page with no georeference is left out; a page with a faulty one fails the whole file. */
export async function readPdfMap(bytes: Uint8Array): Promise<Result<PdfMap, PdfMapError>> {
  const loadedPages = await loadPdfPages(bytes);
  if (!loadedPages.ok) return createFailure(createPdfMapError(loadedPages.error));

  const pages: PdfMapPage[] = [];
  for (const loadedPage of loadedPages.value) {
    const page = readPage(loadedPage);
    if (page.ok) pages.push(page.value);
    else if (page.error !== 'no-georeference') return createFailure(createPdfMapError(page.error));
  }
  if (pages.length === 0) return createFailure(createPdfMapError('no-georeference'));
  const pageLayouts = loadedPages.value.map(({ dictionary, ...layout }) => layout);
  return createSuccess({ pageLayouts, pages });
}

function readPage(page: LoadedPage): Result<PdfMapPage, PdfMapErrorKind> {
  const candidates = [...readIsoFrames(page), ...readOgcFrames(page)];
  if (candidates.length === 0) return createFailure('no-georeference');

  const mainFrame = findMainFrame(candidates, page.cropBox);
  if (!mainFrame) return createFailure('invalid-georeference');
  if (!mainFrame.georeference.ok) return mainFrame.georeference;

  const { dictionary, ...layout } = page;
  const placedPage = { ...layout, ...mainFrame.georeference.value, outline: mainFrame.outline };
  const bounds = findVisibleBounds(placedPage);
  return bounds ? createSuccess({ ...placedPage, bounds }) : createFailure('invalid-georeference');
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
