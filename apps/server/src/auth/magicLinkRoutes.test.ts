import { randomUUID } from 'node:crypto';
import {
  previewMagicLinkEndpoint,
  requestMagicLinkEndpoint,
  verifyMagicLinkEndpoint,
} from '@wildland/core/api/authEndpoints';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../testing/TestServer';
import { requestMail } from './testing/requestMail';

const server = setUpTestServer();

const generateEmail = () => `crew-${randomUUID()}@example.com`;
const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');
const postEmail = (email: string) => server.postRequest(null, requestMagicLinkEndpoint, { email });

function postCode(email: string, code: string) {
  return server.postRequest(null, verifyMagicLinkEndpoint, { email, code });
}

function postLinkToken(linkToken: string) {
  return server.postRequest(null, verifyMagicLinkEndpoint, { linkToken });
}

function repeatCall<Value>(count: number, call: () => Promise<Value>) {
  return Promise.all(Array.from({ length: count }, call));
}

test('a mailed code creates an account with no entitlement', async () => {
  const { code } = await requestMail(server, 'engine-341@example.com');

  const { body } = await postCode('engine-341@example.com', code);

  expect(body).toMatchObject({
    account: { displayName: 'engine-341', entitlement: { status: 'none' } },
  });
});

test('a link signs in to the existing account', async () => {
  const { email, userId } = await server.createUser();
  const { linkToken } = await requestMail(server, email);

  const { body } = await postLinkToken(linkToken);

  expect(body.account.userId).toBe(userId);
});

test.each(['text', 'html'] as const)('the %s part links to both apps', async (part) => {
  const mail = await requestMail(server, generateEmail());

  expect(mail[part]).toContain(`http://localhost:8081/open#/sign-in/link?token=${mail.linkToken}`);
  expect(mail[part]).toContain(`http://localhost:8081/sign-in/link#${mail.linkToken}`);
});

test('answers a known and an unknown address identically', async () => {
  const { email } = await server.createUser();

  expect(await postEmail(email)).toEqual(await postEmail(generateEmail()));
});

test('stores only hashes of the code and the link token', async () => {
  const { code, linkToken } = await requestMail(server, generateEmail());

  const rows = await server.db.selectFrom('magicLinks').selectAll().execute();

  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${linkToken}`));
});

test('previewing a link names its address and does not consume it', async () => {
  const { to, linkToken } = await requestMail(server, generateEmail());

  const preview = await server.postRequest(null, previewMagicLinkEndpoint, { linkToken });

  expect(preview.body).toEqual({ email: to });
  expect((await postLinkToken(linkToken)).status).toBe(200);
});

test('only one of several concurrent uses of a code succeeds', async () => {
  const { to, code } = await requestMail(server, generateEmail());

  const responses = await repeatCall(3, () => postCode(to, code));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('using the code consumes the link', async () => {
  const { to, code, linkToken } = await requestMail(server, generateEmail());
  await postCode(to, code);

  expect((await postLinkToken(linkToken)).body).toEqual({ code: 'invalid_link' });
});

test('refuses a code that was mailed to another address', async () => {
  const { code } = await requestMail(server, generateEmail());

  expect((await postCode(generateEmail(), code)).body).toEqual({ code: 'invalid_code' });
});

test('the code and the link expire after 15 minutes', async () => {
  const { to, code, linkToken } = await requestMail(server, generateEmail());

  await server.clock.advanceTime(15 * MINUTE_MS);

  expect((await postCode(to, code)).status).toBe(401);
  expect((await postLinkToken(linkToken)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])('the correct code after %i wrong ones gets status %i', async (wrongCount, expectedStatus) => {
  const { to, code } = await requestMail(server, generateEmail());
  await repeatCall(wrongCount, () => postCode(to, getWrongCode(code)));

  expect((await postCode(to, code)).status).toBe(expectedStatus);
});

test('30 wrong codes block the code of a new mail, but not its link', async () => {
  const email = generateEmail();
  await repeatCall(30, () => postCode(email, '000000'));

  const { code, linkToken } = await requestMail(server, email);

  expect((await postCode(email, code)).status).toBe(429);
  expect((await postLinkToken(linkToken)).status).toBe(200);
});

test('a new mail replaces the previous one', async () => {
  const firstMail = await requestMail(server, generateEmail());

  await requestMail(server, firstMail.to);

  expect((await postLinkToken(firstMail.linkToken)).status).toBe(401);
});

test('a failed delivery is reported and leaves the previous code valid', async () => {
  const { to, code } = await requestMail(server, generateEmail());
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new Error('Refused'));

  const response = await postEmail(to);

  expect(response).toEqual({ status: 503, body: { code: 'mail_failed' } });
  expect((await postCode(to, code)).status).toBe(200);
});

test('refuses a sixth mail to one address', async () => {
  const email = generateEmail();
  await repeatCall(5, () => postEmail(email));

  expect((await postEmail(email)).status).toBe(429);
});

test('mails a whole crew that shares one IP address', async () => {
  const responses = await repeatCall(20, () => postEmail(generateEmail()));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(20);
});
