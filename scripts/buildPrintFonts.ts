import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { deflateSync } from 'node:zlib';
import type { PrintFont } from '@wildland/core/print/canvas/embedFont';
import { openSync, type Font } from 'fontkit';

// The fonts are parsed here, because fontkit needs text decoders that Hermes lacks.
const OUTPUT_URL = new URL('../packages/core/generated/printFonts.json', import.meta.url);

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Keeps one glyph for each character, and no layout tables. */
function buildPrintFont(weight: string): PrintFont {
  const path = resolveModule(
    `@expo-google-fonts/source-sans-3/${weight}/SourceSans3_${weight}.ttf`,
  );
  const font = openSync(path) as Font;
  const subset = font.createSubset();
  const glyphs: PrintFont['glyphs'] = {};
  for (const codePoint of font.characterSet) {
    const glyph = font.glyphForCodePoint(codePoint);
    // The type declarations say that this returns a boolean; it returns the glyph's new ID.
    const id = Number(subset.includeGlyph(glyph));
    glyphs[String.fromCodePoint(codePoint)] = [
      id,
      glyph.advanceWidth,
      Math.max(0, Math.round(glyph.bbox.maxY)),
    ];
  }
  const { postscriptName, ascent, descent, capHeight, xHeight, bbox } = font;
  return {
    name: postscriptName,
    ascent,
    descent,
    capHeight,
    xHeight,
    box: [bbox.minX, bbox.minY, bbox.maxX, bbox.maxY],
    glyphs,
    compressedBase64: deflateSync(subset.encode()).toString('base64'),
  };
}

mkdirSync(new URL('.', OUTPUT_URL), { recursive: true });
writeFileSync(
  OUTPUT_URL,
  JSON.stringify({ regular: buildPrintFont('400Regular'), bold: buildPrintFont('700Bold') }),
);
