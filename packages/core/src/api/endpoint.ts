import * as v from 'valibot';

/** The contract of one JSON-over-POST call, shared by the API client and the server. */
export interface Endpoint<Request, Response, ErrorCode extends string> {
  path: string;
  requestSchema: v.GenericSchema<unknown, Request>;
  responseSchema: v.GenericSchema<unknown, Response>;
  /** The HTTP status of each failure that is particular to this endpoint. */
  errorStatuses: Record<ErrorCode, number>;
  /** The limit on the decompressed request body, where the server's default is too small. */
  maxRequestBytes?: number;
}

/** Infers the type parameters of `endpoint`. */
export function defineEndpoint<Request, Response, ErrorCode extends string = never>(
  endpoint: Endpoint<Request, Response, ErrorCode>,
): Endpoint<Request, Response, ErrorCode> {
  return endpoint;
}

export const emptyBodySchema = v.object({});

export const errorBodySchema = v.object({ code: v.string() });

/** Failures that any call can have. `unreachable` covers network errors and timeouts. */
export type CommonErrorCode = 'unreachable' | 'unauthorized' | 'server_error';
