import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../../test/support/startTestServer';

const METRICS_TOKEN = 'metrics-token-for-tests';
let server;

beforeAll(async () => {
  server = await startTestServer({ environment: { METRICS_TOKEN } });
});
afterAll(() => server.stopServer());

test('is ready while PostgreSQL answers', async () => {
  const response = await fetch(`${server.url}/ready`);

  expect(response.status).toBe(200);
});

test('is not ready while PostgreSQL refuses connections', async ({ onTestFinished }) => {
  const connect = vi
    .spyOn(server.context.pool, 'connect')
    .mockRejectedValue(new Error('ECONNREFUSED'));
  onTestFinished(() => connect.mockRestore());

  const response = await fetch(`${server.url}/ready`);

  expect(response.status).toBe(503);
});

test('survives the loss of a database connection that is in use', async () => {
  const { pool } = server.context;
  const client = await pool.connect();
  const hasEnded = new Promise((resolve) => client.once('end', resolve));

  await pool.query('SELECT pg_terminate_backend($1)', [client.processID]);
  await hasEnded;
  client.release();

  expect((await fetch(`${server.url}/ready`)).status).toBe(200);
});

test('counts requests by route in the metrics', async () => {
  await fetch(`${server.url}/health`);

  const response = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });

  expect(await response.text()).toContain(
    'http_request_duration_seconds_count{route="/health",status="200"}',
  );
});

test('refuses metrics without the token', async () => {
  const response = await fetch(`${server.url}/metrics`);

  expect(response.status).toBe(401);
});

test('sends a content security policy', async () => {
  const { headers } = await fetch(`${server.url}/health`);

  expect(headers.get('content-security-policy')).toContain("default-src 'self'");
});

test('describes an endpoint in the OpenAPI document from its schema', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

  expect(paths['/sync'].post).toMatchObject({
    security: [{ session: [] }],
    requestBody: {
      content: { 'application/json': { schema: { required: ['since', 'changes', 'clientTime'] } } },
    },
  });
});
