import { expect, test, type Page } from '@playwright/test';
import { expectAccessibleControls } from './accessibility';
import { setMapDrawing } from './mapDrawing';

export function pressControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Signs in from the Incidents tab, and returns to it. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await pressControl(page, 'Sign in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressControl(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Incidents' })).toBeVisible();
}

/** Waits until every map on screen has stopped moving and drawn its tiles. */
export async function waitForMaps(page: Page) {
  // A map starts to load a few frames after the action that changes it.
  await page.waitForTimeout(400);
  await expect(page.locator('.maplibregl-map[aria-busy=true]:visible')).toHaveCount(0, {
    timeout: 60_000,
  });
}

/** Takes a screenshot in which the maps are drawn. */
export async function takeScreenshot(page: Page, options?: Parameters<Page['screenshot']>[0]) {
  await waitForMaps(page);
  await setMapDrawing(page, true);
  await waitForMaps(page);
  const screenshot = await page.screenshot(options);
  await setMapDrawing(page, false);
  return screenshot;
}

/** Saves screenshots/<variant>/<name>.png, and checks the controls on screen. */
export async function captureScreen(page: Page, name: string, [mouseX, mouseY] = [0, 0]) {
  await page.mouse.move(mouseX, mouseY);
  await takeScreenshot(page, { path: `screenshots/${test.info().project.name}/${name}.png` });
  await expectAccessibleControls(page, name);
}
