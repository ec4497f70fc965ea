import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import { getFeatures } from '../../../../../test/support/TestClient';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { savedCameraSetting } from './savedCamera';

const POSITION = [-119.5145, 37.7369];

async function readServerFeatureNames(user) {
  return getFeatures(await server.postSync(user)).map(({ name }) => name);
}

async function markWaypointOffline() {
  const app = await renderIncidentApp();
  app.services.network.setIsOnline(false);
  app.map.panTo(POSITION);
  await pressControl('Mark');
  await screen.findByRole('button', { name: 'Undo' });
  return app;
}

test('Mark saves a waypoint at the GPS position', async () => {
  const { map, services } = await renderApp();
  await waitFor(async () => {
    await services.locationSource.setPosition(POSITION);
    screen.getByText(/^You ·/);
  });

  await pressControl('Mark');

  await waitFor(() => expect(map.getFeatures()[0].geometry).toEqual(buildPoint(POSITION)));
});

test('Undo removes a marked waypoint', async () => {
  const { map } = await markWaypointOffline();

  await pressControl('Undo');

  await waitFor(() => expect(map.getFeatureNames()).toEqual([]));
});

test('shows the offline banner without a network', async () => {
  const { services } = await renderApp();

  services.network.setIsOnline(false);

  expect(await screen.findByText('Offline — changes saved locally.')).toBeOnTheScreen();
});

test('a waypoint marked offline is still pending after a restart', async () => {
  const { restartApp } = await markWaypointOffline();

  const { map } = await restartApp();
  await waitFor(() => expect(map.getFeatureNames()).toEqual(['Waypoint 1']));
  map.pressAt(POSITION);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('a waypoint marked offline reaches the server after reconnecting', async () => {
  const { services, user } = await markWaypointOffline();

  services.network.setIsOnline(true);

  await waitFor(async () => expect(await readServerFeatureNames(user)).toEqual(['Waypoint 1']));
});

test('acceptance 3: a waypoint marked after joining by code reaches the owner', async () => {
  const { inviteCode, owner } = await server.createIncident();
  await renderApp({ url: '/join', user: await server.createUser() });
  await fillField('Invite code', inviteCode);
  await pressControl('Join');

  await pressControl('Mark');

  await waitFor(async () => expect(await readServerFeatureNames(owner)).toEqual(['Waypoint 1']));
});

test('acceptance 3: a waypoint from another device appears on the open map', async () => {
  const { map, incident } = await renderIncidentApp({ role: 'editor' });

  await server.addFeatures(incident, [{ name: 'Spot 2', geometry: buildPoint() }]);

  await waitFor(() => expect(map.getFeatureNames()).toEqual(['Spot 2']));
});

test('shows a failed save', async () => {
  const { services } = await renderApp();
  const driver = await services.openDatabaseDriver();
  driver.flushWrites = () => Promise.reject(new Error('Disk full'));
  jest.spyOn(console, 'warn').mockImplementation();

  await pressControl('Mark');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('frames the features of a newly opened map', async () => {
  const { map } = await renderIncidentApp({ features: [{ geometry: buildPoint(POSITION) }] });

  await waitFor(() => expect(map.camera.center[0]).toBeCloseTo(POSITION[0]));
});

test('restores the camera after a restart', async () => {
  const { map, runtime, restartApp } = await renderApp();
  map.panTo(POSITION, 12);
  await waitFor(() => expect(runtime.settings.getValue(savedCameraSetting)).not.toBeNull());

  const restartedApp = await restartApp();

  expect(restartedApp.map.camera).toMatchObject({ center: POSITION, zoom: 12 });
});
