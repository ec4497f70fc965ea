import { intersectBounds } from '@wildland/core/geo/rectangles';
import type { Bounds } from '@wildland/core/model/geometry';
import { getPageViewBounds } from '@wildland/core/pdf/pageView';
import type { PageLayout } from '@wildland/core/pdf/pdfMap';
import { dequal as isEqual } from 'dequal/lite';
import { useEffect, useState } from 'react';
import { useRuntime } from '../../../runtime/useRuntime';
import type { MapScene } from '../../map/scene/mapScene';
import type { PageRenderer } from './PageRenderer';

const DETAIL_DEBOUNCE_MS = 200;

interface PageScenes {
  /** Null until the page has been drawn. */
  pageScene: MapScene | null;
  /** A sharper image of the part that was last in view. */
  detailScene: MapScene | null;
  hasFailed: boolean;
}

export function usePageScenes(
  renderer: PageRenderer,
  layout: PageLayout,
  visibleBounds: Bounds | null,
): PageScenes {
  const { clock } = useRuntime();
  const [pageScene, setPageScene] = useState<MapScene | null>(null);
  const [detailScene, setDetailScene] = useState<MapScene | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    renderer
      .renderScene(layout, getPageViewBounds(layout), controller.signal)
      .then(setPageScene, (error: unknown) => {
        console.warn(`Rendering page ${layout.pageIndex} failed`, error);
        setHasFailed(true);
      });
    return () => controller.abort();
  }, [renderer, layout]);

  useEffect(() => {
    const pageBounds = getPageViewBounds(layout);
    const bounds = visibleBounds && intersectBounds(visibleBounds, pageBounds);
    if (!bounds || isEqual(bounds, pageBounds)) return;

    const controller = new AbortController();
    const cancelTimer = clock.setTimer(() => {
      renderer.renderScene(layout, bounds, controller.signal).then(
        (scene) => scene && setDetailScene(scene),
        (error: unknown) =>
          console.warn(`Rendering a part of page ${layout.pageIndex} failed`, error),
      );
    }, DETAIL_DEBOUNCE_MS);
    return () => {
      cancelTimer();
      controller.abort();
    };
  }, [clock, renderer, layout, visibleBounds]);

  return { pageScene, detailScene, hasFailed };
}
