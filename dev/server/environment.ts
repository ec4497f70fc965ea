import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url).href);

/** The process environment, with the repository's `.env` file filling in unset variables. */
export function loadEnvironment(): Record<string, string | undefined> {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return process.env;
}
