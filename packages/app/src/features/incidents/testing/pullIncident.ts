import { getIncidents, type TestUser } from '../../../../../../test/support/TestClient';
import { server } from '../../../testing/testServices';

/** The server's record of the only incident of `user`; undefined when they have none. */
export async function pullIncident(user: TestUser) {
  return getIncidents(await server.postSync(user))[0];
}
