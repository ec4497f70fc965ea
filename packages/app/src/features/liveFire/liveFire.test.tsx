import { screen, waitFor } from '@testing-library/react-native';
import { systemClock } from '@wildland/core/time/clock';
import { HOUR_MS } from '@wildland/core/time/durations';
import { RED_FLAG_POSITION } from '../../../../../dev/server/fakeLiveFire';
import { pressControl, renderIncidentApp } from '../../testing/renderApp';
import { FIRE_OVERLAY } from './useLiveOverlay';

type App = Awaited<ReturnType<typeof renderIncidentApp>>;

function renderAtFire() {
  return renderIncidentApp({
    features: [{ geometry: { type: 'Point', coordinates: RED_FLAG_POSITION } }],
  });
}

function turnOnFires({ map, runtime }: App) {
  map.panTo(RED_FLAG_POSITION);
  return runtime.settings.setValue(FIRE_OVERLAY.isOnSetting, true);
}

function restartOffline({ services, restartApp }: App, elapsedMs: number) {
  services.network.setIsOnline(false);
  services.clock = { ...systemClock, getTimeMs: () => Date.now() + elapsedMs };
  return restartApp();
}

test('official fires stay on the map offline, with their age', async () => {
  const app = await renderAtFire();
  await turnOnFires(app);
  await screen.findByText(/^NIFC fires: (just now|\d min ago)$/);

  const { map } = await restartOffline(app, 48 * HOUR_MS);
  map.panTo(RED_FLAG_POSITION);

  expect(await screen.findByText('NIFC fires: 2 d ago')).toBeOnTheScreen();
  await waitFor(() => expect(map.getFeatures('official-perimeters')).toHaveLength(3));
});

test('an overlay that never loaded says that it is unavailable', async () => {
  const app = await renderAtFire();
  app.services.network.setIsOnline(false);

  await turnOnFires(app);

  expect(await screen.findByText('NIFC fires: unavailable')).toBeOnTheScreen();
});

test('the red flag banner opens the full text, also offline', async () => {
  const app = await renderAtFire();
  await screen.findByText(/^Red Flag Warning until/);
  await restartOffline(app, HOUR_MS);

  await pressControl(/^Red Flag Warning until/);

  expect(await screen.findByText(/gusts to 40 mph/)).toBeOnTheScreen();
  expect(screen.getByText(/^This may have changed/)).toBeOnTheScreen();
});

test('a new incident takes the name and perimeter of an official fire', async () => {
  const { map } = await renderAtFire();
  map.panTo(RED_FLAG_POSITION);
  await pressControl('Incidents', 'tab');
  await pressControl('New incident');

  await pressControl(/^Sentinel/, 'radio');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Sentinel' })).toBeOnTheScreen();
  await waitFor(() => expect(map.getFeatureNames()).toContain('Sentinel perimeter'));
});
