import { mapItems, type Task } from '../../time/task';
import type { DrawnFeature } from './drawFeatures';
import type { LabelLayer } from './LabelLayer';

/** Labels the topmost features first. Returns the number of names for which there was no room. */
export function* labelFeatures(labels: LabelLayer, drawnFeatures: DrawnFeature[]): Task<number> {
  for (const { style, paths } of drawnFeatures) {
    if (style.kind === 'point') {
      for (const point of paths.flat()) labels.reserveSymbol(point, style.sizePt);
    } else {
      for (const line of paths) labels.reserveLine(line);
    }
  }

  const namedFeatures = drawnFeatures.filter(({ feature }) => feature.name).reverse();
  const outcomes = yield* mapItems(namedFeatures, ({ feature: { name }, style, paths }) =>
    style.kind === 'point'
      ? labels.labelPoints(name, paths.flat(), style.sizePt / 2)
      : labels.labelLines(name, paths),
  );
  return outcomes.filter((isLabeled) => !isLabeled).length;
}
