import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildContourPaths } from '@wildland/app/src/ui/contourPaths';
import { COLORS_BY_THEME } from '@wildland/app/src/ui/themes';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../apps/mobile/assets');
const { primary, accent } = COLORS_BY_THEME.light;

// Centered on the origin, with the inner flame cut out.
const FLAME_PATH =
  'M1-31C3-19 21-11 21 8 21 20 12 29 0 29S-21 20-21 8C-21 0-17-6-12-11-11-6-9-3-6-2-9-13-6-24 1-31Z' +
  'M1 3C-2 8-8 11-8 17-8 21-4 24 0 24S8 21 8 16C8 10 3 8 1 3Z';

const BACKGROUND = `<rect width="100" height="100" fill="${primary}"/>
  <path d="${buildContourPaths(9).join('')}" fill="none" stroke="#fff" stroke-opacity="0.2" stroke-width="0.9"/>`;

function drawFlame(scale: number): string {
  return `<path d="${FLAME_PATH}" transform="translate(50 51) scale(${scale})" fill="${accent}" fill-rule="evenodd"/>`;
}

async function writeIcon(fileName: string, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${content}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(join(OUTPUT_DIRECTORY, fileName));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
await writeIcon('icon.png', BACKGROUND + drawFlame(1.1));
await writeIcon('icon-background.png', BACKGROUND);
// Android crops an adaptive icon to its central two thirds.
await writeIcon('icon-foreground.png', drawFlame(0.75));
// Android draws only the alpha channel of a notification icon, at 24 dp.
await writeIcon('icon-notification.png', drawFlame(1.5));
