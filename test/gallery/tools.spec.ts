import { expect, type Page } from '@playwright/test';
import { ORIGIN } from '@wildland/core/testing/locationFactories';
import { captureScreen, fillField, pressControl } from '../browser/actions';
import { moveDevice } from '../browser/moveDevice';
import { enterReadings, enterSeparationInput, test } from '../browser/toolActions';

test.use({ timezoneId: 'America/Los_Angeles' });

async function captureFromText(page: Page, text: string, name: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

async function setLocalTime(page: Page, time: string) {
  await page.clock.setFixedTime(`2026-08-15T${time}-07:00`);
}

test('reports', async ({ toolsPage: page }) => {
  await captureScreen(page, 'tools');
  await pressControl(page, /^Medical Incident Report/);
  await pressControl(page, 'Red, priority 1', 'radio');
  await captureScreen(page, 'tools-medical');
  await fillField(page, 'Injury or illness, and mechanism', 'Head injury, struck by a limb');
  await pressControl(page, 'Air ambulance', 'radio');
  await captureFromText(page, 'Evacuation request', 'tools-medical-position');
  await captureFromText(page, 'Age', 'tools-medical-assessment');
  await pressControl(page, /H-3/);
  await captureFromText(page, '4. Evacuation plan', 'tools-medical-evacuation');
  await captureFromText(page, '6. Communications', 'tools-medical-communications');
  await pressControl(page, 'Read aloud');
  await captureScreen(page, 'tools-medical-read-aloud');
  await captureFromText(page, 'Patient position', 'tools-medical-read-aloud-blanks');
  for (const name of ['Edit', 'Finish report', 'Finish', /^Finished reports/]) {
    await pressControl(page, name);
  }
  await captureScreen(page, 'tools-finished-reports');
  await pressControl(page, /^Medical Incident Report/);
  await captureScreen(page, 'tools-finished-report');
  for (const name of ['Back', 'Back', /^Size-up report/]) await pressControl(page, name);
  await moveDevice(page, ORIGIN);
  await captureFromText(page, 'Location', 'tools-size-up');
});

test('weather', async ({ toolsPage: page }) => {
  await pressControl(page, /^Weather/);
  await captureScreen(page, 'tools-weather-empty');
  await pressControl(page, 'Weather log');
  await captureScreen(page, 'tools-weather-log-empty');
  await pressControl(page, 'Back');
  for (const [time, dryBulbF] of [
    ['11:30', 72],
    ['12:30', 78],
    ['13:30', 82],
  ] as const) {
    await setLocalTime(page, time);
    await enterReadings(page, dryBulbF, 56);
    await pressControl(page, 'Save observation');
    await expect(page.getByRole('heading', { name: 'Weather log' })).toBeVisible();
    await pressControl(page, 'Back');
  }
  await setLocalTime(page, '14:30');
  await enterReadings(page, 56, 85);
  await captureScreen(page, 'tools-weather-error');
  await enterReadings(page, 85, 56);
  await pressControl(page, /^Wind from/);
  await captureScreen(page, 'tools-weather-wind');
  await pressControl(page, 'SW', 'radio');
  await captureScreen(page, 'tools-weather');
  await pressControl(page, /^Month and time/);
  for (const name of ['Sep', '1600–1759']) await pressControl(page, name, 'radio');
  await captureScreen(page, 'tools-weather-time');
  await pressControl(page, 'Done');
  await captureFromText(page, 'From your position', 'tools-weather-site');
  await pressControl(page, 'Weather log');
  await captureScreen(page, 'tools-weather-log');
  await pressControl(page, 'Radio script');
  await captureScreen(page, 'tools-weather-script');
  for (const name of ['Close', 'Back', 'Back']) await pressControl(page, name);
  await captureFromText(page, 'Weather log', 'tools-with-log');
});

test('tools without a fix or a map', async ({ openDevice }) => {
  const page = await openDevice();
  await pressControl(page, 'Tools', 'tab');
  for (const [control, name] of [
    [/^Escape routes/, 'tools-escape-routes-empty'],
    [/^Safety zone/, 'tools-safety-zone-empty'],
  ] as const) {
    await pressControl(page, control);
    await captureScreen(page, name);
    await pressControl(page, 'Back');
  }
  await setLocalTime(page, '07:10');
  await pressControl(page, /^Medical Incident Report/);
  await pressControl(page, 'Absent', 'radio');
  await captureFromText(page, 'Pulse', 'tools-medical-no-pulse');
  await captureFromText(page, 'Patient position', 'tools-medical-no-fix');
  await pressControl(page, 'Back');
  await setLocalTime(page, '14:30');
  await pressControl(page, /^Medical Incident Report/);
  await captureScreen(page, 'tools-medical-resumed');
});

test('escape routes and safety zone', async ({ toolsPage: page }) => {
  await pressControl(page, /^Escape routes/);
  await expect(page.getByText('Walk up')).toBeVisible();
  await captureScreen(page, 'tools-escape-routes');
  await pressControl(page, /Ridge route/);
  await captureScreen(page, 'tools-walking-time');
  await pressControl(page, 'Close');
  await pressControl(page, 'Tools', 'tab');
  await pressControl(page, /^Safety zone/);
  await enterSeparationInput(page);
  for (const name of ['Choose a polygon', /^Clearing/]) await pressControl(page, name);
  await captureFromText(page, 'Compare with', 'tools-safety-zone-comparison');
  await pressControl(page, 'Show on map');
  await captureScreen(page, 'tools-safety-zone-map');
  await pressControl(page, 'Close');
  await pressControl(page, 'Tools', 'tab');
  await pressControl(page, /^Safety zone/);
  await fillField(page, 'Vegetation height, ft', '60');
  await captureScreen(page, 'tools-safety-zone');
});
