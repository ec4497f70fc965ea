import type { Point } from '../../pdf/affine';
import { mapItems, runSubtask, type Task } from '../../time/task';
import type { FeatureStyle } from './featureStyles';
import type { Label, LabelLayer } from './LabelLayer';
import { placeAroundPoints, placeBesideLines, placeInsideRings } from './labelPlacements';
import type { PageFeature } from './projectFeatures';

const MIN_LINE_WIDTH_PT = 5;
const GAP_PT = 0.1;
/** Imports often hold several copies of one feature. */
const DUPLICATE_DISTANCE_PT = 20;

/** Points are what a crew is sent to, so their names stand out. */
const TEXT_STYLES = {
  point: { sizePt: 8.5, isBold: true },
  line: { sizePt: 8 },
  polygon: { sizePt: 9 },
};

/** The width of a point's symbol, or of a line or outline with its markers. */
function getDrawnWidthPt(style: FeatureStyle): number {
  if (style.kind === 'point') return style.sizePt;
  if (style.kind === 'polygon') return MIN_LINE_WIDTH_PT;
  const widthsPt = [
    style.marker?.drawing.height ?? 0,
    ...style.strokes.map(({ widthPt }) => widthPt),
  ];
  return Math.max(MIN_LINE_WIDTH_PT, style.scale * Math.max(...widthsPt));
}

function buildLabel({ feature, style, visiblePaths }: PageFeature): Label {
  const clearancePt = getDrawnWidthPt(style) / 2 + GAP_PT;
  return {
    text: feature.name,
    style: TEXT_STYLES[style.kind],
    listPlacements(size) {
      if (style.kind === 'point') return placeAroundPoints(visiblePaths.flat(), clearancePt, size);
      const inside = style.kind === 'polygon' ? placeInsideRings(visiblePaths, size) : [];
      return [...inside, ...placeBesideLines(visiblePaths, clearancePt, size)];
    },
  };
}

function reserveFeature(labels: LabelLayer, { style, visiblePaths }: PageFeature): void {
  const widthPt = getDrawnWidthPt(style);
  if (style.kind === 'point') {
    for (const point of visiblePaths.flat()) labels.reserveSymbol(point, widthPt);
  } else {
    for (const path of visiblePaths) labels.reserveLine(path, widthPt);
  }
}

/** Labels the topmost features first. Returns the number of names for which there was no room. */
export function* labelFeatures(labels: LabelLayer, features: PageFeature[]): Task<number> {
  const startsByName = new Map<string, Point[]>();
  let unlabeledCount = 0;

  function labelFeature(pageFeature: PageFeature): void {
    const { name } = pageFeature.feature;
    const start = pageFeature.visiblePaths[0]?.[0];
    const otherStarts = startsByName.get(name) ?? [];
    if (!name || !start) return;
    if (
      otherStarts.some(([x, y]) => Math.hypot(x - start[0], y - start[1]) < DUPLICATE_DISTANCE_PT)
    )
      return;

    startsByName.set(name, [...otherStarts, start]);
    if (!labels.drawLabel(buildLabel(pageFeature))) unlabeledCount += 1;
  }

  const reservation = mapItems(features, (feature) => reserveFeature(labels, feature));
  yield* runSubtask(reservation, 0, 0.3);
  yield* runSubtask(mapItems([...features].reverse(), labelFeature), 0.3, 1);
  return unlabeledCount;
}
