import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPoint } from '@wildland/core/testing/factories';
import { readLatestMail } from '../../../../../test/support/readLatestMail';
import { cameraPermission, scanQrCode } from '../../testing/fakeCamera';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';
import { pullIncident } from './testing/pullIncident';

const EMPTY_STATE_TEXT = 'No incidents yet — create one or join with a code.';

async function createIncident(name) {
  await pressControl('New incident');
  await fillField('Name', name);
  await pressControl('Save');
  await screen.findByRole('heading', { name });
}

test('acceptance 2: a new incident is listed with its owner and an 8-character code', async () => {
  await renderApp({ url: '/incidents', user: await server.createUser() });

  await createIncident('Ridge 4');
  await pressControl('Incidents', 'tab');

  expect(await screen.findByText(/^Code \w{4} \w{4}$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Ridge 4/ })).toHaveTextContent(/1 member · Owner/);
});

test('refuses a name of 81 characters', async () => {
  await renderApp({ url: '/incident/new' });

  await fillField('Name', 'x'.repeat(81));
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 80 characters or fewer.');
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

  await pressControl('Incident options');
  await pressControl(/^Edit incident/);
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

test('someone with no account gets from an invite link to the map without typing the code', async () => {
  const { inviteCode } = await server.createIncident({ name: 'Tenaya' });
  const email = `crew-${randomUUID()}@example.com`;
  await renderApp({ url: `/join?code=${inviteCode}` });

  await pressControl('Sign in to join');
  await fillField('Email', email);
  await pressControl('Email me a code');
  await screen.findByLabelText('Code');
  await fillField('Code', (await readLatestMail(server, email)).code);
  await fillField('Name', 'Crew 7');
  await pressControl('Continue');
  await pressControl('Start free trial');

  expect(await screen.findByRole('heading', { name: 'Tenaya' })).toBeOnTheScreen();
});

test('backing out of the subscription returns to the typed code', async () => {
  const user = await server.createUser({ entitlementStatus: 'none' });
  await renderApp({ url: '/join', user });
  await fillField('Invite code', 'K7QM 4XHP');
  await pressControl('Join');
  await screen.findByText(/^Joining a crew’s map needs/);

  await pressControl('Back');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM 4XHP');
});

describe('scanning', () => {
  afterEach(() => Object.assign(cameraPermission, { granted: true, canAskAgain: true }));

  test('joins the incident of an invite QR code', async () => {
    const { inviteCode } = await server.createIncident({ name: 'Tenaya' });
    await renderApp({ url: '/join', user: await server.createUser() });
    await pressControl('Scan');

    await scanQrCode(`wildlandfire://join?code=${inviteCode}`);

    expect(await screen.findByRole('heading', { name: 'Tenaya' })).toBeOnTheScreen();
  });

  test('shows an unknown code with its error', async () => {
    await renderApp({ url: '/join', user: await server.createUser() });
    await pressControl('Scan');

    await scanQrCode('wildlandfire://join?code=ZZZZ2222');

    await screen.findByText(/No incident has that code/);
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ZZZZ 2222');
  });

  test('explains a QR code that is not an invite', async () => {
    await renderApp({ url: '/join' });
    await pressControl('Scan');

    await scanQrCode('https://example.com/ops-map.pdf');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t an invite/);
  });

  test('offers the system settings when the camera is denied', async () => {
    Object.assign(cameraPermission, { granted: false, canAskAgain: false });
    await renderApp({ url: '/join' });

    await pressControl('Scan');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('incident options', () => {
  async function renderOptions(role) {
    const app = await renderIncidentApp({ url: '/incidents', role });
    await pressControl('Incident options');
    return app;
  }

  test('the owner archives the incident', async () => {
    const { user } = await renderOptions('owner');

    await pressControl(/^Archive incident/);
    await pressControl('Archive');

    await waitFor(async () => expect((await pullIncident(user)).status).toBe('archived'));
  });

  test('the owner restores an archived incident', async () => {
    const { owner } = await server.createIncident({ status: 'archived' });
    await renderApp({ url: '/incidents', user: owner });
    await pressControl(/^Archived/);
    await pressControl('Incident options');

    await pressControl(/^Restore incident/);

    await waitFor(async () => expect((await pullIncident(owner)).status).toBe('active'));
  });

  test.each([
    ['owner', 'Delete'],
    ['viewer', 'Leave'],
  ])(
    'for the %s, %s removes the incident from the device and the account',
    async (role, action) => {
      const { user } = await renderOptions(role);

      await pressControl(`${action} incident`);
      await pressControl(action);

      expect(await screen.findByText(EMPTY_STATE_TEXT)).toBeOnTheScreen();
      await waitFor(async () => expect(await pullIncident(user)).toBeUndefined());
    },
  );
});
