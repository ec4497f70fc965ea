import { verifyMagicLinkEndpoint } from '@wildland/core/api/authEndpoints';
import { startTrialEndpoint } from '@wildland/core/api/billingEndpoints';
import { expect, test } from 'vitest';
import { requestMail } from '../auth/testing/requestMail';
import { setUpTestServer, type TestUser } from '../testing/TestServer';
import { runAdminCommand } from './adminCommand';

const server = setUpTestServer();

const runCommand = (...args: string[]) => runAdminCommand(server.context, args);
const createFreeUser = () => server.createUser({ entitlementStatus: 'none' });

async function pullStatus(user: TestUser) {
  return (await server.postSync(user)).account.entitlement.status;
}

test('grants to several addresses', async () => {
  const users = [await createFreeUser(), await createFreeUser()];

  await runCommand('grant', ...users.map(({ email }) => email.toUpperCase()));

  expect(await Promise.all(users.map(pullStatus))).toEqual(['active', 'active']);
});

test('prints the expiry of a grant with --days', async () => {
  const { email } = await createFreeUser();

  const result = await runCommand('grant', '--days', '10', email);

  expect(result).toEqual({ ok: true, value: `${email}: active until 2026-08-25T21:00:00.000Z` });
});

test('a grant applies to someone who signs up later', async () => {
  await runCommand('grant', 'rookie@example.com');
  const { linkToken } = await requestMail(server, 'rookie@example.com');

  const { body } = await server.postRequest(null, verifyMagicLinkEndpoint, { linkToken });

  expect(body.account.entitlement.status).toBe('active');
});

test('revokes a grant', async () => {
  const user = await createFreeUser();
  await runCommand('grant', user.email);

  await runCommand('revoke', user.email);

  expect(await pullStatus(user)).toBe('expired');
});

test('revoking a grant leaves a running trial', async () => {
  const user = await createFreeUser();
  await server.postRequest(user, startTrialEndpoint, {});

  await runCommand('revoke', user.email);

  expect(await pullStatus(user)).toBe('trial');
});

test('one invalid address prevents the whole grant', async () => {
  const user = await createFreeUser();

  await runCommand('grant', user.email, 'crew7');

  expect(await pullStatus(user)).toBe('none');
});

test.each([
  [[], 'Expected grant or revoke'],
  [['grant'], 'Expected at least one email address'],
  [['grant', 'crew7'], 'Invalid email address "crew7"'],
  [['grant', '--days', '0', 'crew@example.com'], '--days must be 1 to 9999'],
  [['grant', '--weeks', '2'], "Unknown option '--weeks'"],
  [['revoke', 'unknown@example.com'], 'No account for unknown@example.com'],
])('refuses the arguments %j', async (args, expectedMessage) => {
  expect(await runCommand(...args)).toEqual({
    ok: false,
    error: expect.stringContaining(expectedMessage),
  });
});
