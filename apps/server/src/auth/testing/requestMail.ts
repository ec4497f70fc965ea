import { requestMagicLinkEndpoint } from '@wildland/core/api/authEndpoints';
import { readLatestMail } from '../../../../../test/support/readLatestMail';
import type { TestClient } from '../../../../../test/support/TestClient';

export async function requestMail(server: TestClient, email: string, purpose?: 'password') {
  await server.postRequest(null, requestMagicLinkEndpoint, { email, purpose });
  return readLatestMail(server, email);
}
