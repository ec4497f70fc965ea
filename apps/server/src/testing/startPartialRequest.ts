import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { previewMagicLinkEndpoint } from '@wildland/core/api/authEndpoints';

/**
 * Sends only the headers of a request on a keep-alive connection, and waits until the server has
 * read them. The complete request gets status 401.
 */
export async function startPartialRequest(serverUrl: string) {
  const request = createRequest(serverUrl + previewMagicLinkEndpoint.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    agent: new Agent({ keepAlive: true }),
  });
  await once(request, 'continue');

  return {
    sendBody: () => request.end(JSON.stringify({ linkToken: 'unknown' })),
    /** The response status, or the code of the connection error. */
    outcome: once(request, 'response').then(
      ([response]) => response.resume().statusCode,
      (error) => error.code,
    ),
  };
}
