import { sql } from 'kysely';
import type { ServerContext } from '../context';

// A load balancer polls these routes, which would fill the log.
const ROUTE_OPTIONS = { logLevel: 'warn' } as const;

/** `/health` says that the process is alive, and `/ready` that it can also reach PostgreSQL. */
export function registerHealthRoutes({ server, db }: ServerContext): void {
  server.get('/health', ROUTE_OPTIONS, () => ({ status: 'ok' }));
  server.get('/ready', ROUTE_OPTIONS, (_request, reply) =>
    sql`SELECT 1`.execute(db).then(
      () => reply.send({ status: 'ok' }),
      () => reply.code(503).send({ status: 'database_unavailable' }),
    ),
  );
}
