import type { Crs } from '../geo/crs';
import type { Bounds } from '../model/geometry';
import type { AffineMatrix, Point } from './affine';

/** A point in the page's unrotated user space: usually 1/72 inch, with y pointing up. */
export type PagePoint = Point;

export type PageBox = [left: number, bottom: number, right: number, top: number];

/** One georeferenced area of a page: the main map or an inset. */
export interface MapFrame {
  encoding: 'iso32000' | 'ogc';
  crs: Crs;
  pageToCrs: AffineMatrix;
  /** The edge of the map, without margins or legend. The first point is not repeated. */
  outline: PagePoint[];
}

export interface PageLayout {
  pageIndex: number;
  mediaBox: PageBox;
  /** The part of `mediaBox` that a viewer shows. */
  cropBox: PageBox;
  /** How far a viewer turns the page clockwise: 0, 90, 180 or 270. */
  rotationDeg: number;
  /** The pixels of all the page's JPEG images. Where it is unknown, they are not scaled. */
  jpegPixelCount?: number;
}

/** A page and its main frame. It is plain JSON, so it can be stored as it is. */
export interface PdfMapPage extends PageLayout, MapFrame {
  /** The WGS 84 extent of the part of `outline` that is within `cropBox`. */
  bounds: Bounds;
}

export interface PdfMap {
  /** Every page, also those without a georeference. */
  pageLayouts: PageLayout[];
  /** The georeferenced pages; never empty. */
  pages: PdfMapPage[];
}
