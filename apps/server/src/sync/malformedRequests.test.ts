import { gzipSync } from 'node:zlib';
import { INITIAL_CURSOR } from '@wildland/core/sync/protocol';
import { buildFeatureChange } from '@wildland/core/testing/syncFactories';
import { expect, test } from 'vitest';
import { getFeatures, setUpTestServer, type TestUser } from '../testing/TestServer';

const server = setUpTestServer();

function buildBody(overrides: object = {}) {
  const changes = [buildFeatureChange()];
  return JSON.stringify({ since: INITIAL_CURSOR, changes, clientTime: 0, ...overrides });
}

/** A valid request with `json` as the value of an additional property. */
function buildPaddedBody(json: string) {
  return `{"padding":${json},${buildBody().slice(1)}`;
}

function postGzip(user: TestUser, payload: Buffer) {
  const headers = {
    authorization: `Bearer ${user.token}`,
    'content-type': 'application/json',
    'content-encoding': 'gzip',
  };
  return server.context.server.inject({ method: 'POST', url: '/sync', headers, payload });
}

test.each([
  ['truncated JSON', 400, () => buildBody().slice(0, -5)],
  ['a body that is not an object', 400, () => 'null'],
  ['a cursor of the wrong type', 400, () => buildBody({ since: 7 })],
  ['a change without an id', 400, () => buildBody({ changes: [buildFeatureChange(), {}] })],
  ['2,001 changes', 400, () => buildBody({ changes: Array(2001).fill(buildFeatureChange()) })],
  ['deep nesting', 400, () => buildPaddedBody('['.repeat(1e6) + ']'.repeat(1e6))],
  ['millions of values', 400, () => buildPaddedBody(`[${'[],'.repeat(2e6)}0]`)],
  ['a body that inflates past 40 MB', 413, () => buildPaddedBody(`"${'a'.repeat(42e6)}"`)],
])('answers %s with %i and changes nothing', async (_description, expectedStatus, buildJson) => {
  const user = await server.createUser();

  const response = await postGzip(user, gzipSync(buildJson(), { level: 1 }));

  expect(response.statusCode).toBe(expectedStatus);
  expect(getFeatures(await server.postSync(user))).toEqual([]);
});

test('answers a corrupt gzip stream with 400', async () => {
  const response = await postGzip(await server.createUser(), gzipSync(buildBody()).subarray(0, 40));

  expect(response.statusCode).toBe(400);
});

test('does not count brackets and escaped quotes in text as nesting', async () => {
  const creation = buildFeatureChange();
  const notes = '\\"[{'.repeat(100);

  const response = await server.postSync(await server.createUser(), {
    changes: [{ ...creation, fields: { ...creation.fields, notes } }],
  });

  expect(response.created).toMatchObject([{ changeId: creation.changeId }]);
});
