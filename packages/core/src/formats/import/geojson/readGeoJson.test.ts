import { describe, expect, test } from 'vitest';
import type { Position } from '../../../model/geometry';
import { buildLine, buildPoint, buildPolygon, buildSquareRing } from '../../../testing/factories';
import { getImportError, importContent } from '../../testing/importHelpers';

const RING = buildSquareRing([-119, 37], 1);
const LINE = buildLine([-119, 37], [-118, 38]);

function buildFeatureJson(geometry: unknown, properties: object = {}, crsName?: string) {
  const crs = crsName && { type: 'name', properties: { name: crsName } };
  return JSON.stringify({ type: 'Feature', geometry, properties, crs });
}

function buildCollectionJson(...features: string[]) {
  return `{"type":"FeatureCollection","features":[${features.join()}]}`;
}

async function importProperties(properties: object, geometry: unknown = buildPoint()) {
  return (await importContent(buildCollectionJson(buildFeatureJson(geometry, properties))))
    .features[0];
}

describe('syntax', () => {
  const feature = buildFeatureJson(LINE, { name: 'NaN // H-1', acres: 7 });

  test.each([
    ['a leading comment', `// 6" hose {\n${buildCollectionJson(feature, feature)}`],
    ['a comment between features', buildCollectionJson(feature, `/* } */${feature}`)],
    ['trailing commas', buildCollectionJson(feature, feature.replace(/\}$/, ',}'), '')],
    ['NaN as a value', buildCollectionJson(feature, feature.replace(':7', ':NaN'))],
    ['one feature on each line', `${feature}\r\n${feature}\r\n`],
    ['a Markdown code fence', ['```json', buildCollectionJson(feature, feature), '```'].join('\n')],
    ['nested collections', buildCollectionJson(feature, buildCollectionJson(feature))],
  ])('reads a file with %s', async (_description, json) => {
    const expected = { name: 'NaN // H-1', geometry: LINE };

    expect((await importContent(json)).features).toMatchObject([expected, expected]);
  });

  test('reports an ArcGIS query result that is incomplete', async () => {
    const json = `{"properties":{"exceededTransferLimit":true},"features":[${feature}]}`;

    expect((await importContent(json)).warnings).toEqual([
      'Read 1 layer that its server cut short: it ends at feature 1.',
    ]);
  });
});

describe('geometry', () => {
  test('reads a bare geometry', async () => {
    expect((await importContent(JSON.stringify(LINE))).coordinates).toEqual([LINE.coordinates]);
  });

  test('splits a geometry collection by kind', async () => {
    const geometries = [buildPolygon(RING), buildPoint(), buildPolygon(RING)];

    const { features } = await importContent(
      buildFeatureJson({ type: 'GeometryCollection', geometries }),
    );

    expect(features.map(({ geometry }) => geometry.type)).toEqual(['Point', 'MultiPolygon']);
  });

  test('keeps the elevation and drops a fourth value', async () => {
    const { coordinates } = await importContent(
      buildFeatureJson(buildPoint([-119, 37, 2100, 1e12])),
    );

    expect(coordinates).toEqual([[-119, 37, 2100]]);
  });

  test('reads an elevation of 0 as unknown', async () => {
    const { coordinates } = await importContent(buildFeatureJson(buildPoint([-119, 37, 0, 0])));

    expect(coordinates).toEqual([[-119, 37]]);
  });

  test('closes an open ring', async () => {
    const { coordinates } = await importContent(buildFeatureJson(buildPolygon(RING.slice(0, -1))));

    expect(coordinates).toEqual([[RING]]);
  });

  test('splits a line over the vertex limit into pieces that share a vertex', async () => {
    const path = Array.from({ length: 500_001 }, (_, index): Position => [index % 100, 1]);

    const { coordinates } = await importContent(
      buildFeatureJson({ type: 'LineString', coordinates: path }),
    );

    expect(coordinates.map(({ length }) => length)).toEqual([500_000, 2]);
  });

  test('reprojects by the crs member', async () => {
    const json = buildFeatureJson(buildPoint([500_000, 0]), {}, 'urn:ogc:def:crs:EPSG::32611');

    expect((await importContent(json)).coordinates).toEqual([
      [expect.closeTo(-117, 7), expect.closeTo(0, 7)],
    ]);
  });

  test('refuses an unknown coordinate system', async () => {
    const error = await getImportError(buildFeatureJson(buildPoint(), {}, 'EPSG:999999'));

    expect(error.message).toContain('EPSG:999999');
  });

  test.each([
    [null, 'Skipped 1 item with no coordinates: Feature 2.'],
    [
      buildPoint([37, -119]),
      'Skipped 1 item with unreadable or out-of-range coordinates: Feature 2.',
    ],
    [
      { type: 'Point', coordinates: [null, ''] },
      'Skipped 1 item with unreadable or out-of-range coordinates: Feature 2.',
    ],
    [buildLine([-119, 37]), 'Skipped 1 line with fewer than 2 points: Feature 2.'],
    [
      buildPolygon(RING.slice(0, 2), RING),
      'Skipped 1 polygon outline with fewer than 3 points: Feature 2.',
    ],
  ])('skips %j and reports it', async (geometry, expectedWarning) => {
    const result = await importContent(
      buildCollectionJson(buildFeatureJson(LINE), buildFeatureJson(geometry)),
    );

    expect(result).toMatchObject({ coordinates: [LINE.coordinates], warnings: [expectedWarning] });
  });
});

