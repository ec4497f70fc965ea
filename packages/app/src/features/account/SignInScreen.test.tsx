import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../../testing/renderApp';
import { server } from '../../testing/testServices';

async function submitCredentials({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('returns to the previous screen and syncs after signing in', async () => {
  const { owner } = await server.createIncident({ name: 'Tenaya' });
  await renderApp({ url: '/incidents' });
  await pressControl('Sign in');

  await submitCredentials(owner);

  expect(await screen.findByText('Tenaya')).toBeOnTheScreen();
});

test('shows a wrong password inline', async () => {
  const { email } = await server.createUser();
  await renderApp({ url: '/sign-in' });

  await submitCredentials({ email, password: 'wrong password' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
});

test('shows a malformed email address beside its field', async () => {
  await renderApp({ url: '/sign-in' });

  await submitCredentials({ email: 'crew7', password: 'password' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
});

test('says that there is no connection when offline', async () => {
  const user = await server.createUser();
  const { services } = await renderApp({ url: '/sign-in' });
  services.network.setIsOnline(false);

  await submitCredentials(user);

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
});
