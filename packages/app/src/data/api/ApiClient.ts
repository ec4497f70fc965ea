import { errorBodySchema, type CommonErrorCode, type Endpoint } from '@wildland/core/api/endpoint';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import * as v from 'valibot';
import type { DataServices } from '../dataLayer';
import type { SessionStore } from '../SessionStore';
import { postJson } from './postJson';

function parseBody<Body>(schema: v.GenericSchema<unknown, Body>, text: string): Body | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}

export class ApiClient {
  constructor(
    private readonly services: Pick<DataServices, 'apiUrl' | 'network' | 'clock'>,
    private readonly session: SessionStore,
  ) {}

  /** Calls `endpoint` with the current session. A refused token ends the session. */
  async callEndpoint<Request, Response, ErrorCode extends string>(
    endpoint: Endpoint<Request, Response, ErrorCode>,
    body: NoInfer<Request>,
    signal?: AbortSignal,
  ): Promise<Result<Response, ErrorCode | CommonErrorCode>> {
    const { token } = this.session.state.getState();
    const url = this.services.apiUrl + endpoint.path;
    const response = await postJson(this.services, { url, body, token, signal }).catch(() => null);
    if (!response) return createFailure('unreachable');

    if (response.isOk) {
      const value = parseBody(endpoint.responseSchema, response.text);
      return value === undefined ? createFailure('server_error') : createSuccess(value);
    }

    // The body decides, not the status: a captive portal's 401 must not end the session.
    const code = parseBody(errorBodySchema, response.text)?.code;
    if (code === 'unauthorized') {
      if (token !== null) await this.session.expireToken(token);
      return createFailure('unauthorized');
    }
    const isDeclared = code !== undefined && code in endpoint.errorStatuses;
    return createFailure(isDeclared ? (code as ErrorCode) : 'server_error');
  }
}
