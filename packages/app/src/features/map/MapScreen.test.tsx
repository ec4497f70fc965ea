import { screen, waitFor } from '@testing-library/react-native';
import { PLAIN_CATEGORIES } from '@wildland/core/model/featureCategory';
import type { Position } from '@wildland/core/model/geometry';
import { buildPoint } from '@wildland/core/testing/factories';
import { getFeatures, type TestUser } from '../../../../../test/support/TestClient';
import { getMapPartition } from '../../data/collections';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { hiddenCategoriesSetting } from '../editor/editorSettings';
import { setGpsPosition } from '../editor/testing/editorActions';
import { savedCameraSetting } from './savedCamera';

const POSITION: Position = [-119.5145, 37.7369];

async function readServerFeatureNames(user: TestUser) {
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
  const app = await renderApp();
  await setGpsPosition(app, POSITION);

  await pressControl('Mark');

  await waitFor(() => expect(app.map.getFeatures()[0].geometry).toEqual(buildPoint(POSITION)));
});

test('Undo removes a marked waypoint', async () => {
  const { map } = await markWaypointOffline();
  await waitFor(() => expect(map.getFeatureNames()).toEqual(['Waypoint 1']));

  await pressControl('Undo');

  await waitFor(() => expect(map.getFeatureNames()).toEqual([]));
});

describe('offline with a hidden feature', () => {
  async function showNotices() {
    const app = await renderApp();
    await pressControl('Mark');
    await app.runtime.settings.setValue(hiddenCategoriesSetting, {
      [getMapPartition(null)]: [PLAIN_CATEGORIES.point.code],
    });
    await screen.findByText('1 feature hidden');
    app.services.network.setIsOnline(false);
    await screen.findByText('Offline — changes saved locally.');
    return app;
  }

  test('the banner names two notices and counts the rest', async () => {
    await showNotices();

    expect(screen.getByRole('button', { name: /^Offline/ })).toHaveTextContent(
      /1 feature hidden\+1 more$/,
    );
  });

  test('the action of a dismissed notice stays reachable', async () => {
    const { map } = await showNotices();
    while (screen.queryByRole('button', { name: 'Dismiss' })) await pressControl('Dismiss');

    await pressControl(/^\d notices$/);
    await pressControl(/^1 feature hidden/);

    await waitFor(() => expect(map.getFeatureNames()).toEqual(['Waypoint 1']));
  });
});

test('a waypoint marked offline is still pending after a restart', async () => {
  const { restartApp } = await markWaypointOffline();

  const { map } = await restartApp();
  await waitFor(() => expect(map.getFeatureNames()).toEqual(['Waypoint 1']));
  map.pressAt(POSITION);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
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
