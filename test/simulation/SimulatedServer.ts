import { randomBytes } from 'node:crypto';
import type { ServerContext } from '@wildland/server/context';
import { buildDevServer } from '../../dev/server/buildDevServer';
import { dropDatabase, ensureDatabase } from '../../dev/server/localPostgres';

/** The real server on a database of its own, with a clock that the simulation sets and no socket. */
export class SimulatedServer {
  context!: ServerContext;
  timeMs = 0;
  private readonly databaseName = `wildland_simulation_${randomBytes(6).toString('hex')}`;
  private databaseUrl: string | undefined;

  async startServer(): Promise<void> {
    this.databaseUrl ??= await ensureDatabase(this.databaseName);
    this.context = await buildDevServer({
      environment: { DATABASE_URL: this.databaseUrl, LOG_LEVEL: 'silent' },
      overrides: { clock: { getTimeMs: () => this.timeMs, setTimer: () => () => undefined } },
    });
  }

  async restartServer(): Promise<void> {
    await this.context.server.close();
    await this.startServer();
  }

  async stopServer(): Promise<void> {
    await this.context.server.close();
    await dropDatabase(this.databaseName);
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
