import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import type { Feature } from '../../model/feature';
import {
  buildFeature,
  buildLine,
  buildPoint,
  buildPolygon,
  buildSquareRing,
} from '../../testing/factories';
import { FakeClock } from '../../testing/FakeClock';
import type { ExportFormat } from './exportDocument';
import { exportFeatures } from './exportFeatures';
import { getExportFileName } from './exportFileName';
import type { SymbolImages } from './writeKmz';

const incident = { name: 'Cañón ridge 4', number: 'CA-YNP-000084' };
const TIME_MS = new Date(2026, 7, 15, 14, 32).getTime();

function exportFeature(
  fields: Partial<Feature>,
  format: ExportFormat,
  symbolImages?: SymbolImages,
) {
  return exportFeatures({ incident, features: [buildFeature(fields)] }, format, {
    clock: new FakeClock(),
    symbolImages,
  });
}

async function exportGeoJsonFeature(fields: Partial<Feature>) {
  return JSON.parse(strFromU8(await exportFeature(fields, 'geojson'))).features[0];
}

test('writes the NWCG Event attributes to GeoJSON', async () => {
  const { properties } = await exportGeoJsonFeature({
    name: 'DP-20',
    symbolCode: 'drop-point',
    captureMethod: 'gps',
    geometry: buildPoint([-147.60437, 64.84052]),
  });

  expect(properties).toMatchObject({
    IncidentName: incident.name,
    FeatureCategory: 'Drop Point',
    Label: 'DP-20',
    MapMethod: 'Phone/Tablet',
    DeleteThis: 'No',
    LatWGS84_DDM: "64° 50.431' N",
    LongWGS84_DDM: "147° 36.262' W",
  });
});

test('never marks a feature as approved for publication', async () => {
  const { properties } = await exportGeoJsonFeature({
    attributes: { FeatureStatus: 'Approved', FeatureAccess: 'Public' },
  });

  expect(properties).toMatchObject({ FeatureStatus: 'Proposed', FeatureAccess: 'Incident' });
});

test('winds a GeoJSON outer ring counterclockwise', async () => {
  const ring = buildSquareRing([-119, 37], 1);

  const { geometry } = await exportGeoJsonFeature({ geometry: buildPolygon([...ring].reverse()) });

  expect(geometry).toEqual(buildPolygon(ring));
});

test('escapes a formula in CSV', async () => {
  const csv = strFromU8(await exportFeature({ name: '=1+1' }, 'csv'));

  expect(csv).toContain(`\r\n"'=1+1",`);
});

test('does not escape a negative longitude in CSV', async () => {
  const csv = strFromU8(await exportFeature({ geometry: buildPoint([-119, 37]) }, 'csv'));

  expect(csv).toContain(',37,-119,');
});

test('escapes notes for the HTML balloon of a KML viewer', async () => {
  const kml = strFromU8(await exportFeature({ notes: '<b>' }, 'kml'));

  expect(kml).toContain('<description>&amp;lt;b&amp;gt;</description>');
});

test('embeds the icon of a symbol in KMZ', async () => {
  const uri = 'data:image/png;base64,AQID';

  const files = unzipSync(
    await exportFeature({ symbolCode: 'helispot' }, 'kmz', { helispot: { uri } }),
  );

  expect(files['icons/helispot.png']).toEqual(Uint8Array.of(1, 2, 3));
  expect(strFromU8(files['doc.kml'])).toContain('<href>icons/helispot.png</href>');
});

test('names a file by the NWCG standard', () => {
  const fileName = getExportFileName({ incident, features: [buildFeature()] }, 'gpx', TIME_MS);

  expect(fileName).toBe('20260815_1432_CanonRidge4_CAYNP000084_GPS_pnt.gpx');
});

test('omits the geometry suffix from the name of a file with several kinds', () => {
  const features = [buildFeature(), buildFeature({ geometry: buildLine([0, 0], [1, 1]) })];

  expect(getExportFileName({ incident: null, features }, 'kml', TIME_MS)).toBe(
    '20260815_1432_MyMap_Event.kml',
  );
});
