import { getFeatureCategory } from '../../model/featureCategory';
import type { Point } from '../../pdf/affine';
import { getBoxCorners } from '../../pdf/pageGeometry';
import { strokePath } from '../../symbols/drawings/shapes';
import { GRAY } from '../../symbols/drawings/symbolColors';
import { buildSymbolPreview } from '../../symbols/drawings/symbolPreview';
import { findFeatureSymbol } from '../../symbols/symbolCatalog';
import { SYMBOL_GROUPS } from '../../symbols/symbolGroups';
import type { PdfCanvas } from '../canvas/PdfCanvas';
import { drawLines } from '../map/drawLines';
import { drawPolygon } from '../map/drawPolygon';
import { formatRectangle, getEdges } from '../map/pagePaths';
import type { PageFeature } from '../map/projectFeatures';
import type { Rectangle } from '../pageSetup';
import type { PrintLayer } from '../printJob';

export const SAMPLE_WIDTH_PT = 30;
export const SAMPLE_HEIGHT_PT = 13;
/** A line's or polygon's sample is smaller than on the map, to show more of its pattern. */
const PATTERN_SCALE = 0.58;

export interface LegendEntry {
  label: string;
  drawSample: (canvas: PdfCanvas, box: Rectangle) => void;
}

function drawFeatureSample(
  canvas: PdfCanvas,
  box: Rectangle,
  { feature, style }: PageFeature,
): void {
  const center: Point = [box.x + box.width / 2, box.y + box.height / 2];
  const symbol = findFeatureSymbol(feature);
  if (symbol) {
    const drawing = buildSymbolPreview(
      symbol,
      Math.ceil(SAMPLE_WIDTH_PT / PATTERN_SCALE),
      SAMPLE_HEIGHT_PT / PATTERN_SCALE,
    );
    canvas.drawSymbol(drawing, center, { scale: box.height / drawing.height });
  } else if (style.kind === 'point') {
    canvas.drawSymbol(style.drawing, center, { scale: box.height / SAMPLE_HEIGHT_PT });
  } else if (style.kind === 'line') {
    const line = [box.x, box.x + box.width].map((x): Point => [x, center[1]]);
    drawLines(canvas, [line], style);
  } else {
    const corners = getBoxCorners(getEdges(box));
    drawPolygon(canvas, box, [[...corners, ...corners.slice(0, 1)]], style);
  }
}

/** A feature with no symbol comes after every group. */
function getGroupIndex({ feature }: PageFeature): number {
  const symbol = findFeatureSymbol(feature);
  return symbol ? SYMBOL_GROUPS.indexOf(symbol.group) : SYMBOL_GROUPS.length;
}

function listColorEntries({ legend = [], opacity }: PrintLayer): LegendEntry[] {
  return legend.map(({ label, color }) => ({
    label,
    drawSample: (canvas, box) =>
      canvas.drawShapes({
        ...strokePath(formatRectangle(box), GRAY, 0.3),
        fill: color,
        fillOpacity: opacity,
      }),
  }));
}

/** One entry for each symbol on the page, group by group, and then the colors of the overlays. */
export function listLegendEntries(features: PageFeature[], layers: PrintLayer[]): LegendEntry[] {
  const samplesByCode = new Map(
    features.map((sample) => [getFeatureCategory(sample.feature).code, sample]),
  );
  const symbolEntries = [...samplesByCode.values()]
    .sort((a, b) => getGroupIndex(a) - getGroupIndex(b))
    .map((sample): LegendEntry => ({
      label: getFeatureCategory(sample.feature).name,
      drawSample: (canvas, box) => drawFeatureSample(canvas, box, sample),
    }));
  return [...symbolEntries, ...layers.flatMap(listColorEntries)];
}
