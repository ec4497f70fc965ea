import { expect, test } from 'vitest';
import { getImportError, importContent } from '../../testing/importHelpers';

const NO_COLUMNS = { name: [], latitude: [], longitude: [], position: [], geometry: [] };
const HELISPOT = {
  name: 'H-1',
  geometry: { coordinates: [expect.closeTo(-119.3125, 4), expect.closeTo(37.225, 4)] },
};

test.each([
  ['commas', 'Name,Latitude,Longitude\nH-1,37.225,-119.3125'],
  ['semicolons and decimal commas', 'Name;Lat;Lon\r\nH-1;37,225;-119,3125\r\n'],
  ['negative numbers in parentheses', 'Name,Lat,Lon\nH-1,37.225,(119.3125)'],
  ['a title that names coordinates', 'Helispots, coordinates\nName,Lat,Lon\nH-1,37.225,-119.3125'],
  ['an edited position beside its old WKT', 'Name,Lat,Lon,WKT\nH-1,37.225,-119.3125,POINT (1 1)'],
  ['tabs', 'name\tlng\tlat\nH-1\t-119.3125\t37.225'],
  ['a separator hint', 'sep=|\nName|Y|X\nH-1|37.225|-119.3125'],
  [
    'title and blank rows',
    'Helispots by lat/long,,\n,,\nName,Lat,Long\n\nH-1,37.225,-119.3125\n,,',
  ],
  ['decorated headers', ' Site Name , Latitude (DD), LongWGS84\nH-1, 37.225°, −119.3125°'],
  ['degrees and minutes', "Name,Lat,Lon\nH-1,37° 13.500' N,W 119 18.750"],
  ['degrees, minutes and seconds', `Name,Lat,Lon\nH-1,37°13'30"N,119°18'45"W`],
  [
    'separate degree and minute columns',
    'Name,Lat Deg,Lat Min,Long Deg,Long Min\nH-1,37,13.5,119,18.75',
  ],
  ['bare minute and second headers', 'Name,Lat,Min,Sec,Long,Min,Sec\nH-1,37,13,30,119,18,45'],
  [
    'degrees under a plain header',
    'Name,Lat,Lat Min,Lat Sec,Lon,Lon Min,Lon Sec\nH-1,37,13,30,-119,18,45',
  ],
  ['merged header cells', 'Name,Latitude,,Longitude,\n,Deg,Min,Deg,Min\nH-1,37,13.5,-119,18.75'],
  ['two notations', 'Name,Lat_DDM,Long_DDM,Lat_DD,Long_DD\nH-1,37 13,-119 18,37.225,-119.3125'],
  ['names under another header', 'Helispot,Lat,Lon\nH-1,37.225,-119.3125'],
  ['WKT under another header', 'Name,Shape\nH-1,POINT (-119.3125 37.225)'],
  ['hemisphere columns', 'Name,Lat,N/S,Lon,E/W\nH-1,37.225,N,119.3125,W'],
  ['a hemisphere in the header', 'Name,Lat (N),Long (W)\nH-1,37.225,119.3125'],
  ['one coordinate column', 'Name,Lat/Long\nH-1,"37.225, -119.3125"'],
  ['UTM columns', 'Name,Zone,Easting,Northing\nH-1,11S,294836,4122338'],
  ['UTM with thousands separators', 'Name,Zone,Easting,Northing\nH-1,11S,"294,836","4,122,338.0"'],
  ['NUL padding', 'Name,Lat,Lon\nH-1\0,37.225,-119.3125\0'],
  ['a USNG column', 'Name,USNG\nH-1,11S KB 94836 22338'],
  [
    'X and Y beside an older position',
    'X,Y,Name,InitialLatitude,InitialLongitude\n-119.3125,37.225,H-1,37,-119',
  ],
  [
    'projected X and Y beside degrees',
    'X,Y,Name,POO_Lat,POO_Lon\n-13281806.7,4470515.2,H-1,37.225,-119.3125',
  ],
  ['a WKT column', 'WKT,Name\nPOINT (-119.3125 37.225),H-1'],
])('reads a table with %s', async (_description, csv) => {
  expect((await importContent(csv)).features).toMatchObject([HELISPOT]);
});

