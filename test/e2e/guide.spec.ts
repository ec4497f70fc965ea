import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { fillField, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';

/** The green channel of the night red text color, #FF2A1A. */
const MAX_NIGHT_GREEN_OR_BLUE = 0x2a;

async function measureMaxGreenOrBlue(page: Page): Promise<number> {
  const [, green, blue] = (await sharp(await page.screenshot()).stats()).channels;
  return Math.max(green.max, blue.max);
}

test('acceptance 1: the guide works offline, and keeps font step 5 and night red', async ({
  openDevice,
}) => {
  const page = await openDevice({ serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await pressControl(page, 'Guide', 'tab');
  await pressControl(page, 'Text size and colors');
  await pressControl(page, 'Text size 5', 'radio');
  await pressControl(page, 'Night red', 'radio');
  await pressControl(page, 'Close');
  expect(await measureMaxGreenOrBlue(page)).toBeLessThanOrEqual(MAX_NIGHT_GREEN_OR_BLUE);

  await page.reload();
  await fillField(page, 'Search the guide', 'safety zone');
  await page.getByRole('button', { name: 'Page' }).first().click();

  await expect(page.getByRole('heading', { name: 'Safety Zones' })).toBeVisible();
  await expect(page.getByText(/^A safety zone is/).filter({ visible: true })).toHaveCSS(
    'font-size',
    '28px',
  );
  expect(await measureMaxGreenOrBlue(page)).toBeLessThanOrEqual(MAX_NIGHT_GREEN_OR_BLUE);
});

test('a search match stays on screen when the font step changes', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Guide', 'tab');
  await fillField(page, 'Search the guide', 'garage');
  await pressControl(page, /^Wildland Urban/);

  await pressControl(page, 'Text size and colors');
  await pressControl(page, 'Text size 5', 'radio');

  const match = page.getByText('garage', { exact: true }).filter({ visible: true });
  await expect(match).toHaveCSS('font-size', '28px');
  await expect(match).toBeInViewport();
});
