import { resolve } from 'node:path';
import { build, type Plugin } from 'esbuild';
import { expect, test } from 'vitest';

/** The entry point, and the routes that expo-router loads to show the map. */
const ENTRY_PATHS = [
  'apps/mobile/index.tsx',
  'packages/app/routes/+native-intent.tsx',
  'packages/app/routes/_layout.tsx',
  'packages/app/routes/(tabs)/_layout.tsx',
  'packages/app/routes/(tabs)/index.tsx',
];

/** Libraries, assets, and the WebView component, which Metro bundles separately. */
const LEAF_PATTERN = /^(?!\.|@wildland\/)|\.\w+$|\/PdfWebView$/;

const skipLeavesPlugin: Plugin = {
  name: 'skip-leaves',
  setup: (bundler) =>
    bundler.onResolve({ filter: /./ }, ({ path, kind }) =>
      kind !== 'entry-point' && LEAF_PATTERN.test(path) ? { external: true } : null,
    ),
};

/** Metro evaluates each static import before its importer. Maps each such module to an importer. */
async function findStartupModules() {
  const { metafile } = await build({
    absWorkingDir: resolve(import.meta.dirname, '../..'),
    entryPoints: ENTRY_PATHS,
    bundle: true,
    metafile: true,
    outdir: 'unwritten',
    write: false,
    plugins: [skipLeavesPlugin],
  });
  const importersByPath = new Map(ENTRY_PATHS.map((path) => [path, 'entry']));
  for (const importer of importersByPath.keys()) {
    for (const { path, kind } of metafile.inputs[importer]?.imports ?? []) {
      if (kind === 'import-statement') importersByPath.set(path, importer);
    }
  }
  return [...importersByPath];
}

const startupModules = await findStartupModules();

function findMatches(pattern: RegExp) {
  return startupModules.filter(([path]) => pattern.test(path));
}

test('the phone evaluates the map at start', () => {
  expect(findMatches(/\/MapScreen\.tsx$|^@rnmapbox\/maps$/)).toHaveLength(2);
});

test.each([
  ['the guide', /generated\/guide|^minisearch/],
  ['the gazetteer', /places\/gazetteer|generated\/gazetteer/i],
  ['the PDF libraries', /pdf-lib|pdfjs|generated\/pdf/],
  ['the print layout', /print\/(composeMap|canvas\/)/],
  ['the file readers', /formats\/import\/(archive|geojson|gpx|kml|shapefile)\/|^saxen|^papaparse/],
  ['the file writers', /formats\/export\/write/],
])('the phone does not evaluate %s at start', (_name, pattern) => {
  expect(findMatches(pattern)).toEqual([]);
});
