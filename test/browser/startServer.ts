import { seedDemoIncident } from '../../dev/server/seed/seedDemoIncident';
import { simulateDemoMembers } from '../../dev/server/seed/simulateDemoMembers';
import { startTestServer } from '../support/startTestServer';

/** Starts the backend, which also serves the built desktop app. Returns Playwright's teardown. */
export default async function startServer() {
  const { url, context, stopServer } = await startTestServer({
    environment: { DESKTOP_APP_DIRECTORY: 'apps/desktop/dist' },
  });
  await seedDemoIncident(context);
  await simulateDemoMembers(context);
  process.env.TEST_SERVER_URL = url;
  return stopServer;
}
