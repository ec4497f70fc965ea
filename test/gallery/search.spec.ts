import { DEMO_USERS } from '../../dev/demoIncident';
import { captureScreen, fillField, pressControl, waitForMaps } from '../browser/actions';
import { longPressMap } from '../browser/editorActions';
import { test } from '../browser/fixtures';
import { DEMO_DEVICE } from './demoDevice';

const FIELD_LABEL = 'Name or coordinates';

test('map search', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await pressControl(page, 'Search the map');
  await captureScreen(page, 'search');
  await fillField(page, FIELD_LABEL, '37 44.912 119 30.171');
  await captureScreen(page, 'search-coordinates');
  await fillField(page, FIELD_LABEL, '37 44 912 119 30 171');
  await captureScreen(page, 'search-coordinates-invalid');
  await fillField(page, FIELD_LABEL, 'qzxv');
  await captureScreen(page, 'search-empty');
  await fillField(page, FIELD_LABEL, 'mead');
  await captureScreen(page, 'search-results');
  await page
    .getByRole('button', { name: /Populated Place/ })
    .first()
    .click();
  await captureScreen(page, 'search-place');
});

test('long press and radio card', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await waitForMaps(page);
  await longPressMap(page);
  await captureScreen(page, 'coordinates-long-press');
  await pressControl(page, 'Close');
  await pressControl(page, /You ·/);
  await captureScreen(page, 'coordinates-radio-card');
  await pressControl(page, 'UTM', 'radio');
  await captureScreen(page, 'coordinates-radio-card-utm');
});

test('coordinates for a viewer without a GPS fix', async ({ openDevice }) => {
  const page = await openDevice({ ...DEMO_DEVICE, user: DEMO_USERS.medic, position: undefined });
  await waitForMaps(page);
  await longPressMap(page);
  await captureScreen(page, 'coordinates-long-press-viewer');
  await pressControl(page, 'Close');
  await pressControl(page, /Map center/);
  await captureScreen(page, 'coordinates-radio-card-no-fix');
});
