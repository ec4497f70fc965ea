import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { build } from 'esbuild';

// A WebView page that loads from a file URL cannot fetch, so pdf.js's files are embedded in JSON.
const OUTPUT_URL = new URL('../packages/app/generated/pdfAssets.json', import.meta.url);

/** The image decoders, and the two standard fonts that have no substitute on a device. */
const BINARY_PATHS = [
  ['wasm', 'openjpeg.wasm'],
  ['wasm', 'jbig2.wasm'],
  ['standard_fonts', 'FoxitSymbol.pfb'],
  ['standard_fonts', 'FoxitDingbats.pfb'],
] as const;

const { resolve: resolveModule } = createRequire(import.meta.url);

const { outputFiles } = await build({
  entryPoints: [resolveModule('../packages/app/src/features/pdfMaps/browser/pdfWorker.ts')],
  bundle: true,
  // Such a page cannot start a module worker either.
  format: 'iife',
  define: { 'import.meta.url': 'self.location.href' },
  minify: true,
  write: false,
});

const base64ByFileName: Record<string, string> = {};
for (const [directory, fileName] of BINARY_PATHS) {
  base64ByFileName[fileName] = await readFile(
    resolveModule(`pdfjs-dist/${directory}/${fileName}`),
    'base64',
  );
}

await mkdir(new URL('.', OUTPUT_URL), { recursive: true });
await writeFile(
  OUTPUT_URL,
  JSON.stringify({ workerSource: outputFiles[0]?.text, base64ByFileName }),
);
