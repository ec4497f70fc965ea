import { mkdir, writeFile } from 'node:fs/promises';
import { listMapImages, type MapImage } from '@wildland/core/symbols/mapImages';
import { SYMBOLS } from '@wildland/core/symbols/symbolCatalog';
import sharp from 'sharp';
import { renderSvg } from './renderSvg';

const PIXEL_RATIO = 3;
const OUTPUT_DIRECTORY = new URL('../../packages/app/generated/', import.meta.url);

async function renderImage({ id, drawing, widthPx }: MapImage): Promise<[string, object]> {
  const svg = renderSvg(drawing, widthPx * PIXEL_RATIO);
  const png = await sharp(Buffer.from(svg)).png({ palette: true, dither: 0 }).toBuffer();
  return [id, { uri: `data:image/png;base64,${png.toString('base64')}`, pixelRatio: PIXEL_RATIO }];
}

const entries = await Promise.all(SYMBOLS.flatMap(listMapImages).map(renderImage));
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(
  new URL('symbolImages.json', OUTPUT_DIRECTORY),
  JSON.stringify(Object.fromEntries(entries)),
);
console.log(`Built ${entries.length} symbol images.`);
