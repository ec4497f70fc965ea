import type { PDFObject } from '@cantoo/pdf-lib';
import { createCrsConverter, parseCrs, type Crs } from '../geo/crs';
import { createSuccess, type Result } from '../result';
import { applyMatrix, type AffineMatrix, type Point } from './affine';
import { fitPageToCrs, type FrameCandidate, type GeoreferenceResult } from './frameCandidate';
import type { LoadedPage } from './loadPdfPages';
import { getBoxCorners, removeClosingPoint } from './pageGeometry';
import type { PagePoint } from './pdfMap';
import { createPdfFailure } from './pdfMapError';
import { getEntry, readList, readNumber, readNumbers, readPoints, readText } from './pdfValues';

const UNIT_SQUARE = getBoxCorners([0, 0, 1, 1]);

/** Reads the viewports that have a geospatial measure dictionary (ISO 32000). */
export function readIsoFrames(page: LoadedPage): FrameCandidate[] {
  return readList(getEntry(page.dictionary, 'VP')).flatMap((viewport) => {
    const measure = getEntry(viewport, 'Measure');
    if (readText(getEntry(measure, 'Subtype')) !== 'GEO') return [];
    const outline = removeClosingPoint(readPagePoints(viewport, 'Bounds', UNIT_SQUARE));
    const controlPoints = readPagePoints(viewport, 'LPTS');
    return {
      name: readText(getEntry(viewport, 'Name')),
      outline,
      georeference: readMeasure(measure, controlPoints.length > 0 ? controlPoints : outline),
    };
  });
}

/** TerraGo rounds each standard array, and adds a precise copy under a key of its own. */
function readMeasurePoints(measure: PDFObject | undefined, key: string): Point[] {
  return readPoints(getEntry(measure, `lgit:${key}`) ?? getEntry(measure, key));
}

/** Reads a measure's points that are given as fractions of the viewport's BBox. */
function readPagePoints(
  viewport: PDFObject | undefined,
  key: string,
  defaultPoints: Point[] = [],
): PagePoint[] {
  // The BBox must not be normalized: ArcMap writes it top to bottom and measures from the top.
  const [x1 = NaN, y1 = NaN, x2 = NaN, y2 = NaN] = readNumbers(getEntry(viewport, 'BBox'));
  const unitToPage: AffineMatrix = [x2 - x1, 0, 0, y2 - y1, x1, y1];
  const points = readMeasurePoints(getEntry(viewport, 'Measure'), key);
  return (points.length > 0 ? points : defaultPoints).map((point) =>
    applyMatrix(unitToPage, point),
  );
}

function readMeasure(measure: PDFObject | undefined, pagePoints: PagePoint[]): GeoreferenceResult {
  const groundPoints = readMeasurePoints(measure, 'GPTS');
  const system = getEntry(measure, 'GCS');
  if (!system || groundPoints.length !== pagePoints.length) {
    return createPdfFailure('invalid-georeference');
  }
  const crs = readCoordinateSystem(system);
  if (!crs.ok) return createPdfFailure('unsupported-crs', crs.error);

  const pageToCrs = fitPageToCrs(
    convertGroundPoints(groundPoints, crs.value).map((target, index) => ({
      source: pagePoints[index] ?? [NaN, NaN],
      target,
    })),
  );
  if (!pageToCrs.ok) return pageToCrs;
  return createSuccess({ encoding: 'iso32000', crs: crs.value, pageToCrs: pageToCrs.value });
}

/** A system has a WKT, an EPSG code or both. */
function readCoordinateSystem(system: PDFObject): Result<Crs, string> {
  const wkt = readText(getEntry(system, 'WKT'));
  const crsFromCode = parseCrs(`EPSG:${readNumber(getEntry(system, 'EPSG')) ?? ''}`);
  if (!wkt) return crsFromCode;
  const crsFromWkt = parseCrs(wkt);
  return !crsFromWkt.ok && crsFromCode.ok ? crsFromCode : crsFromWkt;
}

/** GPTS holds latitude and longitude on the system's datum; some writers put northing and easting. */
function convertGroundPoints(groundPoints: Point[], crs: Crs): Point[] {
  const points = groundPoints.map(([y, x]): Point => [x, y]);
  const isProjected = points.flat().some((value) => Math.abs(value) > 360);
  return isProjected ? points : points.map(createCrsConverter(crs).projectLonLat);
}
