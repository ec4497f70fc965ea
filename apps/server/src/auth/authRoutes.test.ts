import { passwordSignInEndpoint, signOutEndpoint } from '@wildland/core/api/authEndpoints';
import { DAY_MS } from '@wildland/core/time/durations';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';

const server = setUpTestServer();

function postCredentials(email: string, password: string) {
  return server.postRequest(null, passwordSignInEndpoint, { email, password });
}

test('signs in with an email in any letter case', async () => {
  const user = await server.createUser();

  const response = await postCredentials(` ${user.email.toUpperCase()} `, user.password);

  expect(response.body.account).toMatchObject({ userId: user.userId, email: user.email });
});

test('answers a wrong password and an unknown email identically', async () => {
  const user = await server.createUser();

  const responses = [
    await postCredentials(user.email, 'wrong password'),
    await postCredentials('unknown@example.com', 'wrong password'),
  ];

  const expectedResponse = { status: 401, body: { code: 'invalid_credentials' } };
  expect(responses).toEqual([expectedResponse, expectedResponse]);
});

test('refuses the correct password after 10 wrong ones', async () => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 10 }, () => postCredentials(user.email, 'wrong')));

  const response = await postCredentials(user.email, user.password);

  expect(response.status).toBe(429);
});

test('stores only a hash of the session token', async () => {
  const user = await server.createUser();

  const sessions = await server.db.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(sessions)).not.toContain(user.token);
});

test('refuses a token after sign-out', async () => {
  const user = await server.createUser();
  await server.postRequest(user, signOutEndpoint, {});

  const response = await server.postRequest(user, signOutEndpoint, {});

  expect(response).toEqual({ status: 401, body: { code: 'unauthorized' } });
});

test.each([
  [42, 200],
  [91, 401],
])('a session unused for %i days gets status %i', async (dayCount, expectedStatus) => {
  const user = await server.createUser();
  await server.clock.advanceTime(dayCount * DAY_MS);

  const response = await server.postRequest(user, signOutEndpoint, {});

  expect(response.status).toBe(expectedStatus);
});

test('names the invalid field of a malformed request', async () => {
  const response = await postCredentials('not an email', 'password');

  expect(response).toEqual({
    status: 400,
    body: { code: 'invalid_request', message: 'Invalid value at email' },
  });
});
