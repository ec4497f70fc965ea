import { buildSymbolPreview } from '@wildland/core/symbols/drawings/symbolPreview';
import { SYMBOLS, type IncidentSymbol } from '@wildland/core/symbols/symbolCatalog';
import sharp from 'sharp';
import { renderSvg } from './renderSvg';

const SHEET_WIDTH_PX = 1600;
const ROW_HEIGHT_PX = 124;
const SECTIONS = [
  { kind: 'point', columnCount: 10, previewWidthPx: 84 },
  { kind: 'line', columnCount: 4, previewWidthPx: 360 },
  { kind: 'polygon', columnCount: 5, previewWidthPx: 280 },
];
const PIXELS_PER_PT = 2.4;

function renderCell(symbol: IncidentSymbol, widthPx: number, centerX: number, top: number): string {
  const preview = buildSymbolPreview(symbol, widthPx / PIXELS_PER_PT, 32);
  return `<g transform="translate(${centerX - widthPx / 2} ${top + 10})">${renderSvg(preview, widthPx)}</g>
    <text x="${centerX}" y="${top + 112}">${symbol.shortName}</text>`;
}

const cells: string[] = [];
let sheetHeightPx = 0;
for (const { kind, columnCount, previewWidthPx } of SECTIONS) {
  const symbols = SYMBOLS.filter((symbol) => symbol.kind === kind);
  for (const [index, symbol] of symbols.entries()) {
    const centerX = (((index % columnCount) + 0.5) * SHEET_WIDTH_PX) / columnCount;
    const top = sheetHeightPx + Math.floor(index / columnCount) * ROW_HEIGHT_PX;
    cells.push(renderCell(symbol, previewWidthPx, centerX, top));
  }
  sheetHeightPx += Math.ceil(symbols.length / columnCount) * ROW_HEIGHT_PX;
}

const [outputPath = 'docs/images/symbols.png'] = process.argv.slice(2);
const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SHEET_WIDTH_PX}" height="${sheetHeightPx}"
  font-family="sans-serif" font-size="14" text-anchor="middle">${cells.join('')}</svg>`;
await sharp(Buffer.from(svg))
  .flatten({ background: '#EDEBE3' })
  .png({ palette: true })
  .toFile(outputPath);
console.log(`Wrote ${outputPath}.`);
