import { execa, type Options } from 'execa';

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
      ...options.env,
    },
  });
}
