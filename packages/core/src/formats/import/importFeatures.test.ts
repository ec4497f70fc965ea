import { expect, test } from 'vitest';
import { getImportError, importContent } from '../testing/importHelpers';

test('reads the UTF-16 text that Excel saves', async () => {
  const bytes = Buffer.from('\ufeffName\tLat\tLon\r\nCañón\t37.2\t-119.3\r\n', 'utf16le');

  expect((await importContent(bytes)).features).toMatchObject([{ name: 'Cañón' }]);
});

test('warns of a position that would be in Florida with its axes swapped', async () => {
  expect((await importContent('Lat,Lon\n-82.3,29.6')).warnings).toEqual([
    'Placed 1 item in Antarctica, so latitude and longitude may be swapped: Row 2.',
  ]);
});

test('excludes a point at 0°, 0° by default', async () => {
  const { candidates } = await importContent('Lat,Lon\n0,0\n0,-78');

  expect(candidates.map(({ exclusionReason }) => exclusionReason)).toEqual(['zero-position', null]);
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['a file over the size limit', new Uint8Array(50 * 1024 * 1024 + 1), '50 MB'],
  ['too many features', `Lat,Lon\n${'1,-1\n'.repeat(100_001)}`, '100,000 features'],
  ['an Excel 97 workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0), 'as CSV'],
  ['an image', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10), 'isn’t a GPX'],
  ['prose', 'Meet at the drop point.', 'isn’t a GPX'],
  ['other XML', '<?xml version="1.0"?><svg/>', 'isn’t a GPX'],
  ['a web page', '<!DOCTYPE html><html></html>', 'web page'],
  ['a lone .shp file', Uint8Array.of(0, 0, 0x27, 0x0a, 0), 'ZIP file'],
  ['other JSON', '{"status":"ok"}', 'isn’t GeoJSON'],
  ['truncated JSON', '{"type":"FeatureCollection","features":[{"type":', 'incomplete'],
  ['truncated XML', '<gpx><wpt lat="37" lon="-119"/><wpt lat="3', 'incomplete'],
  ['deeply nested XML', `<kml>${'<Folder>'.repeat(100_000)}`, 'damaged'],
])('refuses %s and names the cause', async (_description, content, expectedCause) => {
  expect((await getImportError(content)).message).toContain(expectedCause);
});
