import sharp from 'sharp';

const WIDTH_PX = 1600;
const HEIGHT_PX = 1200;
const RIDGE_COLORS = ['#8C9A9B', '#62786F', '#3E5A48', '#22382A'];

function drawTree(x: number, y: number, heightPx: number): string {
  return [1, 0.75, 0.5]
    .map((top) => {
      const halfWidthPx = heightPx * (0.36 - 0.22 * top);
      return `<path d="M${x} ${y - top * heightPx}l${halfWidthPx} ${0.55 * heightPx}h${-2 * halfWidthPx}z"/>`;
    })
    .join('');
}

function drawRidge(color: string, depthIndex: number, seed: number): string {
  const spacingPx = 16 * (depthIndex + 1);
  const points = Array.from({ length: WIDTH_PX / spacingPx + 2 }, (_, index) => {
    const x = index * spacingPx;
    const phase = x / 420 + 2.1 * depthIndex + seed;
    return { x, y: 640 + 150 * depthIndex + 70 * Math.sin(phase) + 18 * Math.sin(3.3 * phase) };
  });
  const trees = points.map(({ x, y }) =>
    drawTree(x, y, (14 + 42 * depthIndex) * (1 + 0.35 * Math.sin(x * x))),
  );
  const outline = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return `<g fill="${color}"><polygon points="0,${HEIGHT_PX} ${outline} ${WIDTH_PX},${HEIGHT_PX}"/>${trees.join('')}</g>`;
}

function drawSmokeColumn(baseX: number): string {
  return Array.from({ length: 26 }, (_, index) => {
    const x = baseX + index ** 1.9 + 26 * Math.sin(index * 2.3);
    return `<circle cx="${x}" cy="${860 - 34 * index}" r="${60 + 13 * index}" fill="url(#smoke)"/>`;
  }).join('');
}

/** A JPEG of a smoke column behind forested ridges. Each `seed` gives another view. */
export function drawDemoPhoto(seed: number): Promise<Buffer> {
  const fireX = 640 + 220 * Math.sin(seed * 2);
  const ridges = RIDGE_COLORS.map((color, index) => drawRidge(color, index, seed));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    <linearGradient id="sky" x2="0" y2="0.6"><stop stop-color="#7FA6C4"/><stop offset="1" stop-color="#F3D3A0"/></linearGradient>
    <radialGradient id="smoke"><stop offset="0.5" stop-color="#756A63" stop-opacity="0.45"/><stop offset="1" stop-color="#756A63" stop-opacity="0"/></radialGradient>
    <radialGradient id="glow"><stop offset="0.2" stop-color="#FF8A1F"/><stop offset="1" stop-color="#F0541E" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    ${ridges.slice(0, 2).join('')}
    ${drawSmokeColumn(fireX)}
    <ellipse cx="${fireX}" cy="900" rx="260" ry="190" fill="url(#glow)"/>
    ${ridges.slice(2).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
