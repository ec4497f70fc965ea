import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Answers with `{ code, message }`. The cause of a server error is logged and never sent. */
export function handleRequestError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalid_request', message: error.message });
  }
  // Only the stack is logged: the other fields of a PostgreSQL error can contain row data.
  request.log.error({ stack: error.stack }, 'Request failed');
  return reply.code(500).send({ code: 'server_error', message: 'Internal server error' });
}
