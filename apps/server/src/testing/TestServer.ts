import { FakeClock } from '@wildland/core/testing/FakeClock';
import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from '../../../../test/support/startTestServer';
import { TestClient } from '../../../../test/support/TestClient';
import type { ServerContext, ServerDependencies } from '../context';

export { getFeatures, getIncidents, type TestUser } from '../../../../test/support/TestClient';

class TestServer extends TestClient<FakeClock> {
  context!: ServerContext;

  get db() {
    return this.context.db;
  }
}

/** Runs a server with a fake clock and a database of its own for the tests of one file. */
export function setUpTestServer(overrides: Partial<ServerDependencies> = {}) {
  const server = new TestServer('', new FakeClock());
  let stopServer: () => Promise<void>;

  beforeAll(async () => {
    const started = await startTestServer({ overrides: { clock: server.clock, ...overrides } });
    server.url = started.url;
    server.context = started.context;
    stopServer = started.stopServer;
  });
  afterAll(() => stopServer());
  return server;
}
