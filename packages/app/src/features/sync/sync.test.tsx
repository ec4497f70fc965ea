import { screen, waitFor } from '@testing-library/react-native';
import { removeMemberEndpoint, setMemberRoleEndpoint } from '@wildland/core/api/incidentEndpoints';
import { buildPoint } from '@wildland/core/testing/factories';
import { buildIncidentChange } from '@wildland/core/testing/syncFactories';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { postConcurrentEdits } from '../../../../../test/support/concurrentEdits';
import { pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { currentIncidentIdSetting } from '../incidents/useIncidents';

/** An incident with the waypoint "DP-1", its owner, and the editor DOZER 2. */
async function createIncident() {
  const incident = await server.createIncident();
  const dozer = await server.addMember(incident, 'editor', { callsign: 'DOZER 2' });
  const [creation] = await server.addFeatures(incident, [{ name: 'DP-1', geometry: buildPoint() }]);

  async function openApp(url = '/', user = incident.owner) {
    const app = await renderApp({
      url,
      user,
      prepareRuntime: ({ settings }) => settings.setValue(currentIncidentIdSetting, incident.id),
    });
    const expectMapNames = (names: string[]) =>
      waitFor(() => expect(app.map.getFeatureNames().sort()).toEqual(names));
    return { ...app, expectMapNames };
  }

  const postEdits = (...edits) => postConcurrentEdits(server, creation, edits);
  const historyUrl = `/feature/${creation.featureId}/history`;
  return { incident, owner: incident.owner, dozer, historyUrl, openApp, postEdits };
}

/** An editor's app with one waypoint that was marked offline. */
async function markOffline() {
  const app = await renderIncidentApp({ role: 'editor' });
  app.services.network.setIsOnline(false);
  await app.runtime.features.createFeature(app.incident.id, {
    name: 'Spot 1',
    geometry: buildPoint(),
  });
  return { ...app, member: { incidentId: app.incident.id, userId: app.user.userId } };
}

test('the header opens the list of unsent changes', async () => {
  await markOffline();
  const header = await screen.findByRole('button', { name: /Ridge 4/ });
  await waitFor(() => expect(header).toHaveTextContent(/1 to send/));

  await pressControl(/Ridge 4/);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Spot 1/ })).toHaveTextContent(/Added/);
});

test('Sync now sends changes after a failure', async () => {
  const { services, runtime, incident } = await renderIncidentApp({ url: '/sync' });
  const failingFetch = jest
    .spyOn(services.network, 'fetch')
    .mockRejectedValue(new Error('Timeout'));
  await runtime.features.createFeature(incident.id, { geometry: buildPoint() });
  await screen.findByText('No connection');
  failingFetch.mockRestore();

  await pressControl('Sync now');

  await screen.findByText('Up to date');
  expect(screen.getByLabelText('To send 0')).toBeOnTheScreen();
});

test('an expired subscription shows as paused, with a way to renew', async () => {
  await renderApp({ user: await server.createUser({ entitlementStatus: 'expired' }) });

  await pressControl(/Sync paused/);

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('conflict review shows both values, and Keep both leaves two features', async () => {
  const { owner, dozer, openApp, postEdits } = await createIncident();
  await postEdits([owner, { name: 'DP-2' }], [dozer, { name: 'DP-3' }]);
  const { expectMapNames } = await openApp('/sync');
  await pressControl(/DOZER 2/);
  await screen.findByLabelText('You: DP-2');
  await screen.findByLabelText('DOZER 2: DP-3');
  await screen.findByRole('button', { name: 'Keep DOZER 2’s' });

  await pressControl(/^Keep both/);

  await expectMapNames(['DP-2', 'DP-3']);
});

test('a viewer sees a conflict but cannot resolve it', async () => {
  const { incident, owner, dozer, openApp, postEdits } = await createIncident();
  await postEdits([owner, { name: 'DP-2' }], [dozer, { name: 'DP-3' }]);
  await openApp('/sync', await server.addMember(incident, 'viewer'));

  await pressControl(/DOZER 2/);

  await screen.findByLabelText('DOZER 2: DP-3');
  expect(screen.queryByRole('button', { name: /^Keep/ })).toBeNull();
});

test('the author of a replaced value is told at once, and can put it back', async () => {
  const { owner, dozer, openApp, postEdits } = await createIncident();
  const { expectMapNames } = await openApp();
  await postEdits([owner, { name: 'DP-2' }, MINUTE_MS], [dozer, { name: 'DP-3' }]);
  await pressControl('Review');
  await pressControl(/Changed · DOZER 2/);

  await pressControl('Use mine');

  await expectMapNames(['DP-2']);
});

test('an owner can put back an incident name that a later change replaced', async () => {
  const { incident, owner, openApp } = await createIncident();
  const changes = ['Ridge 5', 'Ridge 6'].map((name) =>
    buildIncidentChange({ incidentId: incident.id, baseVersion: 1, fields: { name } }),
  );
  await server.postSync(owner, { changes });
  await openApp('/sync');
  await screen.findByText(/You had set the name “Ridge 5”/);

  await pressControl('Use mine');

  expect(await screen.findByText('Ridge 5')).toBeOnTheScreen();
});

test('a rejected edit can be copied to My map', async () => {
  const { services, incident, member, user } = await markOffline();
  await server.postRequest(incident.owner, setMemberRoleEndpoint, { ...member, role: 'viewer' });
  services.network.setIsOnline(true);
  await pressControl(/1 needs review/);
  await pressControl(/Spot 1/);

  await pressControl('Copy to My map');

  await waitFor(async () =>
    expect((await server.postSync(user)).serverChanges).toContainEqual({
      type: 'feature',
      record: expect.objectContaining({ name: 'Spot 1', incidentId: null }),
    }),
  );
});

test('a removed member is told where their unsent work went', async () => {
  const { services, incident, member } = await markOffline();
  await server.postRequest(incident.owner, removeMemberEndpoint, member);

  services.network.setIsOnline(true);
  await screen.findByText('You were removed from Ridge 4.');
  await pressControl('Review');

  expect(await screen.findByText(/My map has your version of 1 feature/)).toBeOnTheScreen();
});

test('history names the author of each change, and restores an earlier version', async () => {
  const { dozer, historyUrl, openApp, postEdits } = await createIncident();
  await postEdits([dozer, { name: 'DP-3' }]);
  await openApp(historyUrl);
  expect(await screen.findByRole('button', { name: /Renamed “DP-3”/ })).toHaveTextContent(
    /DOZER 2/,
  );
  await pressControl(/Added/);

  await pressControl('Restore this version');

  expect(await screen.findByText('Renamed “DP-1”')).toBeOnTheScreen();
});

test('history explains that earlier versions need a connection', async () => {
  const { dozer, openApp, postEdits } = await createIncident();
  await postEdits([dozer, { deleted: true }]);
  const { services } = await openApp('/recently-deleted');
  services.network.setIsOnline(false);

  await pressControl(/DP-1/);

  expect(await screen.findByText(/^Earlier versions are on the server/)).toBeOnTheScreen();
});

test('Recently deleted restores a feature that someone else deleted', async () => {
  const { dozer, openApp, postEdits } = await createIncident();
  await postEdits([dozer, { deleted: true }]);
  const { expectMapNames } = await openApp('/recently-deleted');
  await screen.findByText(/30 days left/);

  await pressControl('Restore');

  await expectMapNames(['DP-1']);
});
