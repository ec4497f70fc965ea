import { colord } from 'colord';
import type { Shape } from '../../symbols/drawings/shapes';
import type { PageResources } from './PageResources';

const PATH_OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

/** Rounding also avoids exponents, which PDF does not allow. */
export function formatOperands(...values: number[]): string {
  return values.map((value) => Math.round(value * 1000) / 1000).join(' ');
}

export function formatColor(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  return formatOperands(r / 255, g / 255, b / 255);
}

/** Converts the path data of a `Shape`. */
export function convertPath(path: string): string {
  return path.replace(
    /([MLCZ])([^MLCZ]*)/g,
    (_match, command: string, operands: string) => `${operands} ${PATH_OPERATORS[command]} `,
  );
}

export function convertShape(shape: Shape, resources: PageResources): string {
  const { fill, fillOpacity, stroke, strokeWidth = 1, dashes = [] } = shape;
  const path = convertPath(shape.path);
  const opacity = fillOpacity === undefined ? '' : resources.getOpacityOperator(fillOpacity);
  return [
    fill ? `q ${opacity} ${formatColor(fill)} rg ${path}f Q` : '',
    stroke
      ? `${formatColor(stroke)} RG ${formatOperands(strokeWidth)} w 1 j [${formatOperands(...dashes)}] 0 d ${path}S`
      : '',
  ].join(' ');
}
