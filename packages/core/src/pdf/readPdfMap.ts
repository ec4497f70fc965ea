import * as v from 'valibot';
import { getBounds } from '../geo/bounds';
import { positionSchema, type Bounds } from '../model/geometry';
import { createFailure, createSuccess, type Result } from '../result';
import { invertMatrix } from './affine';
import type { FrameCandidate } from './frameCandidate';
import { readIsoFrames } from './isoFrames';
import { loadPdfPages, type LoadedPage } from './loadPdfPages';
import { readOgcFrames } from './ogcFrames';
import { densifyOutline, getBoxArea, getOutlineBox, intersectBoxes } from './pageGeometry';
import { createPageProjection } from './pageProjection';
import type { MapFrame, PageBox, PdfMap, PdfMapPage } from './pdfMap';
import { createPdfMapError, type PdfMapError, type PdfMapErrorKind } from './pdfMapError';

/** A straight edge on the page is a curve in longitude and latitude. */
const SEGMENTS_PER_EDGE = 16;
/** The two encodings of one frame differ slightly in area. */
const MIN_MAIN_FRAME_AREA_RATIO = 0.99;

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

  const frame = { ...mainFrame.georeference.value, outline: mainFrame.outline };
  const bounds = getFrameBounds(frame);
  if (!bounds) return createFailure('invalid-georeference');
  const { dictionary, ...layout } = page;
  return createSuccess({ ...layout, ...frame, bounds });
}

/** Returns the frame with the largest visible area, in whichever of its encodings is readable. */
function findMainFrame(candidates: FrameCandidate[], cropBox: PageBox): FrameCandidate | undefined {
  function getVisibleArea({ outline }: FrameCandidate): number {
    return getBoxArea(intersectBoxes(getOutlineBox(outline), cropBox));
  }

  const minArea = MIN_MAIN_FRAME_AREA_RATIO * Math.max(...candidates.map(getVisibleArea));
  const largestFrames = candidates.filter((candidate) => getVisibleArea(candidate) > minArea);
  return largestFrames.find(({ georeference }) => georeference.ok) ?? largestFrames[0];
}

/** Returns null when the frame's matrix is singular or its outline is not on the Earth. */
function getFrameBounds(frame: MapFrame): Bounds | null {
  if (!invertMatrix(frame.pageToCrs).every(Number.isFinite)) return null;
  const { toPosition } = createPageProjection(frame);
  const coordinates = densifyOutline(frame.outline, SEGMENTS_PER_EDGE).map(toPosition);
  if (!v.is(v.array(positionSchema), coordinates)) return null;
  return getBounds({ type: 'LineString', coordinates });
}
