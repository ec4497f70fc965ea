import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  passwordSignInEndpoint,
  refreshSessionEndpoint,
  requestMagicLinkEndpoint,
  signOutEndpoint,
  verifyMagicLinkEndpoint,
} from '@wildland/core/api/authEndpoints';
import { buildPoint } from '@wildland/core/testing/factories';
import { readLatestMail } from '../../../../../test/support/readLatestMail';
import { getIncidents } from '../../../../../test/support/TestClient';
import { CHUNK_TABLE } from '../../data/database/schema';
import { fillField, pressControl, renderApp, renderIncidentApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';

const NEW_PASSWORD = 'anchor point first';

async function submitCredentials({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

async function fillMailedCode(email) {
  await screen.findByLabelText('Code');
  await fillField('Code', (await readLatestMail(server, email)).code);
}

async function signInByCode(email) {
  await fillField('Email', email);
  await pressControl('Email me a code');
  await fillMailedCode(email);
}

async function requestLinkToken(email) {
  await server.postRequest(null, requestMagicLinkEndpoint, { email });
  return (await readLatestMail(server, email)).linkToken;
}

async function hasSession(device) {
  return (await server.postRequest(device, refreshSessionEndpoint, {})).status === 200;
}

async function isPasswordValid(email, password) {
  return (
    (await server.postRequest(null, passwordSignInEndpoint, { email, password })).status === 200
  );
}

describe('sign-in', () => {
  test('a password returns to the previous screen and syncs', async () => {
    const { owner } = await server.createIncident({ name: 'Tenaya' });
    await renderApp({ url: '/incidents' });
    await pressControl('Sign in');

    await submitCredentials(owner);

    expect(await screen.findByText('Tenaya')).toBeOnTheScreen();
  });

  test('a new user is asked for a name and callsign', async () => {
    await renderApp({ url: '/settings' });
    await pressControl(/^Sign in/);
    await signInByCode(`crew+${randomUUID()}@example.com`);

    await fillField('Name', 'Engine 341');
    await fillField('Callsign', 'E-341');
    await pressControl('Continue');

    expect(await screen.findByText('Engine 341 · E-341')).toBeOnTheScreen();
  });

  test.each(['?token=', '#'])(
    'the link /sign-in/link%s signs in after a confirmation',
    async (separator) => {
      const { email } = await server.createUser();
      const { runtime } = await renderApp({
        url: `/sign-in/link${separator}${await requestLinkToken(email)}`,
      });
      await screen.findByText(`Sign in as ${email}?`);

      await pressControl('Continue');

      await waitFor(() => expect(runtime.session.state.getState().account?.email).toBe(email));
    },
  );

  test('a used link offers a new one', async () => {
    const linkToken = await requestLinkToken((await server.createUser()).email);
    await server.postRequest(null, verifyMagicLinkEndpoint, { linkToken });

    await renderApp({ url: `/sign-in/link?token=${linkToken}` });

    expect(await screen.findByRole('button', { name: 'Get a new one' })).toBeOnTheScreen();
  });

  test('shows a wrong code inline', async () => {
    await renderApp({ url: `/sign-in/code?email=${randomUUID()}@example.com` });

    await fillField('Code', '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  test('shows a wrong password inline', async () => {
    const { email } = await server.createUser();
    await renderApp({ url: '/sign-in' });

    await submitCredentials({ email, password: 'wrong password' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
  });

  test('shows a malformed email address beside its field', async () => {
    await renderApp({ url: '/sign-in' });

    await fillField('Email', 'crew7');
    await pressControl('Email me a code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
  });

  test('says that there is no connection when offline', async () => {
    const { services } = await renderApp({ url: '/sign-in' });
    services.network.setIsOnline(false);

    await submitCredentials({ email: 'crew@example.com', password: 'password' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });

  test('resets a forgotten password', async () => {
    const { email } = await server.createUser();
    await renderApp({ url: '/settings' });
    await pressControl(/^Sign in/);
    await fillField('Email', email);
    await pressControl('Forgot password');

    await fillMailedCode(email);
    await fillField('New password', NEW_PASSWORD);
    await pressControl('Save password');

    await screen.findByRole('button', { name: 'Sign out' });
    expect(await isPasswordValid(email, NEW_PASSWORD)).toBe(true);
  });

  test('an ended session asks the user to sign in again and keeps their maps', async () => {
    const { user, incident } = await renderIncidentApp({ url: '/incidents' });

    await server.postRequest(user, signOutEndpoint, {});

    expect(await screen.findByRole('alert')).toHaveTextContent(/Sign in again/);
    expect(screen.getByText(incident.name)).toBeOnTheScreen();
  });
});

test('sets a password', async () => {
  const user = await server.createUser();
  await renderApp({ url: '/settings', user });
  await pressControl('Password');
  await pressControl('Email me a code');

  await fillMailedCode(user.email);
  await fillField('New password', NEW_PASSWORD);
  await pressControl('Save password');

  await screen.findByRole('heading', { name: 'Settings' });
  expect(await isPasswordValid(user.email, NEW_PASSWORD)).toBe(true);
});

test('revokes another device', async () => {
  const user = await server.createUser();
  const credentials = { email: user.email, password: user.password, deviceName: 'Pixel 9' };
  const otherDevice = (await server.postRequest(null, passwordSignInEndpoint, credentials)).body;
  await renderApp({ url: '/account/devices', user });

  await pressControl('Revoke');
  await pressControl('Revoke access');

  await waitFor(() => expect(screen.queryByText('Pixel 9')).not.toBeOnTheScreen());
  expect(await hasSession(otherDevice)).toBe(false);
});

describe('sign-out', () => {
  async function renderWithUnsentEdit() {
    const app = await renderIncidentApp({ url: '/account/sign-out' });
    app.services.network.setIsOnline(false);
    await app.runtime.features.createFeature(app.incident.id, { geometry: buildPoint() });
    return app;
  }

  test('ends the session on the server', async () => {
    const { user } = await renderIncidentApp({ url: '/account/sign-out' });

    await pressControl('Sign out');

    await waitFor(async () => expect(await hasSession(user)).toBe(false));
  });

  test('says how many edits are unsent, and offers to sync or export them', async () => {
    await renderWithUnsentEdit();

    expect(await screen.findByText(/^1 edit hasn’t been sent/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  test('leaves nothing of the account in the database, even when offline', async () => {
    const { services, user, incident } = await renderWithUnsentEdit();

    await pressControl('Sign out anyway');
    await pressControl('Erase');

    await screen.findByRole('heading', { name: 'My map' });
    const { adapter } = await services.openDatabaseDriver();
    const storedText = await new Promise((resolve) =>
      adapter.unsafeExecute(
        { loki: (loki) => resolve(JSON.stringify(loki.getCollection(CHUNK_TABLE).data)) },
        () => undefined,
      ),
    );
    expect(storedText).not.toMatch(new RegExp([user.userId, user.email, incident.id].join('|')));
  });
});

test('deleting the account passes its incident to the chosen member', async () => {
  const incident = await server.createIncident();
  const member = await server.addMember(incident, 'editor', { callsign: 'DIV B' });
  await renderApp({ url: '/account/delete', user: incident.owner });

  await pressControl('DIV B', 'radio');
  await pressControl('Delete my account');
  await pressControl('Delete');

  await screen.findByRole('heading', { name: 'My map' });
  expect(getIncidents(await server.postSync(member))).toMatchObject([{ role: 'owner' }]);
});
