import { expect, type Page } from '@playwright/test';
import { formatCoordinates } from '@wildland/core/coordinates/formatCoordinates';
import { buildPoint } from '@wildland/core/testing/factories';
import { getOffsetPosition, ORIGIN } from '@wildland/core/testing/locationFactories';
import { pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';
import { moveDevice } from '../browser/moveDevice';

/** Returns a list that receives the address of each sound once it has started to play. */
async function recordSounds(page: Page) {
  const soundUrls: string[] = [];
  await page.exposeFunction('recordSound', (url: string) => soundUrls.push(url));
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      await play.call(this);
      Reflect.get(window, 'recordSound')(this.src);
    };
  });
  return soundUrls;
}

test('acceptance 6: entering a 100 m zone alerts once, and moving to 90 m and back does not', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [
    { name: 'Snag', geometry: buildPoint(ORIGIN), alertRadiusM: 100 },
  ]);
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    position: getOffsetPosition(300),
  });
  const soundUrls = await recordSounds(page);

  await moveDevice(page, getOffsetPosition(80));
  await expect.poll(() => soundUrls).toHaveLength(1);
  await pressControl(page, 'Dismiss alert');
  for (const position of [getOffsetPosition(90), getOffsetPosition(80)]) {
    await moveDevice(page, position);
    await expect(page.getByText(formatCoordinates(position, 'ddm').slice(-7))).toBeVisible();
  }

  await expect(page.getByRole('button', { name: 'Proximity alert: Snag' })).toBeHidden();
  expect(soundUrls).toEqual([expect.stringContaining('proximity')]);
});

test('acceptance 12: the distance falls from 500 m, and the arrival sound plays within 10 m', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [{ name: 'Meadow', geometry: buildPoint(ORIGIN) }]);
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    position: getOffsetPosition(500),
  });
  const soundUrls = await recordSounds(page);
  for (const name of ['More', 'Guide me', /^Meadow/]) await pressControl(page, name);
  await expect(page.getByLabel('Distance 1,640 ft')).toBeVisible();

  await moveDevice(page, getOffsetPosition(11));
  await expect(page.getByLabel('Distance 36 ft')).toBeVisible();
  expect(soundUrls).toEqual([]);
  await moveDevice(page, getOffsetPosition(9));

  await expect.poll(() => soundUrls).toEqual([expect.stringContaining('arrival')]);
});
