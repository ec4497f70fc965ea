import { expect, test } from 'vitest';
import { getImportError, importContent } from '../../testing/importHelpers';

const POINT = '<Point><coordinates>-119,37</coordinates></Point>';
const LINE = '<LineString><coordinates>-119,37 -118,38</coordinates></LineString>';

function buildKml(content: string) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

async function importPlacemark(content: string, siblings = '') {
  return (await importContent(buildKml(`<Placemark>${content}</Placemark>${siblings}`)))
    .features[0];
}

test.each([
  '-119.5,37 -118,38 -117,39',
  '\n\t-119.5,37,0\n\t-118,38,0\n\t-117,39,0\n',
  '-119.5, 37, 0  -118, 38, 0 -117, 39, 0',
  '-119.5,37,0,-118,38,0,-117,39,0,',
  '-119.5,37,-118,38,-117,39',
])('reads the coordinates %j', async (text) => {
  const feature = await importPlacemark(
    `<LineString><coordinates>${text}</coordinates></LineString>`,
  );

  expect(feature?.geometry.coordinates.flat()).toEqual([-119.5, 37, -118, 38, -117, 39]);
});

test('puts the outer ring first whatever the order of the boundaries', async () => {
  const buildRing = (text: string) => `<LinearRing><coordinates>${text}</coordinates></LinearRing>`;

  const feature = await importPlacemark(
    `<Polygon><innerBoundaryIs>${buildRing('2,1 3,1 3,2 2,1')}</innerBoundaryIs>
     <outerBoundaryIs>${buildRing('0,0 9,0 9,9 0,0')}</outerBoundaryIs></Polygon>`,
  );

  expect(feature?.geometry.coordinates.map(String)).toEqual(['0,0,9,0,9,9,0,0', '2,1,3,1,3,2,2,1']);
});

test.each([
  '<coordinates>-119,37,9999999.0</coordinates>',
  '<altitudeMode>relativeToGround</altitudeMode><coordinates>-119,37,50</coordinates>',
])('reads no elevation from %s', async (content) => {
  const feature = await importPlacemark(`<Point>${content}</Point>`);

  expect(feature?.geometry.coordinates).toEqual([-119, 37]);
});

test('reads a track as a line with its start time', async () => {
  const feature = await importPlacemark(
    '<gx:Track><when>2026-08-15T21:00:00Z</when><gx:coord>-119 37 5</gx:coord><gx:coord>-118 38 6</gx:coord></gx:Track>',
  );

  expect(feature).toMatchObject({
    geometry: { type: 'LineString' },
    createdAt: Date.UTC(2026, 7, 15, 21),
  });
});

test('resolves the color through a style map that follows the placemark', async () => {
  const styles = `<StyleMap id="map"><Pair><key>normal</key><styleUrl>#line</styleUrl></Pair></StyleMap>
    <Style id="line"><LineStyle><color>ff332211</color></LineStyle></Style>`;

  expect((await importPlacemark(`<styleUrl>#map</styleUrl>${LINE}`, styles))?.color).toBe(
    '#112233',
  );
});

test.each([
  ['http://caltopo.com/icon.png?cfg=point%2C3ef000%231.0', '#3EF000'],
  ['http://maps.google.com/mapfiles/kml/paddle/red-circle.png', '#FF0000'],
])('takes the color of a point from the icon %s', async (url, expectedColor) => {
  const style = `<Style><IconStyle><Icon><href>${url}</href></Icon></IconStyle></Style>`;

  expect((await importPlacemark(style + POINT))?.color).toBe(expectedColor);
});

test('prefers an inline style to a shared one', async () => {
  const buildStyle = (color: string) =>
    `<Style id="line"><LineStyle><color>${color}</color></LineStyle></Style>`;
  const content = `<styleUrl>#line</styleUrl>${buildStyle('ff0000ff')}${LINE}`;

  expect((await importPlacemark(content, buildStyle('ff332211')))?.color).toBe('#FF0000');
});

test('ignores a style map that refers to itself', async () => {
  const styles =
    '<StyleMap id="map"><Pair><key>normal</key><styleUrl>#map</styleUrl></Pair></StyleMap>';

  expect(await importPlacemark(`<styleUrl>#map</styleUrl>${LINE}`, styles)).toEqual(
    await importPlacemark(LINE),
  );
});

test.each([
  ['<![CDATA[<p>Steep&nbsp;road</p><script>run()</script>4WD<br>only]]>', 'Steep road\n4WD\nonly'],
  ['Use <b>low</b> gear<br/>No trailers', 'Use low gear\nNo trailers'],
  [
    '<![CDATA[<table><tr><td>Div</td><td>A</td></tr><tr><td>Label</td><td>&lt;Null&gt;</td></tr></table>]]>',
    'Div: A',
  ],
  ['Meet at &lt;DP-3&gt;\nat 0600', 'Meet at <DP-3>\nat 0600'],
  ['<![CDATA[<a href="https://example.com/iap">Plan</a>]]>', 'Plan (https://example.com/iap)'],
])('converts the description %j to plain text', async (description, notes) => {
  expect(await importPlacemark(`<description>${description}</description>${POINT}`)).toMatchObject({
    notes,
  });
});

test.each([
  '<ExtendedData><Data name="FeatureCategory"><value>Helispot</value></Data></ExtendedData>',
  '<ExtendedData><SchemaData><SimpleData name="FeatureCat">Helispot</SimpleData></SchemaData></ExtendedData>',
  '<description><![CDATA[<table><tr>\n<td>FeatureCategory</td>\n<td>Helispot</td>\n</tr></table>]]></description>',
])('reads the category from %j', async (content) => {
  expect((await importPlacemark(content + POINT))?.symbolCode).toBe('helispot');
});

test.each([
  [
    '<NetworkLink><Link><href>https://example.com/a.kml</href></Link></NetworkLink>',
    'network-link-only',
  ],
  ['<GroundOverlay><name>Scan</name></GroundOverlay>', 'image-overlay-only'],
  ['<Placemark><address>Shaver Lake</address></Placemark>', 'no-coordinates'],
  [
    '<Placemark><Point><coordinates>-119,5,37,2</coordinates></Point></Placemark>',
    'no-coordinates',
  ],
])('refuses a file with only %s', async (content, code) => {
  expect(await getImportError(buildKml(content))).toMatchObject({ code });
});
