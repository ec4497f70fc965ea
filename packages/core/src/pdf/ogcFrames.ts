import type { PDFObject } from '@cantoo/pdf-lib';
import { parseCrs, type Crs } from '../geo/crs';
import { createSuccess, type Result } from '../result';
import type { AffineMatrix, ControlPoint } from './affine';
import { fitPageToCrs, type FrameCandidate, type GeoreferenceResult } from './frameCandidate';
import type { LoadedPage } from './loadPdfPages';
import { readOgcProjection } from './ogcProjection';
import { getBoxCorners, getOutlineBox, removeClosingPoint } from './pageGeometry';
import type { PageBox, PagePoint } from './pdfMap';
import { createPdfFailure, type PdfMapError } from './pdfMapError';
import { getEntry, readList, readNumbers, readPoints, readText } from './pdfValues';

/** Reads the page's LGI dictionaries (the OGC best practice, also called TerraGo GeoPDF). */
export function readOgcFrames(page: LoadedPage): FrameCandidate[] {
  return readList(getEntry(page.dictionary, 'LGIDict')).map((frame) => ({
    name: readText(getEntry(frame, 'Description')),
    outline: readNeatline(frame, page.layout.cropBox),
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
  if (!crs.ok) return crs;
  const pageToCrs = readMatrix(frame);
  if (!pageToCrs.ok) return pageToCrs;
  return createSuccess({ encoding: 'ogc', crs: crs.value, pageToCrs: pageToCrs.value });
}

/** GDAL adds a WKT, and writes its matrix for that system even where the other entries differ. */
function readCoordinateSystem(projection: PDFObject | undefined): Result<Crs, PdfMapError> {
  const wkt = readText(getEntry(projection, 'WKT'));
  const ogcCrs = wkt ? null : readOgcProjection(projection);
  const definition = ogcCrs?.definition ?? wkt;
  if (!definition) return createPdfFailure('unsupported-crs');
  const crs = parseCrs(definition);
  return crs.ok
    ? createSuccess(ogcCrs ?? crs.value)
    : createPdfFailure('unsupported-crs', crs.error);
}

function readMatrix(frame: PDFObject | undefined): Result<AffineMatrix, PdfMapError> {
  const matrix = readNumbers(getEntry(frame, 'CTM'));
  if (matrix.length === 6) return createSuccess(matrix as AffineMatrix);
  return fitPageToCrs(readList(getEntry(frame, 'Registration')).map(readRegistrationPoint));
}

function readRegistrationPoint(array: PDFObject | undefined): ControlPoint {
  const [pageX = NaN, pageY = NaN, crsX = NaN, crsY = NaN] = readNumbers(array);
  return { source: [pageX, pageY], target: [crsX, crsY] };
}
