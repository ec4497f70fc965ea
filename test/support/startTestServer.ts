import { randomBytes } from 'node:crypto';
import { buildDevServer, type DevServerOptions } from '../../dev/server/buildDevServer';
import { dropDatabase, ensureDatabase } from '../../dev/server/localPostgres';

/** Starts the development server on a free loopback port, with a new database. */
export async function startTestServer({ environment, overrides }: Partial<DevServerOptions> = {}) {
  const databaseName = `wildland_test_${randomBytes(6).toString('hex')}`;
  const context = await buildDevServer({
    environment: {
      DATABASE_URL: await ensureDatabase(databaseName),
      LOG_LEVEL: 'error',
      ...environment,
    },
    overrides,
  });
  const url = await context.server.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    await context.server.close();
    await dropDatabase(databaseName);
  }

  return { url, context, stopServer };
}
