import { screen, waitFor } from '@testing-library/react-native';
import { buildLine, buildPoint } from '@wildland/core/testing/factories';
import { getOffsetPosition, ORIGIN } from '@wildland/core/testing/locationFactories';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { pressControl, renderApp } from '../../testing/renderApp';
import { expectFeatures, pickSymbol, pressControls } from '../editor/testing/editorActions';
import { STALE_MARKER_COLOR } from '../sharing/memberScene';
import { moveDevice, setAppState } from './testing/locationActions';

async function startFollowing() {
  const app = await renderApp();
  app.map.panTo(ORIGIN);
  await moveDevice(app);
  await pressControl('Locate me');
  await screen.findByRole('button', { name: 'Turn the map with me' });
  return app;
}

test('stops the GPS when another tab opens and nothing else is active', async () => {
  const { locationSource } = (await renderApp()).services;
  await waitFor(() => expect(locationSource.isGpsRunning()).toBe(true));

  await pressControl('Incidents', 'tab');

  await waitFor(() => expect(locationSource.isGpsRunning()).toBe(false));
});

test('Locate asks for "while using" and not for "always"', async () => {
  const { locationSource } = (await renderApp()).services;
  locationSource.access.foreground = 'prompt';
  setAppState('active');
  await waitFor(() => expect(locationSource.isGpsRunning()).toBe(false));

  await pressControl('Locate me');

  await screen.findByText('Waiting for a GPS fix.');
  expect(locationSource.access).toMatchObject({ foreground: 'granted', background: 'prompt' });
});

test('draws an old fix as a gray puck without a heading', async () => {
  const app = await renderApp();

  await moveDevice(app, { courseDeg: 90, timeMs: Date.now() - MINUTE_MS });

  await waitFor(() =>
    expect(app.map.getFeatures('puck')[0].properties.color).toBe(STALE_MARKER_COLOR),
  );
  expect(app.map.getFeatures('puck')[0].properties).not.toHaveProperty('headingDeg');
});

test('follow mode keeps the map on the user', async () => {
  const app = await startFollowing();

  await moveDevice(app, { eastM: 200 });

  await waitFor(() => expect(app.map.camera.center).toEqual(getOffsetPosition(200)));
});

test('follow mode resumes when a panel closes', async () => {
  await startFollowing();

  await pressControls('More', 'Record track');
  await screen.findByRole('heading', { name: 'Recording track' });
  await pressControl('Close');

  expect(await screen.findByRole('button', { name: 'Turn the map with me' })).toBeOnTheScreen();
});

test('framing a line in its sheet ends follow mode', async () => {
  const { runtime } = await startFollowing();
  const geometry = buildLine(getOffsetPosition(-100), getOffsetPosition(300));
  await runtime.features.createFeature(null, { name: 'Spur', geometry });

  await pressControls('More', 'Features', /^Spur/, 'Close');

  expect(await screen.findByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
});

test('in follow mode, the crosshair starts on the user', async () => {
  const app = await startFollowing();
  await pressControl('Symbol');
  await pickSymbol('Spot Fire');

  await pressControl('Place here');

  await expectFeatures(app, [{ geometry: buildPoint(getOffsetPosition(0)) }]);
});

test('the puck opens into a ring over a waypoint', async () => {
  const app = await startFollowing();

  await app.runtime.features.createFeature(null, { geometry: buildPoint(ORIGIN) });

  await waitFor(() => expect(app.map.getFeatures('puck')[0].properties.isHollow).toBe(true));
});

test('a gesture ends follow mode', async () => {
  const { map } = await startFollowing();

  map.panTo(getOffsetPosition(900));

  expect(await screen.findByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
});

test('heading-up mode turns the map until the compass is pressed', async () => {
  const app = await startFollowing();
  await pressControl('Turn the map with me');
  await moveDevice(app, { eastM: 20, courseDeg: 90 });
  await waitFor(() => expect(app.map.camera.bearingDeg).toBe(90));

  await pressControl('Turn the map north up');

  await waitFor(() => expect(app.map.camera.bearingDeg).toBe(0));
});
