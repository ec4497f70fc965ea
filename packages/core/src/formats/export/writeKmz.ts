import { fromBase64 } from '@exodus/bytes/base64.js';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { concatenateBytes } from '../../featureTransfer/transferCodec';
import { findFeatureSymbol } from '../../symbols/symbolCatalog';
import { runSubtask, type Task } from '../../time/task';
import type { ExportDocument } from './exportDocument';
import { writeKml } from './writeKml';

const CHUNK_SIZE_BYTES = 32_768;

/** PNG data URIs by symbol code. */
export type SymbolImages = Record<string, { uri: string }>;

function getIconPath(symbolCode: string): string {
  return `icons/${symbolCode}.png`;
}

function* writeZip(files: (readonly [path: string, bytes: Uint8Array])[]): Task<Uint8Array> {
  const totalBytes = files.reduce((sum, [, bytes]) => sum + bytes.length, 0);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let finishedBytes = 0;
  for (const [path, bytes] of files) {
    const entry = new ZipDeflate(path, { level: 3 });
    zip.add(entry);
    for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
      const end = start + CHUNK_SIZE_BYTES;
      entry.push(bytes.subarray(start, end), end >= bytes.length);
      yield (finishedBytes + start) / totalBytes;
    }
    finishedBytes += bytes.length;
  }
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
  const kml = yield* runSubtask(writeKml(exportDocument, iconPaths), 0, 0.4);
  const iconFiles = [...icons].map(([code, png]) => [getIconPath(code), png] as const);
  return yield* runSubtask(writeZip([['doc.kml', strToU8(kml)], ...iconFiles]), 0.4, 1);
}
