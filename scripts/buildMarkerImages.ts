import { mkdir, writeFile } from 'node:fs/promises';
import { COLORS_BY_THEME } from '@wildland/app/src/ui/themes';
import sharp from 'sharp';

const PIXEL_RATIO = 3;
const OUTPUT_DIRECTORY = new URL('../packages/app/generated/', import.meta.url);
const LABEL_HEIGHT = 24;
/** A label's background is stretched to its text. Several widths keep its ends nearly round. */
const LABEL_WIDTHS = { short: 80, medium: 110, long: 150 };

const { light, nightRed } = COLORS_BY_THEME;

async function renderImage(width: number, height: number, content: string): Promise<object> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * PIXEL_RATIO}" height="${height * PIXEL_RATIO}">${content}</svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return { uri: `data:image/png;base64,${png.toString('base64')}`, pixelRatio: PIXEL_RATIO };
}

function renderHeadingCone(color: string): Promise<object> {
  return renderImage(
    48,
    48,
    `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="24" cy="48" r="48">
      <stop offset="0.2" stop-color="${color}" stop-opacity="0.6"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0.12"/>
    </radialGradient>
    <path d="M24 48 L0 6.43 A48 48 0 0 1 48 6.43 Z" fill="url(#fade)"/>`,
  );
}

function renderLabelBackground(width: number, color: string): Promise<object> {
  const rectangle = `<rect width="100%" height="100%" rx="${LABEL_HEIGHT / 2}" fill="${color}"/>`;
  return renderImage(width, LABEL_HEIGHT, rectangle);
}

const images: Record<string, object> = {
  'heading-day': await renderHeadingCone(light.ownLocation),
  'heading-night': await renderHeadingCone(nightRed.ownLocation),
};
for (const [size, width] of Object.entries(LABEL_WIDTHS)) {
  images[`member-live-${size}`] = await renderLabelBackground(width, light.primary);
  images[`member-stale-${size}`] = await renderLabelBackground(width, light.textMuted);
}
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(new URL('markerImages.json', OUTPUT_DIRECTORY), JSON.stringify(images));
