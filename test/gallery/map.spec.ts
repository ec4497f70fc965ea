import { DEMO_USERS } from '../../dev/demoIncident';
import { captureScreen, pressControl } from '../browser/actions';
import { test } from '../browser/fixtures';
import { DEMO_DEVICE } from './demoDevice';

test('map of an incident', async ({ openDevice }) => {
  const page = await openDevice(DEMO_DEVICE);
  await captureScreen(page, 'map');
  await pressControl(page, 'More');
  await captureScreen(page, 'map-more');
  await pressControl(page, 'Less');
  await page.context().setOffline(true);
  await pressControl(page, 'Mark');
  await captureScreen(page, 'map-offline');
});

test('map of a viewer without a GPS fix', async ({ openDevice }) => {
  const page = await openDevice({ ...DEMO_DEVICE, user: DEMO_USERS.medic, position: undefined });
  await captureScreen(page, 'map-viewer');
});
