import { expect, test } from 'vitest';
import { parseConfig } from '../config';
import { createHttpServer } from './createHttpServer';

/** The client address of an in-process request from `peerAddress` with two forwarded addresses. */
async function readClientAddress(peerAddress: string, trustedProxyCount?: string) {
  const server = await createHttpServer(
    parseConfig({
      DATABASE_URL: 'postgres://database.invalid',
      DESKTOP_APP_URL: 'https://app.invalid',
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'sign-in@mail.invalid',
      LOG_LEVEL: 'silent',
      TRUSTED_PROXY_COUNT: trustedProxyCount,
    }),
  );
  server.get('/', (request) => request.ip);
  const headers = { 'x-forwarded-for': '198.51.100.9, 192.0.2.1' };
  return (await server.inject({ url: '/', headers, remoteAddress: peerAddress })).body;
}

test('takes the client address from a proxy on the same host by default', async () => {
  expect(await readClientAddress('127.0.0.1')).toBe('192.0.2.1');
});

test('ignores a forwarded address from another host by default', async () => {
  expect(await readClientAddress('203.0.113.5')).toBe('203.0.113.5');
});

test('takes the client address from behind TRUSTED_PROXY_COUNT proxies', async () => {
  expect(await readClientAddress('203.0.113.5', '2')).toBe('198.51.100.9');
});
