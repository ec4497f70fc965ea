import { expect, test } from 'vitest';
import { importContent } from '../../testing/importHelpers';

const SEGMENT = '<trkseg><trkpt lat="37" lon="-119"/><trkpt lat="38" lon="-118"/></trkseg>';

function importGpx(content: string) {
  return importContent(`<?xml version="1.0"?><!-- <kml> --><gpx version="1.1">${content}</gpx>`);
}

test('reads the fields of a waypoint', async () => {
  const { features } = await importGpx(
    `<wpt lon='-119.3' lat='37.2'><ele>2100</ele><time>2026-08-15T14:00:00-07:00</time>
     <name>Pump &amp; hose &#128293;</name><desc><![CDATA[Mark <b>3</b>]]></desc><sym>Flag</sym></wpt>`,
  );

  expect(features).toMatchObject([
    {
      geometry: { coordinates: [-119.3, 37.2, 2100] },
      name: 'Pump & hose 🔥',
      notes: 'Mark 3',
      createdAt: Date.UTC(2026, 7, 15, 21),
      attributes: { sym: 'Flag' },
    },
  ]);
});

test('reads attributes with spaces around the equals sign', async () => {
  expect((await importGpx('<wpt lat = "37" lon = "-119"/>')).coordinates).toEqual([[-119, 37]]);
});

test('keeps the segments of a track apart', async () => {
  const { features } = await importGpx(`<trk>${SEGMENT}${SEGMENT}</trk>`);

  expect(features).toMatchObject([{ geometry: { type: 'MultiLineString' } }]);
});

test('reads the Garmin color of a track', async () => {
  const extension =
    '<gpxx:TrackExtension><gpxx:DisplayColor>DarkBlue</gpxx:DisplayColor></gpxx:TrackExtension>';

  const { features } = await importGpx(
    `<trk><extensions>${extension}</extensions>${SEGMENT}</trk>`,
  );

  expect(features).toMatchObject([{ color: '#00008B' }]);
});

test('follows the road points of a Garmin route', async () => {
  const { coordinates } = await importGpx(
    '<rte><rtept lat="1" lon="1"><extensions><gpxx:rpt lat="2" lon="2"/></extensions></rtept><rtept lat="3" lon="3"/></rte>',
  );

  expect(coordinates.flat(2)).toEqual([1, 1, 2, 2, 3, 3]);
});

test('keeps the names of route points', async () => {
  const { features } = await importGpx(
    '<rte><rtept lat="1" lon="1"><name>DP-1</name></rtept><rtept lat="3" lon="3"><name>H-2</name></rtept></rte>',
  );

  expect(features).toMatchObject([{ attributes: { routePoints: 'DP-1, H-2' } }]);
});

test.each([
  ['the color of a Garmin symbol', '<sym>Flag, Blue</sym>', { color: '#0000FF' }],
  [
    'the address of a link',
    '<link href="https://example.com/?a&amp;b"><text>Photo</text></link>',
    { attributes: { link: 'https://example.com/?a&b' } },
  ],
  [
    'the notes in an onX description',
    '<desc>name=Gate\nnotes=Locked\nid=00000000-0000-4000-8000-000000000001\nicon=Gate</desc>',
    { notes: 'Locked' },
  ],
])('reads %s', async (_description, content, expected) => {
  const { features } = await importGpx(`<wpt lat="37" lon="-119">${content}</wpt>`);

  expect(features).toMatchObject([expected]);
});

test('reports a waypoint with a blank coordinate instead of placing it at zero', async () => {
  const { warnings } = await importGpx(
    `<wpt lat="" lon="-119"><name>H-1</name></wpt><trk>${SEGMENT}</trk>`,
  );

  expect(warnings).toEqual([
    'Skipped 1 item with unreadable or out-of-range coordinates: Waypoint 1 (H-1).',
  ]);
});

test('does not expand entities that a DTD defines', async () => {
  const { features } = await importContent(
    '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx><wpt lat="1" lon="1"><name>&a;</name></wpt></gpx>',
  );

  expect(features).toMatchObject([{ name: '&a;' }]);
});
