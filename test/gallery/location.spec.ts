import { expect } from '@playwright/test';
import { getDestination } from '@wildland/core/geo/sphere';
import { DEMO_USERS } from '../../dev/demoIncident';
import { setEntitlementEndpoint } from '../../dev/devBillingEndpoints';
import { findDemoRoute } from '../../dev/server/seed/demoRoutes';
import { captureScreen, pressControl, waitForMaps } from '../browser/actions';
import { test } from '../browser/fixtures';
import { moveDevice } from '../browser/moveDevice';
import { DEMO_DEVICE } from './demoDevice';

test('sharing and heading-up mode', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await moveDevice(page, DEMO_DEVICE.position, 30);
  await captureScreen(page, 'location-members');
  await pressControl(page, 'Share location');
  await pressControl(page, 'Share my location', 'switch');
  await expect(page.getByText(/^Sent/)).toBeVisible();
  await captureScreen(page, 'location-sharing');
  await pressControl(page, 'Share my location', 'switch');
  for (const name of ['Close', 'Locate me', 'Turn the map with me']) await pressControl(page, name);
  await moveDevice(page, DEMO_DEVICE.position, 30);
  await captureScreen(page, 'location-heading-up');
  await page.goto('/location');
  await captureScreen(page, 'location-settings');
  await page.goto('/location/background');
  await captureScreen(page, 'location-background');
});

test('an expired subscription and an empty map', async ({ server, openDevice }) => {
  const incident = await server.createIncident({ name: 'North Fork Feather River Canyon Complex' });
  const user = incident.owner;
  const page = await openDevice({ ...DEMO_DEVICE, user, incidentName: incident.name });
  await pressControl(page, 'Share location');
  await server.postRequest(user, setEntitlementEndpoint, { status: 'expired' });
  await expect(page.getByText('Sharing needs a subscription')).toBeVisible();
  await captureScreen(page, 'location-sharing-locked');
  for (const name of ['Close', 'More', 'Guide me']) await pressControl(page, name);
  await captureScreen(page, 'guide-me-destinations-empty');
  for (const name of ['Close', 'More', 'Record track', 'Finish']) await pressControl(page, name);
  await captureScreen(page, 'track-save-empty');
  await page.goto('/alerts');
  await captureScreen(page, 'alert-zones-empty');
});

test('member marker', async ({ openDevice }) => {
  const page = await openDevice({
    ...DEMO_DEVICE,
    position: getDestination(DEMO_USERS.lookout.startPosition, 0, 25),
  });
  await pressControl(page, 'Locate me');
  await waitForMaps(page);
  const canvas = await page.locator('.maplibregl-canvas:visible').boundingBox();
  await page.mouse.click(canvas.x + canvas.width / 2, canvas.y + canvas.height / 2);
  await expect(page.getByRole('heading', { name: 'LOOKOUT 1' })).toBeVisible();
  await captureScreen(page, 'location-member');
});

test('guide me', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await pressControl(page, 'More');
  await pressControl(page, 'Guide me');
  await captureScreen(page, 'guide-me-destinations');
  await pressControl(page, /^Meadow/);
  await moveDevice(page, DEMO_DEVICE.position, 302);
  await captureScreen(page, 'guide-me');
  await pressControl(page, 'Show map');
  await captureScreen(page, 'guide-me-map');
  await pressControl(page, /^Meadow.*° T/);
  await moveDevice(page, getDestination(findDemoRoute('Meadow')[0], 150, 6), 330);
  await captureScreen(page, 'guide-me-arrived');
});

test('guide me to a member without the permission', async ({ openDevice }) => {
  const page = await openDevice({ ...DEMO_DEVICE, user: DEMO_USERS.medic, position: undefined });
  await captureScreen(page, 'location-no-permission');
  for (const name of ['More', 'Guide me', /^LOOKOUT 1/]) await pressControl(page, name);
  await captureScreen(page, 'guide-me-no-permission');
});

test('proximity alerts', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await moveDevice(page, getDestination(findDemoRoute('Burning snag')[0], 200, 55), 20);
  await pressControl(page, 'Locate me');
  await captureScreen(page, 'alert-banner');
  await page.goto('/alerts');
  await captureScreen(page, 'alert-zones');
  await pressControl(page, 'Log', 'radio');
  await captureScreen(page, 'alert-log');
});

test('track recording', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await pressControl(page, 'More');
  await pressControl(page, 'Record track');
  await expect(page.getByRole('heading', { name: 'Recording track' })).toBeVisible();
  for (let bearingDeg = 0; bearingDeg < 330; bearingDeg += 15) {
    const radiusM = 70 + 12 * Math.sin(bearingDeg / 19);
    await moveDevice(
      page,
      getDestination(DEMO_DEVICE.position, bearingDeg, radiusM),
      (bearingDeg + 90) % 360,
    );
    await page.waitForTimeout(500);
  }
  await captureScreen(page, 'track-recording');
  await pressControl(page, 'Close');
  await captureScreen(page, 'track-banner');
  await pressControl(page, /^Recording/);
  await pressControl(page, 'Finish');
  await captureScreen(page, 'track-save-polygon');
  await pressControl(page, 'Line', 'radio');
  await captureScreen(page, 'track-save-line');
});
