import { mkdir, writeFile } from 'node:fs/promises';
import { encodeGazetteer } from '@wildland/core/places/encodeGazetteer';
import { formatCount, formatNumber } from '@wildland/core/units/quantities';
import { readCities, readPlaceSources } from './readPlaceSources';

const OUTPUT_DIRECTORY = new URL('../../packages/app/generated/', import.meta.url);

const argumentSources = process.argv.slice(2);
const sources =
  argumentSources.length > 0 ? argumentSources : process.env.GAZETTEER_SOURCES?.match(/\S+/g);
const records = sources ? await readPlaceSources(sources) : readCities();
const bytes = Buffer.concat(encodeGazetteer(records));

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
// Expo's Metro configuration bundles .db files as assets.
await writeFile(new URL('gazetteer.db', OUTPUT_DIRECTORY), bytes);
console.log(
  `Built the gazetteer: ${formatCount(records.length, 'name')}, ${formatNumber(bytes.length / 1e6, 1)} MB.`,
);
