import { readFileSync } from 'node:fs';
import type { FigureBlock } from '@wildland/core/guide/model';

/** Reads one of the project's SVG drawings. `path` is relative to the Markdown files. */
export function readDrawing(path: string): Pick<FigureBlock, 'aspectRatio' | 'image'> {
  const xml = readFileSync(new URL(`content/${path}`, import.meta.url), 'utf8');
  const viewBox = /viewBox="0 0 (\d+) (\d+)"/.exec(xml);
  if (!viewBox) throw new Error(`${path} has no viewBox that starts at 0 0.`);
  return { aspectRatio: Number(viewBox[1]) / Number(viewBox[2]), image: { format: 'svg', xml } };
}
