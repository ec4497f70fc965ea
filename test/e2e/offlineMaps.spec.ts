import { expect, type Page } from '@playwright/test';
import { buildPoint } from '@wildland/core/testing/factories';
import sharp from 'sharp';
import { pressControl, takeScreenshot } from '../browser/actions';
import { test } from '../browser/fixtures';

/** A part of the map with no control and no feature on it. */
const BARE_MAP_AREA = { x: 60, y: 170, width: 200, height: 100 };

/** 0 for the map's plain background. */
async function measureMapContrast(page: Page) {
  const { channels } = await sharp(await takeScreenshot(page, { clip: BARE_MAP_AREA })).stats();
  return channels[0].stdev;
}

test('a downloaded area shows its map and slope after a restart without a network', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [{ geometry: buildPoint() }]);
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    serviceWorkers: 'allow',
  });
  await pressControl(page, 'Layers');
  await pressControl(page, 'Download this area');
  await pressControl(page, 'Basic', 'radio');
  await pressControl(page, 'Download');
  await pressControl(page, 'Layers');
  await expect(page.getByText('Maps and elevation cover every feature')).toBeVisible({
    timeout: 90_000,
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.reload();

  await expect(page.getByText('Offline — changes saved locally.')).toBeVisible();
  await expect.poll(() => measureMapContrast(page)).toBeGreaterThan(5);
  await page.mouse.click(BARE_MAP_AREA.x + 80, BARE_MAP_AREA.y, { button: 'right' });
  await expect(page.getByLabel(/^Slope \d+% \d+°$/)).toBeVisible();
});
