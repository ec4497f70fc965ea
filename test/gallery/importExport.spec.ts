import { expect } from '@playwright/test';
import { getDestination } from '@wildland/core/geo/sphere';
import { buildLine, buildPoint, buildPolygon } from '@wildland/core/testing/factories';
import { captureScreen, fillField, pressControl } from '../browser/actions';
import { chooseFile, openMoreAction } from '../browser/fileActions';
import { test } from '../browser/fixtures';
import { buildGeoJson } from '../support/importSamples';
import { DEMO_DEVICE } from './demoDevice';

function buildEventGeoJson() {
  const getPosition = (bearingDeg: number, scale: number) => {
    const lobes = 300 * Math.sin(bearingDeg / 19.1) + 90 * Math.sin(bearingDeg / 5.2);
    return getDestination(DEMO_DEVICE.position, bearingDeg, (1500 + lobes) * scale);
  };
  const buildArc = (length: number, scale: number) =>
    Array.from({ length }, (_, index) => getPosition(index * 3, scale));
  return buildGeoJson(
    [buildPolygon(buildArc(120, 1)), { FeatureCategory: 'Wildfire Daily Fire Perimeter' }],
    [buildLine(...buildArc(40, 1.25)), { FeatureCategory: 'Completed Dozer Line' }],
    [buildPoint(getPosition(270, 2)), { FeatureCategory: 'Drop Point', Label: 'DP-20' }],
    [buildPoint(getPosition(110, 2)), { FeatureCategory: 'Helispot', Label: 'H-3' }],
    [buildPoint(getPosition(115, 2)), { FeatureCategory: 'Helispot', GDB_TO_DATE: '2026-08-14' }],
    [buildPoint(getPosition(200, 2)), { FeatureCategory: 'Hazard', DeleteThis: 'Yes' }],
    [buildPoint([0, 0]), { FeatureCategory: 'Water Source' }],
    [null, { Label: 'Div B' }],
  );
}

test('import of an event file', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  const page = await openDevice({ user: incident.owner, incidentName: incident.name });
  await openMoreAction(page, 'Import');
  await captureScreen(page, 'import');
  await chooseFile(page, '20260815_0600_Ridge4_Event.geojson', buildEventGeoJson());
  await expect(page.getByRole('button', { name: 'Add 4 features' })).toBeEnabled();
  await captureScreen(page, 'import-preview');
  await pressControl(page, /^Add to/);
  await captureScreen(page, 'import-destination');
  await pressControl(page, incident.name, 'radio');
  await pressControl(page, /^Features/);
  await captureScreen(page, 'import-features');
  await pressControl(page, 'Done');
  await pressControl(page, 'Add 4 features');
  await captureScreen(page, 'import-added');
  await openMoreAction(page, 'Import');
  await expect(page.getByText('Added 4 features')).toBeHidden();
  await captureScreen(page, 'import-last');
});

test('import of a table', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await openMoreAction(page, 'Import');
  await chooseFile(page, 'spots.gpx', '<gpx><wpt lat="37.7"');
  await captureScreen(page, 'import-unreadable');
  const crs = { properties: { name: 'LOCAL_CS["Timber_Sale_Grid",UNIT["Foot",0.3048]]' } };
  await chooseFile(page, 'units.geojson', JSON.stringify({ ...buildPoint(), crs }));
  await expect(page.getByText(/uses a local grid/)).toBeVisible();
  await captureScreen(page, 'import-unsupported-crs');
  await chooseFile(
    page,
    'helispots.csv',
    'Site,North,West\nH-1,37 44.212,119 30.871\nH-2,37 45.010,119 29.400',
  );
  await pressControl(page, /^Latitude/);
  await captureScreen(page, 'import-column-choice');
  await pressControl(page, 'North', 'radio');
  await captureScreen(page, 'import-columns');
  await pressControl(page, /^Longitude/);
  await pressControl(page, 'West', 'radio');
  await pressControl(page, 'Preview');
  await expect(page.getByRole('button', { name: 'Add 2 features' })).toBeEnabled();
  await captureScreen(page, 'import-table-preview');
  await pressControl(page, /^Choose a symbol/);
  await page.getByLabel('Search symbols').fill('helispot');
  await pressControl(page, 'Helispot');
  await captureScreen(page, 'import-symbol-chosen');
});

test('import from a link', async ({ server, openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  const url = `${server.url}/20260815_GraniteCreek_IR.kmz`;
  const pendingRoutes = [];
  await page.route(url, (route) => void pendingRoutes.push(route));
  await openMoreAction(page, 'Import');
  await pressControl(page, 'Scan QR code');
  await captureScreen(page, 'import-scan');
  await pressControl(page, 'Close');
  await pressControl(page, 'From a link');
  await pressControl(page, 'Download');
  await captureScreen(page, 'import-link');
  await fillField(page, 'Link', url);
  await pressControl(page, 'Download');
  await captureScreen(page, 'import-downloading');
  await pendingRoutes[0].abort();
  await captureScreen(page, 'import-download-failed');
});

test('export', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await openMoreAction(page, 'Export');
  await captureScreen(page, 'export');
  await pressControl(page, /^From/);
  await pressControl(page, 'My map', 'radio');
  await captureScreen(page, 'export-personal');
});
