import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../apps/mobile/generated');
const FONT_MODULE =
  '@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf';
const RANGE_LENGTH = 256;
const CODE_UNIT_COUNT = 65_536;

interface Fontnik {
  range: (
    options: { font: Buffer; start: number; end: number },
    callback: (error: Error | null, glyphs: Buffer) => void,
  ) => void;
}

const require = createRequire(import.meta.url);
const renderRange = promisify((require('fontnik') as Fontnik).range);
const font = readFileSync(require.resolve(FONT_MODULE));

// Empty ranges are included, because Mapbox draws no label in a tile while one range fails to load.
const base64ByRange: Record<string, string> = {};
for (let start = 0; start < CODE_UNIT_COUNT; start += RANGE_LENGTH) {
  const end = start + RANGE_LENGTH - 1;
  base64ByRange[`${start}-${end}`] = (await renderRange({ font, start, end })).toString('base64');
}
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(join(OUTPUT_DIRECTORY, 'glyphs.json'), JSON.stringify(base64ByRange));
