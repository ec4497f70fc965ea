import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { buildPoint } from '@wildland/core/testing/factories';
import { pressControl } from '../browser/actions';
import { chooseFile, openMoreAction } from '../browser/fileActions';
import { test } from '../browser/fixtures';
import {
  buildWaypointsGpx,
  PERIMETER_AREA_TEXT,
  PERIMETER_GEOJSON,
} from '../support/importSamples';

async function expectFramedPerimeter(page: Page) {
  await expect(async () => {
    await page.mouse.click(195, 367);
    await expect(page.getByLabel(`Area ${PERIMETER_AREA_TEXT}`)).toBeVisible({ timeout: 1000 });
  }).toPass();
}

test('an imported perimeter shows its acres on both devices', async ({ server, openDevice }) => {
  const incident = await server.createIncident();
  const ownerPage = await openDevice({ user: incident.owner, incidentName: incident.name });
  const memberPage = await openDevice({
    user: await server.addMember(incident, 'editor'),
    incidentName: incident.name,
  });

  await openMoreAction(ownerPage, 'Import');
  await chooseFile(ownerPage, 'perimeter.geojson', PERIMETER_GEOJSON);
  await pressControl(ownerPage, 'Add 1 feature');

  await expectFramedPerimeter(ownerPage);
  await expectFramedPerimeter(memberPage);
});

test('a file dropped on any screen opens its preview', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Tools', 'tab');
  const dataTransfer = await page.evaluateHandle((gpx) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([gpx], 'spots.gpx'));
    return transfer;
  }, buildWaypointsGpx(12));

  await page.getByRole('heading', { name: 'Tools' }).dispatchEvent('drop', { dataTransfer });

  await expect(page.getByRole('button', { name: 'Add 12 features' })).toBeVisible();
});

test('an export downloads under its standard name, with symbol icons', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [{ geometry: buildPoint(), symbolCode: 'helispot' }]);
  const page = await openDevice({ user: incident.owner, incidentName: incident.name });
  await openMoreAction(page, 'Export');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, 'Export KMZ'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^\d{8}_\d{4}_Ridge4_Event_pnt\.kmz$/);
  expect(await readFile(await download.path(), 'latin1')).toContain('icons/helispot.png');
});
