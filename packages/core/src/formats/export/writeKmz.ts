import { fromBase64 } from '@exodus/bytes/base64.js';
import { Zip, ZipDeflate } from 'fflate';
import { concatenateBytes } from '../../files/concatenateBytes';
import { pushChunks } from '../../files/pushChunks';
import { findFeatureSymbol } from '../../symbols/symbolCatalog';
import { encodeTexts } from '../../text/encodeText';
import { runSubtask, type Task } from '../../time/task';
import type { ExportDocument } from './exportDocument';
import { writeKml } from './writeKml';

/** PNG data URIs by symbol code. */
export type SymbolImages = Record<string, { uri: string }>;

function getIconPath(symbolCode: string): string {
  return `icons/${symbolCode}.png`;
}

function* writeArchive(kml: Uint8Array, icons: Map<string, Uint8Array>): Task<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  function addEntry(path: string): ZipDeflate {
    const entry = new ZipDeflate(path, { level: 3 });
    zip.add(entry);
    return entry;
  }

  yield* pushChunks(addEntry('doc.kml'), kml);
  for (const [symbolCode, png] of icons) addEntry(getIconPath(symbolCode)).push(png, true);
  zip.end();
  return concatenateBytes(chunks);
}

function getIcons(
  { features }: ExportDocument,
  symbolImages: SymbolImages,
): Map<string, Uint8Array> {
  const icons = new Map<string, Uint8Array>();
  for (const symbol of new Set(features.map(findFeatureSymbol))) {
    if (symbol?.kind !== 'point') continue;
    const [, base64] = symbolImages[symbol.code]?.uri.split(',') ?? [];
    if (base64) icons.set(symbol.code, fromBase64(base64));
  }
  return icons;
}

export function* writeKmz(
  exportDocument: ExportDocument,
  symbolImages: SymbolImages,
): Task<Uint8Array> {
  const icons = getIcons(exportDocument, symbolImages);
  const iconPaths = new Map([...icons.keys()].map((code) => [code, getIconPath(code)]));
  const texts = yield* runSubtask(writeKml(exportDocument, iconPaths), 0, 0.25);
  const kml = yield* runSubtask(encodeTexts(texts), 0.25, 0.3);
  return yield* runSubtask(writeArchive(kml, icons), 0.3, 1);
}
