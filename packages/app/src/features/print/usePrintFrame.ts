import { getCombinedBounds } from '@wildland/core/geo/bounds';
import {
  getMetersPerPoint,
  getPositionAtOffset,
  getUncoveredCenter,
} from '@wildland/core/geo/camera';
import { getViewportBounds } from '@wildland/core/geo/mapView';
import type { Bounds, Position } from '@wildland/core/model/geometry';
import { fitPageToFeatures, fitPageToView } from '@wildland/core/print/fitPage';
import { getPrintLayout, type PageSetup } from '@wildland/core/print/pageSetup';
import { getNearestScale, getPrintArea } from '@wildland/core/print/printArea';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useVisibleFeatures } from '../editor/useHiddenCategories';
import { MAX_MAP_ZOOM } from '../map/scene/mapScene';
import { useAutoFraming } from '../map/useAutoFraming';
import { useMap, useMapState } from '../map/useMap';
import { useUncoveredViewport } from '../map/useUncoveredViewport';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface PrintFrame {
  center: Position;
  scale: number;
  bounds: Bounds;
  /** Null when the scale follows the map's zoom. */
  fixedScale: number | null;
  setFixedScale: (scale: number | null) => void;
  /** Null when the map has no features. */
  frameFeatures: (() => void) | null;
}

/** The page on the main map. It is centered in the uncovered area, and the map moves beneath it. */
export function usePrintFrame(setup: PageSetup): PrintFrame {
  const map = useMap();
  const camera = useMapState((state) => state.camera);
  const viewport = useUncoveredViewport();
  const features = useVisibleFeatures();
  const featureBounds = useMemo(() => getCombinedBounds(features), [features]);
  const [fixedScale, setFixedScale] = useState<number | null>(null);

  const { frame } = getPrintLayout(setup);
  const { top, right, bottom, left } = viewport.padding;
  const screenPointsPerPaperPoint = Math.min(
    (viewport.width - left - right) / frame.width,
    (viewport.height - top - bottom) / frame.height,
  );
  const center = getPositionAtOffset(camera, getUncoveredCenter(viewport));
  const scale =
    fixedScale ?? getNearestScale(getMetersPerPoint(camera) * screenPointsPerPaperPoint);
  const { bounds } = getPrintArea(frame, center, scale);

  // The sheet covers part of the map once it is laid out, and the page keeps what was in view.
  const [initialBounds] = useState(() => {
    const viewBounds = getViewportBounds(camera, { ...viewport, padding: NO_PADDING });
    return fitPageToView(frame, bounds, viewBounds, features);
  });
  const shownBoundsRef = useRef(initialBounds);
  function showPage(pageBounds: Bounds): void {
    shownBoundsRef.current = pageBounds;
    map.showBounds(pageBounds, MAX_MAP_ZOOM);
  }
  useAutoFraming(() => showPage(shownBoundsRef.current));

  const showCurrentPage = useEffectEvent(() => showPage(bounds));
  useEffect(() => {
    if (fixedScale !== null) showCurrentPage();
  }, [fixedScale, frame.width, frame.height]);

  function frameBounds(target: Bounds): void {
    setFixedScale(null);
    showPage(fitPageToFeatures(frame, target));
  }

  return {
    center,
    scale,
    bounds,
    fixedScale,
    setFixedScale,
    frameFeatures: featureBounds && (() => frameBounds(featureBounds)),
  };
}
