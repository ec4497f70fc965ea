import { mkdir, writeFile } from 'node:fs/promises';
import { convertToNightDrawing } from '@wildland/core/symbols/drawings/nightColors';
import { listMapImages, NIGHT_IMAGE_SUFFIX, type MapImage } from '@wildland/core/symbols/mapImages';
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

async function writeImages(fileName: string, images: MapImage[]): Promise<void> {
  const entries = await Promise.all(images.map(renderImage));
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), JSON.stringify(Object.fromEntries(entries)));
}

const images = SYMBOLS.flatMap(listMapImages);
const nightImages = images.map(({ id, drawing, widthPx }) => ({
  id: id + NIGHT_IMAGE_SUFFIX,
  drawing: convertToNightDrawing(drawing),
  widthPx,
}));

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeImages('symbolImages.json', images);
await writeImages('nightSymbolImages.json', nightImages);
console.log(`Built ${images.length} symbol images, for day and for night.`);
