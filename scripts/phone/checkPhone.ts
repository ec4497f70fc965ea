import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { runExpo } from '../runExpo';
import { checkNativeProjects } from './checkNativeProjects';

const PROJECT_DIRECTORY = resolve(import.meta.dirname, '../../apps/mobile');
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test)\/|^\/(apps|packages)\/.*\/testing\/|\/(maplibre-gl|lokijs|better-sqlite3)\//;

function checkBundle(exportDirectory: string, platform: string): Record<string, boolean> {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  const bundlePath = join(
    bundleDirectory,
    String(readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'))),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB of Hermes bytecode from ${sources.length} modules`);
  for (const source of forbiddenSources) console.log(`  forbidden: ${source}`);
  return {
    [`${platform} bundle contains the app`]: sources.includes('/packages/app/src/App.tsx'),
    [`${platform} bundle contains no development, test or browser code`]:
      forbiddenSources.length === 0,
  };
}

async function checkBundles(): Promise<Record<string, boolean>> {
  const exportDirectory = mkdtempSync(join(tmpdir(), 'wildland-export-'));
  try {
    await runExpo(PROJECT_DIRECTORY, ['export', '--source-maps', '--output-dir', exportDirectory]);
    return { ...checkBundle(exportDirectory, 'ios'), ...checkBundle(exportDirectory, 'android') };
  } finally {
    rmSync(exportDirectory, { recursive: true, force: true });
  }
}

const results = Object.entries({
  ...(await checkNativeProjects(PROJECT_DIRECTORY)),
  ...(await checkBundles()),
});
const failures = results.filter(([, hasPassed]) => !hasPassed);
for (const [description] of failures) console.log(`FAILED: ${description}`);
console.log(`${results.length - failures.length} passed, ${failures.length} failed`);
process.exitCode = failures.length > 0 ? 1 : 0;
