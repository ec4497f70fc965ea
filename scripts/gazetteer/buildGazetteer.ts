import { mkdir, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { encodeGazetteer } from '@wildland/core/places/encodeGazetteer';
import { formatCount, formatNumber } from '@wildland/core/units/quantities';
import { readCities, readPlaceSources } from './readPlaceSources';

const OUTPUT_DIRECTORY = new URL('../../packages/app/generated/', import.meta.url);

const { values, positionals } = parseArgs({
  options: { 'require-source': { type: 'boolean' } },
  allowPositionals: true,
});
const sources = positionals.length > 0 ? positionals : process.env.GAZETTEER_SOURCES?.match(/\S+/g);
if (!sources && values['require-source']) {
  console.error('--require-source was given, but GAZETTEER_SOURCES is unset or empty.');
  process.exit(1);
}

const records = sources ? await readPlaceSources(sources) : readCities();
const bytes = Buffer.concat(encodeGazetteer(records));

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
// Expo's Metro configuration bundles .db files as assets.
await writeFile(new URL('gazetteer.db', OUTPUT_DIRECTORY), bytes);
console.log(
  `Built the gazetteer: ${formatCount(records.length, 'name')}, ${formatNumber(bytes.length / 1e6, 1)} MB.`,
);
