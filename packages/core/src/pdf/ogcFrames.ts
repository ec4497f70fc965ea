import type { PDFObject } from '@cantoo/pdf-lib';
import { parseCrs } from '../geo/crs';
import { createFailure, createSuccess, type Result } from '../result';
import type { AffineMatrix, ControlPoint } from './affine';
import { fitPageToCrs, type FrameCandidate, type GeoreferenceResult } from './frameCandidate';
import type { LoadedPage } from './loadPdfPages';
import { readOgcProjection } from './ogcProjection';
import { getBoxCorners, getOutlineBox, removeClosingPoint } from './pageGeometry';
import type { MapFrame, PageBox, PagePoint } from './pdfMap';
import { getEntry, readList, readNumbers, readPoints, readText } from './pdfValues';

/** Reads the page's LGI dictionaries (the OGC best practice, also called TerraGo GeoPDF). */
export function readOgcFrames(page: LoadedPage): FrameCandidate[] {
  return readList(getEntry(page.dictionary, 'LGIDict')).map((frame) => ({
    name: readText(getEntry(frame, 'Description')),
    outline: readNeatline(frame, page.cropBox),
    georeference: readGeoreference(frame),
  }));
}

function readNeatline(frame: PDFObject | undefined, cropBox: PageBox): PagePoint[] {
  const points = readPoints(getEntry(frame, 'Neatline'));
  if (points.length > 2) return removeClosingPoint(points);
  // Two points are opposite corners of a rectangle.
  return getBoxCorners(points.length === 2 ? getOutlineBox(points) : cropBox);
}

function readGeoreference(frame: PDFObject | undefined): GeoreferenceResult {
  const crs = readCoordinateSystem(getEntry(frame, 'Projection'));
  if (!crs) return createFailure('unsupported-crs');
  const pageToCrs = readMatrix(frame);
  if (!pageToCrs.ok) return pageToCrs;
  return createSuccess({ encoding: 'ogc', crs, pageToCrs: pageToCrs.value });
}

/** GDAL adds a WKT, and writes its matrix for that system even where the other entries differ. */
function readCoordinateSystem(projection: PDFObject | undefined): MapFrame['crs'] | null {
  const wkt = readText(getEntry(projection, 'WKT'));
  if (wkt) {
    const crs = parseCrs(wkt);
    return crs.ok ? { name: crs.value.name, definition: wkt } : null;
  }
  const crs = readOgcProjection(projection);
  return crs && parseCrs(crs.definition).ok ? crs : null;
}

function readMatrix(frame: PDFObject | undefined): Result<AffineMatrix, 'invalid-georeference'> {
  const matrix = readNumbers(getEntry(frame, 'CTM'));
  if (matrix.length === 6) return createSuccess(matrix as AffineMatrix);
  return fitPageToCrs(readList(getEntry(frame, 'Registration')).map(readRegistrationPoint));
}

function readRegistrationPoint(array: PDFObject | undefined): ControlPoint {
  const [pageX = NaN, pageY = NaN, crsX = NaN, crsY = NaN] = readNumbers(array);
  return { source: [pageX, pageY], target: [crsX, crsY] };
}
