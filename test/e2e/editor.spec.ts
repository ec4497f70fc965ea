import { expect } from '@playwright/test';
import { buildPoint } from '@wildland/core/testing/factories';
import { pressControl, waitForMaps } from '../browser/actions';
import { getCenter, tapMap } from '../browser/editorActions';
import { test } from '../browser/fixtures';
import { getFeatures } from '../support/TestClient';

const dropPoint = { name: 'DP-20', symbolCode: 'drop-point', geometry: buildPoint() };

test('acceptance 4: a polygon drawn offline goes from pending to synced and shows its area', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [dropPoint]);
  const page = await openDevice({ user: incident.owner, incidentName: incident.name });
  await waitForMaps(page);
  await page.context().setOffline(true);
  await pressControl(page, 'Polygon');
  // The map opens at zoom 14, where these legs of 200 points are 755 m long.
  await tapMap(page, [100, 400], [300, 400], [300, 200]);
  await pressControl(page, 'Done');
  await pressControl(page, 'Edit');
  await expect(page.getByText('Pending').filter({ visible: true })).toBeVisible();

  await page.context().setOffline(false);

  await expect(page.getByText('Synced').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel('Area 70.4 ac').filter({ visible: true })).toBeVisible();
  expect(getFeatures(await server.postSync(incident.owner)).map(({ name }) => name)).toContain(
    'Polygon 1',
  );
});

test('in landscape, the crosshair starts on the center of the map, beside the side panel', async ({
  openDevice,
}) => {
  const page = await openDevice({ viewport: { width: 844, height: 390 } });
  await pressControl(page, 'Map', 'tab');
  const coordinates = page.getByText(/^N\s\d+°/);
  const expectedText = await coordinates.innerText();

  await pressControl(page, 'Symbol');
  await page.getByRole('dialog').getByRole('button', { name: 'Spot Fire' }).first().click();

  // The rail and the panel cover the first 435 points.
  const expectedCenter = [expect.closeTo((435 + 844) / 2, 0), 195];
  await expect.poll(() => getCenter(page.getByTestId('reticle'))).toEqual(expectedCenter);
  expect(await getCenter(page.locator('.maplibregl-interactive canvas'))).toEqual(expectedCenter);
  await expect(coordinates).toHaveText(expectedText);
});
