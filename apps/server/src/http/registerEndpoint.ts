import type { Endpoint } from '@wildland/core/api/endpoint';
import type { Result } from '@wildland/core/result';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { findRequestSession, type Session } from '../auth/sessions';
import type { ServerContext } from '../context';

const DEFAULT_MAX_REQUEST_BYTES = 16 * 1024;

interface PublicCall<Request> {
  body: Request;
  ipAddress: string;
  /** When the request headers arrived, which on a slow link is long before the body. */
  receivedAtMs: number;
}

export interface AuthenticatedCall<Request> extends PublicCall<Request> {
  session: Session;
}

type Handler<Call, Response, ErrorCode> = (
  call: Call,
) => Promise<Result<NoInfer<Response>, NoInfer<ErrorCode>>>;

async function handleCall<Request, Response, ErrorCode extends string>(
  { clock }: ServerContext,
  endpoint: Endpoint<Request, Response, ErrorCode>,
  reply: FastifyReply,
  handler: Handler<PublicCall<Request>, Response, ErrorCode>,
): Promise<FastifyReply> {
  const receivedAtMs = clock.getTimeMs() - Math.round(reply.elapsedTime);
  const parsedBody = v.safeParse(endpoint.requestSchema, reply.request.body, { abortEarly: true });
  if (!parsedBody.success) {
    const message = `Invalid value at ${v.getDotPath(parsedBody.issues[0]) ?? 'the body root'}`;
    return reply.code(400).send({ code: 'invalid_request', message });
  }

  const result = await handler({
    body: parsedBody.output,
    ipAddress: reply.request.ip,
    receivedAtMs,
  });
  if (result.ok) return reply.send(result.value);
  const status: number = endpoint.errorStatuses[result.error];
  return reply.code(status).send({ code: result.error });
}

export function registerPublicEndpoint<Request, Response, ErrorCode extends string>(
  context: ServerContext,
  endpoint: Endpoint<Request, Response, ErrorCode>,
  handler: Handler<PublicCall<Request>, Response, ErrorCode>,
): void {
  context.server.post(endpoint.path, {
    bodyLimit: endpoint.maxRequestBytes ?? DEFAULT_MAX_REQUEST_BYTES,
    config: { documentation: { endpoint, requiresSession: false } },
    handler: (_request, reply) => handleCall(context, endpoint, reply, handler),
  });
}

/** Registers an endpoint that needs a session. The token is checked before the body is read. */
export function registerEndpoint<Request, Response, ErrorCode extends string>(
  context: ServerContext,
  endpoint: Endpoint<Request, Response, ErrorCode>,
  handler: Handler<AuthenticatedCall<Request>, Response, ErrorCode>,
): void {
  const sessionsByRequest = new WeakMap<FastifyRequest, Session>();

  context.server.post(endpoint.path, {
    bodyLimit: endpoint.maxRequestBytes ?? DEFAULT_MAX_REQUEST_BYTES,
    config: { documentation: { endpoint, requiresSession: true } },
    onRequest: async (request, reply) => {
      const session = await findRequestSession(context, request);
      if (!session) return reply.code(401).send({ code: 'unauthorized' });
      sessionsByRequest.set(request, session);
    },
    handler: (request, reply) => {
      const session = sessionsByRequest.get(request);
      if (!session) throw new Error(`onRequest stored no session for ${endpoint.path}`);
      return handleCall(context, endpoint, reply, (call) => handler({ ...call, session }));
    },
  });
}
