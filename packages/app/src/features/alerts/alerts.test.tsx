import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import { ORIGIN } from '@wildland/core/testing/locationFactories';
import { pressControl, renderIncidentApp } from '../../testing/renderApp';
import { currentIncidentIdSetting } from '../incidents/useIncidents';
import { moveDevice, setAppState } from '../location/testing/locationActions';

const SNAG = { name: 'Burning snag', geometry: buildPoint(ORIGIN), alertRadiusM: 100 };

test('acceptance 6: entering a 100 m zone notifies once, and moving to 90 m and back does not', async () => {
  const app = await renderIncidentApp({ features: [SNAG] });
  app.services.network.setIsOnline(false);

  for (const eastM of [300, 80, 90, 80]) await moveDevice(app, { eastM });

  expect(app.services.notifier.notifications).toMatchObject([
    { kind: 'proximity', title: 'Proximity alert: Burning snag', body: '262 ft W of you' },
  ]);
  expect(app.services.notifier.sounds).toEqual(['proximity']);
});

test('the banner opens the feature of an incident whose map is not open', async () => {
  const app = await renderIncidentApp({
    features: [SNAG],
    prepareRuntime: ({ settings }) => settings.setValue(currentIncidentIdSetting, null),
  });
  await moveDevice(app);

  await pressControl('Proximity alert: Burning snag');

  expect(await screen.findByRole('heading', { name: 'Burning snag' })).toBeOnTheScreen();
});

test('the notification opens the feature when it launches the app', async () => {
  const app = await renderIncidentApp({ features: [SNAG] });
  await moveDevice(app);
  const { notifier } = app.services;
  notifier.launchPath = notifier.notifications[0].path;

  await app.restartApp();

  expect(await screen.findByRole('heading', { name: 'Burning snag' })).toBeOnTheScreen();
});

test('draws the zone on the map', async () => {
  const { map } = await renderIncidentApp({ features: [SNAG] });

  await waitFor(() => expect(map.getFeatures('alert-zones')).toHaveLength(1));
});

test('a muted zone stays silent while another alerts', async () => {
  const app = await renderIncidentApp({
    features: [SNAG, { ...SNAG, name: 'Mine shaft' }],
    url: '/alerts',
  });
  await pressControl('Burning snag', 'switch');

  await moveDevice(app);

  expect(app.services.notifier.notifications).toMatchObject([
    { title: 'Proximity alert: Mine shaft' },
  ]);
});

test('the log lists a visit with its duration', async () => {
  const app = await renderIncidentApp({ features: [SNAG], url: '/alerts' });
  const timeMs = Date.now();
  await moveDevice(app, { timeMs: timeMs - 20_000 });
  await moveDevice(app, { eastM: 300, timeMs });

  await pressControl('Log', 'radio');

  expect(await screen.findByText(/20 s inside/)).toBeOnTheScreen();
});

test('warns that alerts need the app open until the user grants the permissions', async () => {
  const { services } = await renderIncidentApp({ features: [SNAG] });
  await screen.findByText('Alerts need the app kept open.');

  await pressControl('Fix');
  await pressControl('Continue');

  await waitFor(() => expect(services.notifier.permission).toBe('granted'));
  expect(services.locationSource.backgroundOptions?.description).toBe('Proximity alerts');
});

test.each([
  [{ foreground: 'denied' }, 'This app isn’t allowed to use your location.'],
  [{ isServiceEnabled: false }, 'Location is turned off on this device.'],
  [{ isPrecise: false }, 'Your position can be miles off. Turn on precise location.'],
])('warns on return to the app when access has changed to %o', async (change, expectedMessage) => {
  const { services } = await renderIncidentApp({ features: [SNAG] });
  Object.assign(services.locationSource.access, change);

  setAppState('active');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
