import { expect } from '@playwright/test';
import { buildPoint } from '@wildland/core/testing/factories';
import { pressControl, waitForMaps } from '../browser/actions';
import { dragMouse, tapMap } from '../browser/editorActions';
import { test } from '../browser/fixtures';

test('a line drawn and adjusted by mouse and keyboard survives a reload before it is saved', async ({
  server,
  openDevice,
}) => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [{ geometry: buildPoint() }]);
  const page = await openDevice({
    user: incident.owner,
    incidentName: incident.name,
    viewport: { width: 1000, height: 560 },
  });
  await waitForMaps(page);
  await page.keyboard.press('l');
  await tapMap(page, [600, 250], [700, 250]);
  await page.keyboard.press('v');
  await expect(page.locator('.maplibregl-interactive canvas')).toHaveCSS('cursor', 'move');
  await dragMouse(page, [700, 250], [800, 250]);
  await waitForMaps(page);

  await page.reload();

  // The map opens at zoom 14, where 200 points are 755 m.
  await expect(page.getByLabel('Length 2,476 ft')).toBeVisible();
});

test('the map and its buttons respond to the pointer and the keyboard', async ({ openDevice }) => {
  const page = await openDevice({ viewport: { width: 1000, height: 560 } });
  await pressControl(page, 'Map', 'tab');
  const button = page.getByRole('button', { name: 'Zoom in' });
  await expect(page.getByText('200 mi')).toBeVisible();

  await button.hover();
  await expect(button).toHaveCSS('background-image', /gradient/);
  await expect(page.getByRole('tooltip')).toHaveText('Zoom in+');

  await button.press('+');
  await expect(button).toHaveCSS('outline-style', 'solid');
  await expect(page.getByText('100 mi')).toBeVisible();

  const readout = page.getByRole('button', { name: 'Map center' });
  const previousText = await readout.textContent();
  await button.press('ArrowLeft');
  await expect.poll(() => readout.textContent()).not.toBe(previousText);
});

test('a reload in night red shows no background but red and black', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Night red', 'radio');
  await pressControl(page, 'Tools', 'tab');
  const backgrounds = new Set<string>();
  await page.exposeFunction('reportBackgrounds', (colors: string[]) => {
    for (const color of colors) backgrounds.add(color);
  });
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const elements = [...document.querySelectorAll('html, body, div')];
      globalThis.reportBackgrounds(
        elements.map((element) => getComputedStyle(element).backgroundColor),
      );
    }).observe(document, { childList: true, subtree: true });
  });

  await page.reload();
  await page.getByRole('heading', { name: 'Tools' }).waitFor();

  expect(backgrounds).toContain('rgb(0, 0, 0)');
  const getGreen = (color: string) => Number(color.split(',')[1]);
  expect([...backgrounds].filter((color) => getGreen(color) > 64)).toEqual([]);
});
