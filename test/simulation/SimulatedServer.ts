import type { ServerContext } from '@wildland/server/context';
import { buildDevServer } from '../../dev/server/buildDevServer';
import { createTemporaryDatabase, type TemporaryDatabase } from '../support/temporaryDatabase';

/** The real server on a database of its own, with a clock that the simulation sets and no socket. */
export class SimulatedServer {
  context!: ServerContext;
  timeMs = 0;
  private database!: TemporaryDatabase;

  async startServer(): Promise<void> {
    this.database ??= await createTemporaryDatabase();
    this.context = await buildDevServer({
      environment: { DATABASE_URL: this.database.url, LOG_LEVEL: 'silent' },
      overrides: { clock: { getTimeMs: () => this.timeMs, setTimer: () => () => undefined } },
    });
  }

  async restartServer(): Promise<void> {
    await this.context.server.close();
    await this.startServer();
  }

  async stopServer(): Promise<void> {
    await this.context.server.close();
    await this.database.dropDatabase();
  }

  async handleRequest(path: string, init: RequestInit): Promise<{ status: number; body: string }> {
    const response = await this.context.server.inject({
      method: 'POST',
      url: path,
      headers: init.headers as Record<string, string>,
      payload: Buffer.from(init.body as Uint8Array),
    });
    return { status: response.statusCode, body: response.body };
  }

  /** Handles a request only up to its first `stepCount` transactions and standalone queries. */
  async handlePartialRequest(path: string, init: RequestInit, stepCount: number): Promise<void> {
    const { pool } = this.context;
    const connect = pool.connect;
    let remainingStepCount = stepCount;
    pool.connect = () =>
      remainingStepCount-- > 0 ? connect.call(pool) : Promise.reject(new Error('Simulated crash'));
    await this.handleRequest(path, init);
    pool.connect = connect;
  }
}
