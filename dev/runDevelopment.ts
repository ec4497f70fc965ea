import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { runExpo } from '../scripts/runExpo';
import { printSummary } from './printSummary';
import { loadEnvironment } from './server/environment';
import { startDevServer } from './server/startDevServer';

const METRO_POLL_INTERVAL_MS = 250;

const { values: flags } = parseArgs({
  options: {
    phone: { type: 'boolean' },
    'live-tiles': { type: 'boolean' },
    'terrain-directory': { type: 'string' },
  },
});
const { APP_PORT = '8081' } = loadEnvironment();
const appUrl = `http://localhost:${APP_PORT}`;

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress)
    throw new Error('No LAN address. Connect this computer to the network that the phone uses.');
  return lanAddress.address;
}

async function waitForMetro(): Promise<void> {
  while (!(await fetch(`${appUrl}/status`).catch(() => null))?.ok) {
    await sleep(METRO_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function runDevelopment(): Promise<void> {
  console.log('Starting the server and Metro…');
  const host = flags.phone ? getLanAddress() : '127.0.0.1';
  const { server, config } = await startDevServer({
    environment: { HOST: host, DESKTOP_APP_URL: appUrl },
    tiles: { isLive: flags['live-tiles'], terrainDirectory: flags['terrain-directory'] },
  });
  const apiUrl = `http://${host}:${config.PORT}`;
  void waitForMetro().then(() => printSummary(flags.phone ? null : appUrl, apiUrl));

  const shutdown = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => shutdown.abort());
  const project = flags.phone
    ? { directory: 'phone', args: ['--dev-client'] }
    : { directory: 'browser', args: ['--web', '--localhost'] };
  try {
    await runExpo(
      join(import.meta.dirname, project.directory),
      ['start', '--port', APP_PORT, ...project.args],
      {
        stdio: 'inherit',
        cancelSignal: shutdown.signal,
        env: {
          BROWSER: 'none',
          EXPO_PUBLIC_API_URL: apiUrl,
          // Otherwise Expo downloads its phone debugger and advertises itself on the LAN.
          EXPO_UNSTABLE_HEADLESS: String(!flags.phone),
          // Headless mode would print a warning that it skips this check.
          EXPO_NO_WEB_SETUP: 'false',
        },
      },
    );
  } catch (error) {
    if (!shutdown.signal.aborted) throw error;
  } finally {
    await server.close();
  }
}

await runDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
