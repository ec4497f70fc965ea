import { strFromU8, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { removeStreams } from './removeStreams';

function removeStreamsFromText(text: string): string | null {
  const bytes = removeStreams(strToU8(text));
  return bytes && strFromU8(bytes);
}

describe('removeStreams', () => {
  it.each([
    ['page content', 'q 1 0 0 1 0 0 cm Q'],
    ['the word stream', '(Intermittent stream) Tj'],
    ['an embedded PDF', '1 0 obj <<>> stream\nq Q\nendstream endobj 2 0 obj <<>> endobj'],
  ])('removes a stream that holds %s', (_title, content) => {
    const text = `1 0 obj <</Length 2 0 R>>\r\nstream\r\n${content}\r\nendstream endobj %%EOF`;
    expect(removeStreamsFromText(text)).toBe('1 0 obj <</Length 2 0 R>>\r\n endobj %%EOF');
  });

  it.each([
    ['an object stream', '1 0 obj <</Type/ObjStm>>stream\n2 0 <<>>\nendstream endobj %%EOF'],
    ['a cross-reference stream', '1 0 obj <</Type /XRef>> stream\n01\nendstream endobj %%EOF'],
    ['a layer named after a stream', '1 0 obj <</Name (Perennial stream)>> endobj %%EOF'],
  ])('keeps %s', (_title, text) => {
    expect(removeStreamsFromText(text)).toBe(text);
  });

  it('returns null when the only end marker precedes the last stream', () => {
    expect(
      removeStreamsFromText('%%EOF 1 0 obj <<>> stream\nq Q\nendstream endobj 2 0'),
    ).toBeNull();
  });
});
