import { expect, test } from 'vitest';
import { getImportError, importContent } from '../testing/importHelpers';

const CSV = 'Name,Lat,Lon\nCañón,37.2,-119.3\n';

test.each([
  ['UTF-8', Buffer.from(CSV)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CSV}`)],
  ['Windows-1252', Buffer.from(CSV, 'latin1')],
  ['UTF-16LE', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16()],
])('reads text in %s', async (_encoding, bytes) => {
  expect((await importContent(bytes)).features).toMatchObject([{ name: 'Cañón' }]);
});

test('reads multi-byte characters across chunk boundaries', async () => {
  const notes = '🔥'.repeat(1000);

  const { features } = await importContent(`Lat,Lon,Notes\n${`37,-119,${notes}\n`.repeat(200)}`);

  expect(new Set(features.map((feature) => feature.notes))).toEqual(new Set([notes]));
});

test.each([
  ['an empty file', ' \n', 'empty'],
  ['a file over the size limit', new Uint8Array(50 * 1024 * 1024 + 1), '50 MB'],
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
