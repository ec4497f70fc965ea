import { buildDevServer, type DevServerOptions } from '../../dev/server/buildDevServer';
import { createTemporaryDatabase } from './temporaryDatabase';

/** Starts the development server on a free loopback port, with a new database. */
export async function startTestServer({ environment, overrides }: Partial<DevServerOptions> = {}) {
  const database = await createTemporaryDatabase();
  const context = await buildDevServer({
    environment: { DATABASE_URL: database.url, LOG_LEVEL: 'error', ...environment },
    overrides,
  });
  const url = await context.server.listen({ host: '127.0.0.1', port: 0 });

  async function stopServer() {
    await context.server.close();
    await database.dropDatabase();
  }

  return { url, context, stopServer };
}
