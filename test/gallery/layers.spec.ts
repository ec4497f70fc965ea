import { expect } from '@playwright/test';
import { buildPoint } from '@wildland/core/testing/factories';
import { captureScreen, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';
import type { TestClient } from '../support/TestClient';

/** Without the demo's walking members, who would keep the map redrawing during a download. */
async function createDeviceOptions(server: TestClient) {
  const incident = await server.createIncident();
  const geometry = buildPoint();
  await server.addFeatures(incident, [{ name: 'Anchor point', geometry }]);
  return { user: incident.owner, incidentName: incident.name };
}

test('layers and overlays', async ({ server, openDevice }) => {
  const page = await openDevice(await createDeviceOptions(server));

  async function toggleOverlays(...names: string[]) {
    await pressControl(page, 'Layers');
    for (const name of names) await pressControl(page, name, 'switch');
  }

  await toggleOverlays('Elevation', 'Slope');
  await captureScreen(page, 'layers');
  await pressControl(page, 'Close');
  await captureScreen(page, 'layers-slope');
  await toggleOverlays('Elevation', 'Slope', 'Grid', 'Private', 'Public land');
  await captureScreen(page, 'layers-legends');
  await pressControl(page, 'Close');
  await captureScreen(page, 'layers-land');
  await toggleOverlays('Grid', 'Private', 'Public land', 'Rings');
  await pressControl(page, /^Waiting for a GPS fix/);
  await pressControl(page, 'Feature', 'radio');
  await captureScreen(page, 'layers-rings-center');
  await pressControl(page, /Anchor point/);
  await captureScreen(page, 'layers-rings');
});

test('base maps', async ({ server, openDevice }) => {
  const page = await openDevice(await createDeviceOptions(server));
  await pressControl(page, 'Layers');
  await pressControl(page, 'Hillshade', 'switch');
  await pressControl(page, 'See all 12');
  await pressControl(page, 'Forest Service, USFS', 'radio');
  await captureScreen(page, 'layers-base-maps');
  await pressControl(page, 'Close');
  await captureScreen(page, 'layers-forest-service');
});

test('layers without a subscription', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Map', 'tab');
  await pressControl(page, 'Layers');
  await captureScreen(page, 'layers-locked');
  await pressControl(page, /^Offline maps/);
  await captureScreen(page, 'offline-maps-empty');
  await pressControl(page, 'Download an area');
  await captureScreen(page, 'offline-too-large');
  await pressControl(page, 'Close');
  await page.context().setOffline(true);
  await page.getByTestId('map-canvas').click({ button: 'right' });
  await page.getByText(/^No elevation data/).waitFor();
  await captureScreen(page, 'offline-no-elevation');
});

test('offline maps', async ({ server, openDevice }) => {
  const page = await openDevice(await createDeviceOptions(server));
  await pressControl(page, 'Layers');
  await pressControl(page, 'Download this area');
  await pressControl(page, 'Basic', 'radio');
  await captureScreen(page, 'offline-download');
  await pressControl(page, 'Download');
  await captureScreen(page, 'offline-downloading');
  await expect(page.getByText('Downloading maps')).toBeHidden({ timeout: 90_000 });
  await page.context().setOffline(true);
  await pressControl(page, 'Layers');
  await pressControl(page, 'Download this area');
  await pressControl(page, 'Download');
  await pressControl(page, 'Layers');
  await pressControl(page, /^Offline maps/);
  await captureScreen(page, 'offline-maps');
  await pressControl(page, /^Rename Area 2/);
  await captureScreen(page, 'offline-rename');
  await pressControl(page, 'Save');
  await pressControl(page, 'Show');
  await captureScreen(page, 'offline-coverage');
});
