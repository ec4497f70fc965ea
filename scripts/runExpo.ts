import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa, type Options } from 'execa';
import desktopConfig from '../apps/desktop/app.json';

/** Metro caches absolute paths and the app's version here, so each checkout and version has its own. */
function createTemporaryDirectory(): string {
  const cacheKey = createHash('sha256')
    .update(import.meta.dirname + desktopConfig.expo.version)
    .digest('hex')
    .slice(0, 12);
  const directory = join(tmpdir(), `wildland-expo-${cacheKey}`);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Runs the Expo CLI in `projectDirectory`, without its requests to Expo's servers. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  options: Options = {},
): Promise<void> {
  await execa('expo', args, {
    ...options,
    cwd: projectDirectory,
    preferLocal: true,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      TMPDIR: createTemporaryDirectory(),
      ...options.env,
    },
  });
}
