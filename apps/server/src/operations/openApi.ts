import { toJsonSchema } from '@valibot/to-json-schema';
import { APP_NAME } from '@wildland/core/api/appLinks';
import type { Endpoint } from '@wildland/core/api/endpoint';
import * as v from 'valibot';
import type { ServerContext } from '../context';

interface DocumentedEndpoint {
  endpoint: Endpoint<unknown, unknown, string>;
  requiresSession: boolean;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    documentation?: DocumentedEndpoint;
  }
}

function describeBody(description: string, schema: v.GenericSchema): object {
  // JSON Schema cannot express custom checks, so the server is stricter than the document.
  const jsonSchema = toJsonSchema(schema, {
    errorMode: 'ignore',
    typeMode: 'input',
    target: 'draft-2020-12',
  });
  return { description, content: { 'application/json': { schema: jsonSchema } } };
}

function describeOperation({ endpoint, requiresSession }: DocumentedEndpoint): object {
  const errors = Object.entries({
    invalid_request: 400,
    ...(requiresSession && { unauthorized: 401 }),
    ...endpoint.errorStatuses,
  });
  const responses: Record<number, object> = {
    200: describeBody('Success', endpoint.responseSchema),
  };
  for (const [, status] of errors) {
    const codes = errors.filter((error) => error[1] === status).map(([code]) => code);
    responses[status] = describeBody(codes.join(', '), v.object({ code: v.picklist(codes) }));
  }
  return {
    security: requiresSession ? [{ session: [] }] : [],
    requestBody: { required: true, ...describeBody('Request', endpoint.requestSchema) },
    responses,
  };
}

function buildDocument(endpoints: DocumentedEndpoint[]): object {
  return {
    openapi: '3.1.0',
    info: { title: `${APP_NAME} API`, version: '1' },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths: Object.fromEntries(
      endpoints.map((item) => [item.endpoint.path, { post: describeOperation(item) }]),
    ),
  };
}

/** Serves `/openapi.json`, which describes every endpoint registered after this call. */
export function registerOpenApiRoute({ server }: ServerContext): void {
  const endpoints: DocumentedEndpoint[] = [];
  server.addHook('onRoute', ({ config }) => {
    if (config?.documentation) endpoints.push(config.documentation);
  });
  let document: object | undefined;
  server.get('/openapi.json', () => (document ??= buildDocument(endpoints)));
}
