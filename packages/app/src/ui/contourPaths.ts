const POINTS_PER_RING = 90;

/** SVG paths of `ringCount` nested contour lines around a summit, in a 100 × 100 view box. */
export function buildContourPaths(ringCount: number): string[] {
  return Array.from({ length: ringCount }, (_, ringIndex) => {
    const fraction = (ringIndex + 1) / ringCount;
    const points = Array.from({ length: POINTS_PER_RING }, (_, pointIndex) => {
      const angle = (2 * Math.PI * pointIndex) / POINTS_PER_RING;
      const spurs =
        0.15 * Math.sin(3 * angle + 2 * fraction) + 0.07 * Math.sin(5 * angle - 4 * fraction);
      const radius = 84 * fraction * (1 + spurs);
      const x = 58 - 10 * fraction + radius * Math.cos(angle);
      const y = 42 + 12 * fraction + radius * Math.sin(angle);
      return `${x.toFixed(2)} ${y.toFixed(2)}`;
    });
    return `M${points.join('L')}Z`;
  });
}
