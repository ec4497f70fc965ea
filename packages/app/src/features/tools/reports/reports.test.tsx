import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint, buildPolygon } from '@wildland/core/testing/factories';
import { getOffsetPosition } from '@wildland/core/testing/locationFactories';
import { buildRectangleRing } from '@wildland/core/testing/rectangleRing';
import { systemClock } from '@wildland/core/time/clock';
import { HOUR_MS, MINUTE_MS } from '@wildland/core/time/durations';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../../testing/renderApp';
import { moveDevice } from '../../location/testing/locationActions';

const MEDICAL_URL = '/tools/medical';
const ORIGIN_LATITUDE = /N 37° 44.214′/;

test('the medical report is two taps from the map', async () => {
  await renderApp();
  await pressControl('More');
  await pressControl('Medical');
  expect(await screen.findByText(/has not called for help/)).toBeOnTheScreen();
});

test('a half-filled report survives a restart', async () => {
  const app = await renderApp({ url: MEDICAL_URL });
  await moveDevice(app);
  await screen.findByText(ORIGIN_LATITUDE);
  await fillField('Care provider', 'EMT on Engine 41');
  await app.runtime.documents.writeBatch(() => undefined);

  await app.restartApp(MEDICAL_URL);

  expect(await screen.findByDisplayValue('EMT on Engine 41')).toBeOnTheScreen();
  expect(screen.getByText(ORIGIN_LATITUDE)).toBeOnTheScreen();
});

test('the position holds when the device moves, with a warning', async () => {
  const app = await renderApp({ url: MEDICAL_URL });
  await moveDevice(app);
  await screen.findByText(ORIGIN_LATITUDE);

  await moveDevice(app, { northM: 1609 });

  expect(await screen.findByText('You’re now 1 mi from this position.')).toBeOnTheScreen();
  expect(screen.getByText(ORIGIN_LATITUDE)).toBeOnTheScreen();
});

test('an old fix is offered with its age instead of being filled in', async () => {
  const app = await renderApp({ url: MEDICAL_URL });
  await moveDevice(app, { timeMs: Date.now() - 10 * MINUTE_MS });
  expect(await screen.findByText('Use fix from 10 min ago')).toBeOnTheScreen();
  expect(screen.queryByText(ORIGIN_LATITUDE)).toBeNull();
});

test('helispots are measured from a typed position', async () => {
  const geometry = buildPoint(getOffsetPosition(1609));
  const features = [{ name: 'H-3', symbolCode: 'helispot', geometry }];
  await renderIncidentApp({ url: MEDICAL_URL, features });

  await pressControl('Type it');
  await fillField('Coordinates', '37.7369, -119.5145');
  await pressControl('Use these coordinates');

  expect(await screen.findByText('1 mi at 090° true')).toBeOnTheScreen();
});

test('the first fix fills in the position while the report is being read aloud', async () => {
  const app = await renderApp({ url: MEDICAL_URL });
  await pressControl('Read aloud');
  await screen.findByText(/^No GPS fix yet/);

  await moveDevice(app);

  expect(await screen.findByText(ORIGIN_LATITUDE)).toBeOnTheScreen();
});

test('a rough position holds while it is read aloud, and a better one is offered', async () => {
  const app = await renderApp({ url: MEDICAL_URL });
  await moveDevice(app, { accuracyM: 900 });
  await pressControl('Read aloud');
  await screen.findByRole('button', { name: 'Edit' });

  await moveDevice(app, { northM: 300, accuracyM: 5 });

  expect(await screen.findByText(/Tap Use GPS for a better one/)).toBeOnTheScreen();
  expect(screen.getByText(ORIGIN_LATITUDE)).toBeOnTheScreen();
});

test('an absent pulse prompts for CPR', async () => {
  await renderApp({ url: MEDICAL_URL });
  await pressControl('Absent', 'radio');
  expect(await screen.findByText(/^Start CPR/)).toBeOnTheScreen();
});

test('a form that was left open for an hour can be replaced by a new one', async () => {
  let offsetMs = 0;
  const clock = { ...systemClock, getTimeMs: () => Date.now() + offsetMs };
  await renderApp({ url: MEDICAL_URL, services: { clock } });
  await fillField('Incident name', 'Drill Medical');
  offsetMs = HOUR_MS;

  await pressControl('Start new');

  await waitFor(() => expect(screen.getByLabelText('Incident name')).toHaveDisplayValue(''));
});

test('a size-up takes its acres from a polygon', async () => {
  const features = [{ name: 'Spot', geometry: buildPolygon(buildRectangleRing(200, 200)) }];
  await renderIncidentApp({ url: '/tools/size-up', features });
  await pressControl('Use a polygon’s acres');
  await pressControl(/^Spot/);
  expect(await screen.findByDisplayValue('9.9 acres')).toBeOnTheScreen();
});
