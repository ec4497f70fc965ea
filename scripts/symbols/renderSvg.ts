import type { Drawing, Shape } from '@wildland/core/symbols/drawings/shapes';

function renderPath(shape: Shape): string {
  const { path, fill = 'none', fillOpacity = 1, stroke = 'none', strokeWidth = 0, dashes } = shape;
  return `<path d="${path}" fill="${fill}" fill-opacity="${fillOpacity}" stroke="${stroke}"
    stroke-width="${strokeWidth}" stroke-dasharray="${dashes?.join(' ') ?? 'none'}"/>`;
}

export function renderSvg({ width, height, shapes }: Drawing, widthPx: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${(widthPx * height) / width}"
    viewBox="${-width / 2} ${-height / 2} ${width} ${height}" stroke-linejoin="round">
    ${shapes.map(renderPath).join('')}
  </svg>`;
}
