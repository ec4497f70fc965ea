import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const CORE_URL = new URL('../packages/core/', import.meta.url);

// ensure-string calls the global `TextDecoder`. The phone's reads only UTF-8, and that of Node 20
// misreads Windows-1252, so this copy imports a complete one. In a browser, that is the native one.
await build({
  absWorkingDir: fileURLToPath(CORE_URL),
  entryPoints: ['ensure-string'],
  outfile: 'generated/ensureString.js',
  bundle: true,
  format: 'esm',
  banner: { js: "import { TextDecoder } from '@exodus/bytes/encoding-browser.js';" },
});
await writeFile(
  new URL('generated/ensureString.d.ts', CORE_URL),
  "export { ensureString } from 'ensure-string';\n",
);
