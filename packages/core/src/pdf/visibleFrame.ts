import { clipPolygon } from 'lineclip';
import { getBounds } from '../geo/bounds';
import type { Bounds, Position } from '../model/geometry';
import type { PagePoint, PdfMapPage } from './pdfMap';

/** Cropping a page hides part of its map and leaves the frame's outline as it was. */
export function getVisibleOutline({
  outline,
  cropBox,
}: Pick<PdfMapPage, 'outline' | 'cropBox'>): PagePoint[] {
  return clipPolygon(outline, cropBox);
}

/** A frame that crosses the 180th meridian, as a map of Alaska does, is cut off there. */
export function getFrameBounds(ring: Position[]): Bounds {
  const crosses180 = ring.some(
    ([lon], index) => Math.abs(lon - (ring[index + 1]?.[0] ?? lon)) > 180,
  );
  const coordinates = ring.map(([lon, lat]): Position => [crosses180 && lon > 0 ? -180 : lon, lat]);
  return getBounds({ type: 'LineString', coordinates });
}