test.each([
  ['a repeated header', 'Name,Lat,Lon\nB,38,-118'],
  ['another column order', '\nLon,Lat,Name\n-118,38,B'],
  ['more columns', '\nNo,Name,Lat,Lon,Notes\n1,B,38,-118,Flat'],
])('reads a second table with %s', async (_description, secondTable) => {
  expect(await importContent(`Name,Lat,Lon\nA,37,-119\n${secondTable}`)).toMatchObject({
    features: [
      { name: 'A', geometry: { coordinates: [-119, 37] } },
      { name: 'B', geometry: { coordinates: [-118, 38] } },
    ],
    warnings: [],
  });
});

test('does not read the other tables of a BaseCamp export as positions', async () => {
  const csv = 'wpt\nID,lat,lon,\n1,37,-119,\n\nWaypointExtension\nID,wptID,Proximity,\n1,1,50,';

  expect((await importContent(csv)).coordinates).toEqual([[-119, 37]]);
});

test.each(['Helispots (NAD 27)\nName,Lat,Lon', 'Name,Lat_NAD27,Lon_NAD27'])(
  'refuses positions under the heading %j',
  async (heading) => {
    expect((await getImportError(`${heading}\nA,37,-119`)).message).toContain('NAD 27');
  },
);

test('reads quoted line breaks throughout a file of several chunks', async () => {
  const rows = Array.from({ length: 6000 }, (_, index) => `"P${index}",37,-119,"a,""b""\nc"`);

  const { features } = await importContent(['Name,Lat,Lon,Notes', ...rows].join('\n'));

  expect(features.map(({ name, notes }) => `${name} ${notes}`)).toEqual(
    rows.map((_, index) => `P${index} a,"b"\nc`),
  );
});

test.each([
  ['B,,,', 'Skipped 1 item with no coordinates: Row 3 (B).'],
  ['B,unknown,-119,', 'Skipped 1 item with unreadable or out-of-range coordinates: Row 3 (B).'],
  ['B,37,2,-119,3', 'Skipped 1 row with more values than the table has columns: Row 3.'],
  ['B,37,-119,NAD27', 'Skipped 1 row on a datum other than WGS 84 or NAD 83: Row 3.'],
])('skips the row %j and reports it', async (row, expectedWarning) => {
  const result = await importContent(`Name,Lat,Lon,Datum\nA,37,-119,WGS 84\n${row}`);

  expect(result).toMatchObject({ features: [{ name: 'A' }], warnings: [expectedWarning] });
});

test('refuses an unmatched quotation mark, which would swallow the following rows', async () => {
  const error = await getImportError('Lat,Lon,Name\n37,-119,"H-1\n38,-118,H-2');

  expect(error.message).toBe('Row 2 has an unmatched quotation mark.');
});

test.each([
  ['unknown headers', 'Site,First,Second\nH-1,37.2,-119.3', ['Site', 'First', 'Second']],
  ['no header row', 'H-1,37.2,-119.3', ['Column 1', 'Column 2', 'Column 3']],
  ['two latitudes', 'Start Lat,End Lat,Lon\n37,38,-119', ['Start Lat', 'End Lat', 'Lon']],
  ['swapped columns', 'Lat,Lon\n-119.3,37.2', ['Lat', 'Lon']],
])('asks for the columns of a table with %s', async (_description, csv, headers) => {
  expect(await getImportError(csv)).toMatchObject({
    code: 'no-coordinate-columns',
    layout: { headers },
  });
});

test('uses the chosen columns', async () => {
  const columns = { ...NO_COLUMNS, name: [0], latitude: [2], longitude: [1] };

  const { features } = await importContent('H-1,-119.3125,37.225', {
    columns,
    unsignedHemisphere: null,
  });

  expect(features).toMatchObject([HELISPOT]);
});

test('reports how it read a longitude without a sign', async () => {
  expect(await importContent('Lat,Lon\n37.2,119.3')).toMatchObject({
    coordinates: [[119.3, 37.2]],
    warnings: ['Read 1 longitude with no minus sign or W as east: Row 2.'],
  });
});

test('reads a longitude without a sign as west among nearby west longitudes', async () => {
  const { coordinates } = await importContent('Lat,Lon\n37.2,-119.3\n37.3,119.4');

  expect(coordinates[1]).toEqual([-119.4, 37.3]);
});

test('uses the chosen hemisphere for a longitude without a sign', async () => {
  const columns = { ...NO_COLUMNS, latitude: [0], longitude: [1] };

  const { coordinates } = await importContent('Lat,Lon\n37.2,119.3', {
    columns,
    unsignedHemisphere: 'west',
  });

  expect(coordinates).toEqual([[-119.3, 37.2]]);
});
