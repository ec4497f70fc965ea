import { getDestination } from '@wildland/core/geo/sphere';
import { buildPoint } from '@wildland/core/testing/factories';
import { DEMO_USERS } from '../../dev/demoIncident';
import { RED_FLAG_POSITION } from '../../dev/server/fakeLiveFire';
import { captureScreen, pressControl, waitForMaps } from '../browser/actions';
import { openFeatureList } from '../browser/editorActions';
import { test } from '../browser/fixtures';
import { moveDevice } from '../browser/moveDevice';
import { DEMO_DEVICE } from './demoDevice';

test('map of an incident', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await captureScreen(page, 'map');
  await pressControl(page, 'More');
  await captureScreen(page, 'map-more');
  await pressControl(page, 'Less');
  await page.context().setOffline(true);
  await pressControl(page, 'Mark');
  await captureScreen(page, 'map-offline');
});

test('map of a viewer without a GPS fix', async ({ openDevice }) => {
  const page = await openDevice({ ...DEMO_DEVICE, user: DEMO_USERS.medic, position: undefined });
  await captureScreen(page, 'map-viewer');
});

test('map with an alert and several notices', async ({ server, openDevice }) => {
  const incident = await server.createIncident({ name: 'Sentinel Dome Lightning Complex' });
  await server.addFeatures(incident, [
    { symbolCode: 'drop-point', geometry: buildPoint(RED_FLAG_POSITION) },
  ]);
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    position: RED_FLAG_POSITION,
  });
  await page.getByText(/^Red Flag Warning/).waitFor();
  await openFeatureList(page);
  for (const name of ['Categories', 'Hide Drop Point', 'Close', 'Back']) {
    await pressControl(page, name);
  }
  await waitForMaps(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'map-notices');
  await pressControl(page, /Offline —/);
  await captureScreen(page, 'map-notice-list');
  await pressControl(page, 'Close');
  const dismissButton = page.getByRole('button', { name: 'Dismiss' });
  while (await dismissButton.isVisible()) await dismissButton.click();
  await captureScreen(page, 'map-notices-dismissed');
});

test('map with everything that floats on it', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  const geometry = buildPoint(getDestination(RED_FLAG_POSITION, 0, 60));
  await server.addFeatures(incident, [
    { name: 'Burning snag', symbolCode: 'hazard-tree', geometry, alertRadiusM: 100 },
  ]);
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    position: getDestination(RED_FLAG_POSITION, 180, 200),
  });
  await pressControl(page, 'Layers');
  for (const name of ['Slope', 'Official fires', 'Satellite heat']) {
    await pressControl(page, name, 'switch');
  }
  await pressControl(page, 'Close');
  await captureScreen(page, 'map-overlay-keys');
  await moveDevice(page, RED_FLAG_POSITION);
  await page.getByRole('button', { name: 'Dismiss alert' }).waitFor();
  await captureScreen(page, 'map-alerts');
  await openFeatureList(page);
  await captureScreen(page, 'alert-above-screen');
  await pressControl(page, 'Back');
  await pressControl(page, 'Line');
  await captureScreen(page, 'map-alerts-drawing');
});

test('unknown link', async ({ openDevice }) => {
  const page = await openDevice();
  await page.goto('/no-such-screen');
  await captureScreen(page, 'not-found');
});

test('second tab', async ({ openDevice }) => {
  const page = await (await openDevice()).context().newPage();
  await page.goto('/');
  await captureScreen(page, 'other-tab');
});