describe('properties', () => {
  test('reads text that holds braces, quotes and backslashes', async () => {
    expect(await importProperties({ name: '}"{ \\' })).toMatchObject({ name: '}"{ \\' });
  });

  test('maps the NWCG Event schema', async () => {
    const feature = await importProperties({
      FeatureCategory: 'Division Break',
      Label: 'Div A',
      Comments: 'At the saddle',
      Angle: -45,
      CreateDate: 1_786_000_000_000,
      RepairStatus: 'Repair Needed',
      CpxName: null,
    });

    expect(feature).toMatchObject({
      symbolCode: 'division-break',
      name: 'Div A',
      notes: 'At the saddle',
      rotationDeg: 315,
      createdAt: 1_786_000_000_000,
    });
    expect(feature?.attributes).toEqual({ RepairStatus: 'Repair Needed' });
  });

  test('does not name an unlabeled symbol after its incident', async () => {
    const feature = await importProperties({
      FeatureCategory: 'Helispot',
      IncidentName: 'Ridge 4',
    });

    expect(feature?.name).toBe('');
  });

  test('reads the null marker of ArcGIS as no value', async () => {
    expect(await importProperties({ Label: '<Null>' })).toMatchObject({ name: '' });
  });

  test('keeps an unknown category as an attribute', async () => {
    const attributes = { FeatureCategory: 'Espresso Stand' };

    expect(await importProperties(attributes)).toMatchObject({ symbolCode: null, attributes });
  });

  test('reads a polygon with a fire name as a fire perimeter', async () => {
    const feature = await importProperties({ incid_name: 'RIDGE' }, buildPolygon(RING));

    expect(feature).toMatchObject({ name: 'RIDGE', symbolCode: 'wildfire-daily-fire-perimeter' });
  });

  test.each(['#f00', 'ff0000', 'Red', 'rgba(255,0,0,0.5)'])(
    'reads the color %s',
    async (stroke) => {
      expect((await importProperties({ stroke }, LINE))?.color).toBe('#FF0000');
    },
  );

  test('keeps the whole of an overlong name in the notes', async () => {
    const name = 'x'.repeat(250);

    expect(await importProperties({ name })).toMatchObject({
      name: name.slice(0, 200),
      notes: name,
    });
  });

  test.each([
    [{ DeleteThis: 'Yes - Editing Mistake' }, 'flagged-deleted'],
    [{ DeleteThis: 'No', GDB_TO_DATE: 1_786_000_000_000 }, 'superseded'],
    [{ DeleteThis: 'No', GDB_TO_DATE: '9999-12-31T23:59:59Z' }, null],
    [{ DeleteThis: 'No', GDB_TO_DATE: null }, null],
    [{ DeleteThis: 'No', GDB_TO_DATE: 'None' }, null],
  ])('gives %j the exclusion reason %s', async (properties, exclusionReason) => {
    const { candidates } = await importContent(buildFeatureJson(buildPoint(), properties));

    expect(candidates).toMatchObject([{ exclusionReason }]);
  });
});
