import { expect, test } from 'vitest';
import { parsePlaceTable } from './parsePlaceTable';

const GNIS_HEADER = 'feature_id|feature_name|feature_class|state_name|prim_lat_dec|prim_long_dec';

test.each([
  ['GNIS', `\ufeff${GNIS_HEADER}\r\n1|"A" Butte|Summit|Oregon|44.1|-121.2\r\n`],
  [
    'the 2021 GNIS archive',
    'FEATURE_NAME|FEATURE_CLASS|STATE_ALPHA|PRIM_LAT_DEC|PRIM_LONG_DEC\n"A" Butte|Summit|OR|44.1|-121.2',
  ],
  [
    'plain TSV',
    'name\tfeature_class\tstate\tcountry\tlat\tlon\n"A" Butte\tSummit\tOR\tUS\t44.1\t-121.2',
  ],
])('parses %s', (_source, text) => {
  expect(parsePlaceTable(text)).toEqual([
    { name: '"A" Butte', category: 'Summit', regionCode: 'OR', position: [-121.2, 44.1] },
  ]);
});

test('parses CGNDB with quoted fields', () => {
  const text =
    'Geographical Name,Generic Term,Latitude,Longitude,Province - Territory\n"Écho, Lac",Lake,46,-74,Quebec';

  expect(parsePlaceTable(text)).toEqual([
    { name: 'Écho, Lac', category: 'Lake', regionCode: 'QC', position: [-74, 46] },
  ]);
});

test.each([
  ['an unknown position', '1|Lost Lake|Lake|Oregon|0|0'],
  ['a historical name', '1|Mill Camp (historical)|Locale|Oregon|44|-121'],
  ['an administrative class', '1|City of Bend|Civil|Oregon|44|-121'],
  ['a region outside the US and Canada', '1|Rio Seco|Stream|Sonora|31|-110'],
])('omits a row with %s', (_description, row) => {
  expect(parsePlaceTable(`${GNIS_HEADER}\n${row}`)).toEqual([]);
});

test('rejects a file with unknown columns', () => {
  expect(() => parsePlaceTable('a,b\n1,2')).toThrow('The header row matches none of: GNIS');
});
