import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { build } from 'esbuild';
import { runExpo } from './runExpo';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../apps/desktop');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');

function listPrecacheEntries(): { url: string; revision: string }[] {
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .map((path) => ({
      url: `/${relative(OUTPUT_DIRECTORY, path)}`,
      revision: createHash('sha256').update(readFileSync(path)).digest('hex').slice(0, 16),
    }));
}

// By default, Metro compiles on only one of two cores.
const workerCount = String(availableParallelism());
await runExpo(PROJECT_DIRECTORY, ['export', '--platform', 'web', '--max-workers', workerCount]);
await build({
  entryPoints: [join(PROJECT_DIRECTORY, 'src/serviceWorker.ts')],
  outfile: join(OUTPUT_DIRECTORY, 'service-worker.js'),
  bundle: true,
  minify: true,
  define: { PRECACHE_ENTRIES: JSON.stringify(listPrecacheEntries()) },
});
