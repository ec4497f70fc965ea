import { expect } from '@playwright/test';
import { fillField, pressControl } from '../browser/actions';
import { enterReadings, enterSeparationInput, test } from '../browser/toolActions';

test('a medical report is filled in and read aloud offline', async ({ toolsPage: page }) => {
  await page.context().setOffline(true);
  await pressControl(page, /^Medical Incident Report/);
  await pressControl(page, 'Red, priority 1', 'radio');
  await pressControl(page, 'Read aloud');

  for (const text of ['Red, priority 1', 'N 37° 44.214′', 'H-3, 0.8 mi at 000° true']) {
    await expect(page.getByText(text).last()).toBeVisible();
  }
});

test('a finished size-up keeps its terrain', async ({ toolsPage: page }) => {
  await pressControl(page, /^Size-up report/);
  await expect(page.getByRole('textbox', { name: 'Elevation' })).toHaveValue(/^[\d,]+ ft$/);
  const elevation = await page.getByRole('textbox', { name: 'Elevation' }).inputValue();
  await fillField(page, 'Incident name', 'Dome');
  for (const name of ['Finish report', 'Finish', /^Finished reports/, /Dome$/]) {
    await pressControl(page, name);
  }

  await expect(page.getByText(elevation, { exact: true })).toBeVisible();
});

test('a second weather observation gives a trend', async ({ toolsPage: page }) => {
  await pressControl(page, /^Weather/);
  await enterReadings(page, 82, 57);
  await pressControl(page, 'Save observation');
  await expect(page.getByRole('heading', { name: 'Weather log' })).toBeVisible();
  await pressControl(page, 'Back');
  await enterReadings(page, 85, 56);
  await pressControl(page, 'Save observation');

  await expect(page.getByLabel('Dry bulb trend: 82, 85 °F')).toBeVisible();
  await pressControl(page, 'Radio script');
  await expect(page.getByText('Dry bulb 85, up 3.')).toBeVisible();
});

test('an escape route has a walking time in each direction', async ({ toolsPage: page }) => {
  await pressControl(page, /^Escape routes/);
  await expect(page.getByLabel(/^Walk up \d+ min$/)).toBeVisible();
  await expect(page.getByLabel(/^Walk down \d+ min$/)).toBeVisible();
});

test('the safety zone circle is compared with a polygon on the map', async ({
  toolsPage: page,
}) => {
  await pressControl(page, /^Safety zone/);
  await enterSeparationInput(page);
  for (const name of ['Choose a polygon', /^Clearing/, 'Show on map'])
    await pressControl(page, name);

  await expect(page.getByRole('heading', { name: 'Separation distance' })).toBeVisible();
  await expect(page.getByText(/^The 240 ft circle doesn’t fit in Clearing/)).toBeVisible();
});
