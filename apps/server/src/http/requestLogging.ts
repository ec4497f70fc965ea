import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs the route's pattern, because a URL can hold a sign-in token or a map position. */
export function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
  return { method: request.method, url: request.routeOptions.url };
}

/** Logs one line for each request instead of Fastify's two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, stack: error.stack }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}
