import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';

async function createIncident(name) {
  await pressControl('New incident');
  await fillField('Name', name);
  await pressControl('Save');
  await screen.findByRole('heading', { name });
}

test('shows the empty state without incidents', async () => {
  await renderApp({ url: '/incidents' });

  expect(
    await screen.findByText('No incidents yet — create one or join with a code.'),
  ).toBeOnTheScreen();
});

test('acceptance 2: a new incident is listed with its owner and an 8-character code', async () => {
  await renderApp({ url: '/incidents', user: await server.createUser() });

  await createIncident('Ridge 4');
  await pressControl('Incidents', 'tab');

  expect(await screen.findByText(/^Code \w{4} \w{4}$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Ridge 4/ })).toHaveTextContent(/1 member · Owner/);
});

test.each([
  ['an empty name', '  ', 'Give the incident a name.'],
  ['a name of 81 characters', 'x'.repeat(81), 'Use 80 characters or fewer.'],
])('refuses %s', async (_description, name, expectedMessage) => {
  await renderApp({ url: '/incident/new' });

  await fillField('Name', name);
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('asks before discarding a typed name', async () => {
  await renderApp({ url: '/incident/new' });
  await fillField('Name', 'Ridge 4');

  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('locks a second incident without a subscription', async () => {
  await renderApp({ url: '/incidents' });
  await createIncident('Ridge 4');

  await pressControl('Incidents', 'tab');
  await pressControl('New incident');

  expect(await screen.findByText('More incidents need a subscription')).toBeOnTheScreen();
});

test('renames an incident', async () => {
  await renderIncidentApp({ url: '/incidents' });

  await pressControl('Edit incident');
  await fillField('Name', 'Ridge Complex');
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Ridge Complex' })).toBeOnTheScreen();
});

test('joining by code shows the features of the incident', async () => {
  const incident = await server.createIncident();
  await server.addFeatures(incident, [{ name: 'DP-20', geometry: buildPoint() }]);
  const { map } = await renderApp({ url: '/join', user: await server.createUser() });

  await fillField('Invite code', incident.inviteCode.toLowerCase());
  await pressControl('Join');

  await waitFor(() => expect(map.getFeatureNames()).toEqual(['DP-20']));
});

test('explains an unknown invite code', async () => {
  await renderApp({ url: '/join', user: await server.createUser() });

  await fillField('Invite code', 'ZZZZ 2222');
  await pressControl('Join');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No incident has that code/);
});
