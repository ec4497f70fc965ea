import { concatenateBytes } from '../files/concatenateBytes';
import { mapItems, type Task } from '../time/task';

/** Encodes the concatenation of `texts` as UTF-8, without building it as one string. */
export function* encodeTexts(texts: string[]): Task<Uint8Array> {
  const encoder = new TextEncoder();
  return concatenateBytes(yield* mapItems(texts, (text) => encoder.encode(text)));
}
