import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { getDistanceM } from '../geo/sphere';
import type { Position } from '../model/geometry';
import { encodeGazetteer } from './encodeGazetteer';
import type { ReadBytes } from './GazetteerFile';
import type { GazetteerRecord } from './gazetteerFormat';
import { createGazetteerSearch } from './gazetteerSearch';

const ORIGIN: Position = [-119, 37];

function buildRecord(name: string, overrides: Partial<GazetteerRecord> = {}): GazetteerRecord {
  return { name, category: 'Locale', regionCode: 'CA', position: ORIGIN, ...overrides };
}

function buildReader(records: GazetteerRecord[]): ReadBytes {
  const bytes = Buffer.concat(encodeGazetteer(records));
  return async (offset, length) => bytes.subarray(offset, offset + length);
}

async function searchNames(records: GazetteerRecord[], text: string): Promise<string[]> {
  const places = await createGazetteerSearch(async () => buildReader(records)).search(text, ORIGIN);
  return places.map(({ formatted }) => formatted.replace(/,.*/, ''));
}

test('returns the formatted name, position and category', async () => {
  const record = buildRecord('Lytton', { regionCode: 'BC', position: [-121.58139, 50.23111] });

  const places = await createGazetteerSearch(async () => buildReader([record])).search('lytton');

  expect(places).toEqual([
    { formatted: 'Lytton, BC, Canada', lat: 50.23111, lon: -121.58139, category: 'Locale' },
  ]);
});

test.each([
  ['pin fl', 'Pine Flat Campground'],
  ['flat pine', 'Pine Flat Campground'],
  ['Pine Flat CG', 'Pine Flat Campground'],
  ['Pine Flat Campground, CA, United States', 'Pine Flat Campground'],
  ['bald mtn.', 'Bald Mountain'],
  ['dinkey ck', 'Dinkey Creek'],
  ['saint helena', 'St. Helena'],
  ['canada verde', 'Cañada Verde'],
  ['devil’s peak', 'Devils Peak'],
])('finds by %j the place %j', async (text, name) => {
  expect(await searchNames([buildRecord(name), buildRecord('Alpine')], text)).toEqual([name]);
});

test.each(['', ' , ', 'p', 'zzz', '00'])('finds nothing for %j', async (text) => {
  expect(await searchNames([buildRecord('Pine')], text)).toEqual([]);
});

test('ranks an exact name above a nearer partial match', async () => {
  const records = [
    buildRecord('Half Dome Trail'),
    buildRecord('Half Dome', { position: [-110, 40] }),
  ];

  expect(await searchNames(records, 'half dome')).toEqual(['Half Dome', 'Half Dome Trail']);
});

test('keeps a distant exact name when nearer partial matches fill the list', async () => {
  const nearbyRecords = Array.from({ length: 50 }, (_, index) => buildRecord(`Bend ${index}`));

  const names = await searchNames(
    [...nearbyRecords, buildRecord('Bend', { position: [-121, 44] })],
    'bend',
  );

  expect(names[0]).toBe('Bend');
});

test.each(['pine, NM', 'pine new mexico'])('limits %j to the state', async (text) => {
  const records = [buildRecord('Pine Flat'), buildRecord('Pine Hill', { regionCode: 'NM' })];

  expect(await searchNames(records, text)).toEqual(['Pine Hill']);
});

test('returns the same nearest matches as a linear scan', async () => {
  const words = fc.constantFrom('Bear', 'Beaver', 'Cedar', 'Oak', 'Gulch', 'Butte');
  const positions = fc
    .tuple(fc.integer({ min: -18_000, max: 18_000 }), fc.integer({ min: 2000, max: 7000 }))
    .map(([x, y]): Position => [x / 100, y / 100]);
  const records = fc
    .sample(fc.tuple(words, words, positions), { numRuns: 3000, seed: 1, unbiased: true })
    .map(([first, second, position], index) =>
      buildRecord(`${first} ${second} ${index}`, { position }),
    );

  const names = await searchNames(records, 'bea gul');

  const expectedRecords = records
    .filter(({ name }) => name.includes('Bea') && name.includes('Gul'))
    .sort((a, b) => getDistanceM(ORIGIN, a.position) - getDistanceM(ORIGIN, b.position));
  expect(names).toEqual(expectedRecords.slice(0, 20).map(({ name }) => name));
});

test('does not open the asset before the first search', () => {
  const openAsset = vi.fn();

  createGazetteerSearch(openAsset);

  expect(openAsset).not.toHaveBeenCalled();
});

test('opens the asset once for concurrent searches', async () => {
  const openAsset = vi.fn(async () => buildReader([buildRecord('Pine')]));
  const placeSearch = createGazetteerSearch(openAsset);

  await Promise.all([placeSearch.search('pi'), placeSearch.search('pin')]);

  expect(openAsset).toHaveBeenCalledOnce();
});

test('opens the asset again after a failure', async () => {
  const openAsset = vi
    .fn(async () => buildReader([buildRecord('Pine')]))
    .mockRejectedValueOnce(new Error('Disk full'));
  const placeSearch = createGazetteerSearch(openAsset);
  await expect(placeSearch.search('pine')).rejects.toThrow('Disk full');

  expect(await placeSearch.search('pine')).toHaveLength(1);
});
