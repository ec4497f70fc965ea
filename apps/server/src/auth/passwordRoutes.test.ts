import { setPasswordEndpoint } from '@wildland/core/api/accountEndpoints';
import {
  passwordSignInEndpoint,
  refreshSessionEndpoint,
  resetPasswordEndpoint,
  verifyMagicLinkEndpoint,
} from '@wildland/core/api/authEndpoints';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';
import { requestMail } from './testing/requestMail';

const NEW_PASSWORD = 'anchor point first';

const server = setUpTestServer();

function postCredentials(email: string, password: string) {
  return server.postRequest(null, passwordSignInEndpoint, { email, password });
}

async function signInByMail(email: string) {
  const { linkToken } = await requestMail(server, email);
  return (await server.postRequest(null, verifyMagicLinkEndpoint, { linkToken })).body;
}

async function setPassword(device: { token: string }, email: string, password = NEW_PASSWORD) {
  const { code } = await requestMail(server, email, 'password');
  return server.postRequest(device, setPasswordEndpoint, { code, password });
}

async function resetPassword(email: string) {
  const { code } = await requestMail(server, email, 'password');
  return server.postRequest(null, resetPasswordEndpoint, { email, code, password: NEW_PASSWORD });
}

async function isSignedIn(device: { token: string }) {
  return (await server.postRequest(device, refreshSessionEndpoint, {})).status === 200;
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

test('names the invalid field of a malformed request', async () => {
  const response = await postCredentials('not an email', 'password');

  expect(response).toEqual({
    status: 400,
    body: { code: 'invalid_request', message: 'Invalid value at email' },
  });
});

test('a password set after sign-up works for sign-in', async () => {
  const email = 'first-password@example.com';

  await setPassword(await signInByMail(email), email);

  expect((await postCredentials(email, NEW_PASSWORD)).status).toBe(200);
});

test('stores a password as an Argon2id hash that takes 19 MiB', async () => {
  const user = await server.createUser();

  await setPassword(user, user.email);

  const query = server.db.selectFrom('users').where('userId', '=', user.userId);
  const { passwordHash } = await query.select('passwordHash').executeTakeFirstOrThrow();
  expect(passwordHash).toContain('$argon2id$v=19$m=19456,');
});

test('setting a first password keeps other devices signed in', async () => {
  const email = 'two-devices@example.com';
  const phone = await signInByMail(email);

  await setPassword(await signInByMail(email), email);

  expect(await isSignedIn(phone)).toBe(true);
});

test('changing a password signs out only the other devices', async () => {
  const user = await server.createUser();
  const otherDevice = await signInByMail(user.email);

  await setPassword(user, user.email);

  expect([await isSignedIn(user), await isSignedIn(otherDevice)]).toEqual([true, false]);
});

test('a session alone cannot set a password', async () => {
  const user = await server.createUser();
  const request = { code: '000000', password: NEW_PASSWORD };

  const response = await server.postRequest(user, setPasswordEndpoint, request);

  expect(response.body).toEqual({ code: 'invalid_code' });
});

test('refuses a password under 10 characters', async () => {
  const user = await server.createUser();

  expect((await setPassword(user, user.email, '123456789')).status).toBe(400);
});

test('a reset replaces the password', async () => {
  const user = await server.createUser();

  await resetPassword(user.email);

  expect((await postCredentials(user.email, user.password)).status).toBe(401);
  expect((await postCredentials(user.email, NEW_PASSWORD)).status).toBe(200);
});

test('a reset signs in the caller and ends the earlier sessions', async () => {
  const user = await server.createUser();

  const response = await resetPassword(user.email);

  expect([await isSignedIn(response.body), await isSignedIn(user)]).toEqual([true, false]);
});

test('a reset with a wrong code leaves the password unchanged', async () => {
  const { email, password } = await server.createUser();
  const request = { email, code: '000000', password: NEW_PASSWORD };

  await server.postRequest(null, resetPasswordEndpoint, request);

  expect((await postCredentials(email, password)).status).toBe(200);
});
