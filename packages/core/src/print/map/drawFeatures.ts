import type { SymbolKind } from '../../symbols/symbolCatalog';
import { mapItems, runSubtask, type Task } from '../../time/task';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import type { Rectangle } from '../pageSetup';
import { drawCasing, drawEndMarkers, drawLines } from './drawLines';
import { drawPolygon } from './drawPolygon';
import type { PageFeature } from './projectFeatures';

function drawFeature(canvas: PdfCanvas, frame: Rectangle, pageFeature: PageFeature): void {
  const { feature, style, parts, visiblePaths } = pageFeature;
  if (style.kind === 'polygon') {
    for (const rings of parts) drawPolygon(canvas, frame, rings, style);
  } else if (style.kind === 'line') {
    drawLines(canvas, visiblePaths, style);
    drawEndMarkers(canvas, frame, parts.flat(), style);
  } else {
    const { drawing, sizePt, isRotatable } = style;
    const rotationDeg = isRotatable ? feature.rotationDeg : 0;
    for (const point of visiblePaths.flat()) {
      canvas.drawSymbol(drawing, point, { scale: sizePt / drawing.width, rotationDeg });
    }
  }
}

/** Every casing lies beneath every line, so that none fades a line that it crosses. */
export function* drawFeatures(
  canvas: PdfCanvas,
  frame: Rectangle,
  features: PageFeature[],
): Task<void> {
  const drawKind = (kind: SymbolKind): Task<unknown> =>
    mapItems(
      features.filter(({ style }) => style.kind === kind),
      (feature) => drawFeature(canvas, frame, feature),
    );
  const drawCasings = (): Task<unknown> =>
    mapItems(features, ({ style, visiblePaths }) => {
      if (style.kind === 'line') drawCasing(canvas, visiblePaths, style);
    });

  yield* runSubtask(drawKind('polygon'), 0, 0.2);
  yield* runSubtask(drawCasings(), 0.2, 0.4);
  yield* runSubtask(drawKind('line'), 0.4, 0.9);
  yield* runSubtask(drawKind('point'), 0.9, 1);
}
