import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { ServerContext } from '../context';

/** Serves the exported desktop app from `DESKTOP_APP_DIRECTORY`, if that is set. */
export async function registerDesktopAppRoutes({ server, config }: ServerContext): Promise<void> {
  if (config.DESKTOP_APP_DIRECTORY === undefined) return;

  await server.register(fastifyStatic, { root: resolve(config.DESKTOP_APP_DIRECTORY) });
  // The app routes in the browser, so each of its pages is the same document.
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return isPageRequest
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not_found' });
  });
}
