import { startTestServer } from '../support/startTestServer';

const { url, stopServer } = await startTestServer();
process.once('disconnect', stopServer);
process.send?.(url);
