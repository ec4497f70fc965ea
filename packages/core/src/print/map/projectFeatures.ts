import { containsPoint } from '../../geo/rectangles';
import type { FeatureFields } from '../../model/feature';
import { getPaths, getPolygons, type Geometry } from '../../model/geometry';
import type { Point } from '../../pdf/affine';
import { mapItems, runSubtask, type Task } from '../../time/task';
import type { Rectangle } from '../pageSetup';
import type { PrintArea } from '../printArea';
import type { PrintJob } from '../printJob';
import { createStyleLookup, type FeatureStyle } from './featureStyles';
import { clipLines, clipRings, getEdges, projectPath } from './pagePaths';

/** A line of markers alone, such as a dozer line, is illegible if it follows every small bend. */
const PATTERN_TOLERANCE_PT = 1.5;

export interface PageFeature {
  feature: FeatureFields;
  style: FeatureStyle;
  /** The rings of each polygon, or the one path of each line or point. */
  parts: Point[][][];
  /** The paths of all `parts`, as far as they are within the frame. */
  visiblePaths: Point[][];
}

function projectParts(geometry: Geometry, style: FeatureStyle, area: PrintArea): Task<Point[][][]> {
  if (style.kind === 'polygon') {
    return mapItems(getPolygons(geometry), (rings) => rings.map((ring) => projectPath(ring, area)));
  }
  if (style.kind === 'point') {
    return mapItems(getPaths(geometry).flat(), (position) => [projectPath([position], area)]);
  }
  const tolerancePt = style.strokes.length === 0 ? PATTERN_TOLERANCE_PT * style.scale : undefined;
  return mapItems(getPaths(geometry), (path) => [projectPath(path, area, tolerancePt)]);
}

function clipPaths(paths: Point[][], { kind }: FeatureStyle, frame: Rectangle): Point[][] {
  if (kind === 'polygon') return clipRings(paths, frame);
  if (kind === 'line') return clipLines(paths, frame);
  return paths.filter((path) => path.every((point) => containsPoint(getEdges(frame), point)));
}

/** Returns the features that are within the frame, from the bottom up. */
export function* projectFeatures(
  { features, scale }: PrintJob,
  area: PrintArea,
): Task<PageFeature[]> {
  const getStyle = createStyleLookup(scale);
  const pageFeatures: PageFeature[] = [];
  for (const [index, feature] of features.entries()) {
    const style = getStyle(feature);
    const task = projectParts(feature.geometry, style, area);
    const parts = yield* runSubtask(task, index / features.length, (index + 1) / features.length);
    const visiblePaths = clipPaths(parts.flat(), style, area.frame);
    if (visiblePaths.length > 0) pageFeatures.push({ feature, style, parts, visiblePaths });
  }
  return pageFeatures.sort((a, b) => a.style.order - b.style.order);
}
