import type { BrowserContext, Page } from '@playwright/test';

/** Without a GPU, drawing the map's frames takes half of a test's time, so they are skipped. */
export function suspendMapDrawing(context: BrowserContext) {
  return context.addInitScript(() => {
    const { drawElements } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.drawElements = function (...args) {
      if (window.isMapDrawingEnabled) drawElements.apply(this, args);
    };
  });
}

export function setMapDrawing(page: Page, isEnabled: boolean) {
  return page.locator('.maplibregl-map').evaluateAll((containers, isEnabled) => {
    window.isMapDrawingEnabled = isEnabled;
    if (!isEnabled) return;
    // MapLibre draws a frame when its container's content box changes.
    for (const { style } of containers) style.padding = style.padding ? '' : '1px';
  }, isEnabled);
}
