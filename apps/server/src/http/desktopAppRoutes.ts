import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { ServerContext } from '../context';

/** Answers requests that match no API route: with the desktop app, if this server has it. */
export async function registerDesktopAppRoutes({ server, config }: ServerContext): Promise<void> {
  const directory = config.DESKTOP_APP_DIRECTORY;
  if (directory) await server.register(fastifyStatic, { root: resolve(directory) });

  // The app routes in the browser, so each of its pages is the same document.
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest = request.method === 'GET' && request.headers.accept?.includes('text/html');
    return directory && isPageRequest
      ? reply.sendFile('index.html')
      : reply.code(404).send({ code: 'not_found' });
  });
}
