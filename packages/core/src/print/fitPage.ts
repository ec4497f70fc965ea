import { dequal as isEqual } from 'dequal/lite';
import { getBounds, getBoundsCenter, getCombinedBounds } from '../geo/bounds';
import { buildBoundsPolygon, getBoundsSizeM, intersectBounds } from '../geo/rectangles';
import type { Bounds, Geometry } from '../model/geometry';
import type { Rectangle } from './pageSetup';
import { getNearestScale, getPrintArea } from './printArea';

/** Leaves room for the symbols and names of the outermost features. */
const FEATURE_MARGIN_FACTOR = 1.2;
const MIN_FEATURE_SCALE = 6000;

/** The bounds of a page that shows all of `featureBounds`. */
export function fitPageToFeatures(frame: Rectangle, featureBounds: Bounds): Bounds {
  const { widthM, heightM } = getBoundsSizeM(featureBounds);
  const metersPerPoint =
    FEATURE_MARGIN_FACTOR * Math.max(widthM / frame.width, heightM / frame.height);
  const scale = Math.max(MIN_FEATURE_SCALE, getNearestScale(metersPerPoint));
  return getPrintArea(frame, getBoundsCenter(featureBounds), scale).bounds;
}

/** Returns `pageBounds`, unless that page would cut off some of what `viewBounds` shows of `features`. */
export function fitPageToView(
  frame: Rectangle,
  pageBounds: Bounds,
  viewBounds: Bounds,
  features: { geometry: Geometry }[],
): Bounds {
  const visibleBounds = getCombinedBounds(
    features.flatMap(({ geometry }) => {
      const bounds = intersectBounds(getBounds(geometry), viewBounds);
      return bounds ? { geometry: buildBoundsPolygon(bounds) } : [];
    }),
  );
  const isCutOff =
    visibleBounds && !isEqual(intersectBounds(visibleBounds, pageBounds), visibleBounds);
  return isCutOff ? fitPageToFeatures(frame, visibleBounds) : pageBounds;
}
