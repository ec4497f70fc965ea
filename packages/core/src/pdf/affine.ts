export type Point = [x: number, y: number];

/** In PDF order: x′ = a·x + c·y + e, and y′ = b·x + d·y + f. */
export type AffineMatrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export interface ControlPoint {
  source: Point;
  target: Point;
}

export function applyMatrix(matrix: AffineMatrix, point: Point): Point {
  return [
    matrix[0] * point[0] + matrix[2] * point[1] + matrix[4],
    matrix[1] * point[0] + matrix[3] * point[1] + matrix[5],
  ];
}

/** The result has non-finite elements when the matrix is singular. */
export function invertMatrix([a, b, c, d, e, f]: AffineMatrix): AffineMatrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

/**
 * Returns the least-squares matrix from sources to targets. Two points determine only scale,
 * rotation and translation. The result has non-finite elements when the points determine nothing.
 */
export function fitMatrix(controlPoints: ControlPoint[]): AffineMatrix {
  const [first, second, third] = controlPoints;
  if (first && second && !third) {
    const source = rotateQuarterTurn(second.source, first.source);
    const target = rotateQuarterTurn(second.target, first.target);
    return fitMatrix([first, second, { source, target }]);
  }

  const x = centerValues(controlPoints.map(({ source }) => source[0]));
  const y = centerValues(controlPoints.map(({ source }) => source[1]));
  const [xx, xy, yy] = [sumProducts(x, x), sumProducts(x, y), sumProducts(y, y)];
  const inverseCovariance = invertMatrix([xx, xy, xy, yy, 0, 0]);

  function fitAxis(axis: 0 | 1): [xFactor: number, yFactor: number, offset: number] {
    const values = centerValues(controlPoints.map(({ target }) => target[axis]));
    const covariance: Point = [sumProducts(x, values), sumProducts(y, values)];
    const [xFactor, yFactor] = applyMatrix(inverseCovariance, covariance);
    return [xFactor, yFactor, values.mean - xFactor * x.mean - yFactor * y.mean];
  }

  const [a, c, e] = fitAxis(0);
  const [b, d, f] = fitAxis(1);
  return [a, b, c, d, e, f];
}

function rotateQuarterTurn([x, y]: Point, [centerX, centerY]: Point): Point {
  return [centerX - (y - centerY), centerY + (x - centerX)];
}

interface CenteredValues {
  mean: number;
  deviations: number[];
}

function centerValues(values: number[]): CenteredValues {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return { mean, deviations: values.map((value) => value - mean) };
}

function sumProducts(a: CenteredValues, b: CenteredValues): number {
  return a.deviations.reduce((sum, value, index) => sum + value * (b.deviations[index] ?? NaN), 0);
}
