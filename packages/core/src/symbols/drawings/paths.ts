import { RADIANS_PER_DEGREE } from '../../geo/sphere';

const ARC_SEGMENT_COUNT = 4;

function formatPoint(x: number, y: number): string {
  return `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`;
}

/** Maps every point of `path`, control points included. */
function transformPath(
  path: string,
  transformPoint: (x: number, y: number) => [x: number, y: number],
): string {
  return path.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_match, x: string, y: string) =>
    formatPoint(...transformPoint(Number(x), Number(y))),
  );
}

export function translatePath(path: string, deltaX: number, deltaY: number): string {
  return transformPath(path, (x, y) => [x + deltaX, y + deltaY]);
}

export function scalePath(path: string, scaleX: number, scaleY = scaleX): string {
  return transformPath(path, (x, y) => [x * scaleX, y * scaleY]);
}

/** Rotates clockwise about the origin. */
export function rotatePath(path: string, angleDeg: number): string {
  const sin = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return transformPath(path, (x, y) => [x * cos - y * sin, x * sin + y * cos]);
}

/** `path` together with its reflection in the y axis. */
export function mirrorPath(path: string): string {
  return path + scalePath(path, -1, 1);
}

/** An arc about the origin. Angles run clockwise from the positive x axis. */
export function buildArcPath(radius: number, startDeg: number, endDeg: number): string {
  const stepDeg = (endDeg - startDeg) / ARC_SEGMENT_COUNT;
  const handleLength = (4 / 3) * Math.tan((stepDeg * RADIANS_PER_DEGREE) / 4) * radius;
  const getPoint = (angleDeg: number, tangentOffset = 0): string =>
    rotatePath(formatPoint(radius, tangentOffset), angleDeg);

  const curves = Array.from({ length: ARC_SEGMENT_COUNT }, (_, index) => {
    const fromDeg = startDeg + index * stepDeg;
    const toDeg = fromDeg + stepDeg;
    return `C${getPoint(fromDeg, handleLength)} ${getPoint(toDeg, -handleLength)} ${getPoint(toDeg)}`;
  });
  return `M${getPoint(startDeg)}${curves.join('')}`;
}

export function buildCirclePath(radius: number, centerX = 0, centerY = 0): string {
  return translatePath(`${buildArcPath(radius, 0, 360)}Z`, centerX, centerY);
}

/** A rectangle centered on the origin. */
export function buildRectanglePath(width: number, height = width): string {
  return scalePath('M-1 -1L1 -1L1 1L-1 1Z', width / 2, height / 2);
}

export function buildRoundedSquarePath(size: number): string {
  const unitPath =
    'M-6 -10L6 -10C8.2 -10 10 -8.2 10 -6L10 6C10 8.2 8.2 10 6 10' +
    'L-6 10C-8.2 10 -10 8.2 -10 6L-10 -6C-10 -8.2 -8.2 -10 -6 -10Z';
  return scalePath(unitPath, size / 20);
}
