import { readFile } from 'node:fs/promises';

/** `source` is a path or an HTTP URL. The result is not a Buffer, which pdfjs-dist rejects. */
export async function readSourceBytes(source: string): Promise<Uint8Array> {
  if (!/^https?:\/\//.test(source)) return new Uint8Array(await readFile(source));
  const response = await fetch(source);
  if (!response.ok) throw new Error(`GET ${source} returned status ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
