import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Jest loads the whole app again for each test file, which takes longer than most files' tests.
// `npm test` therefore runs them as this one file. `npx jest PATH` still runs one by itself.

const APP_DIRECTORY = resolve('packages/app/src');

const testPaths = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.test.tsx'))
  .sort();

describe.each(testPaths)('%s', (path) => {
  jest.requireActual(join(APP_DIRECTORY, path));
});
