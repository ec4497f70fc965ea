import { strFromU8, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { systemClock } from '../time/clock';
import { runTask } from '../time/task';
import { removeStreams } from './removeStreams';

async function removeStreamsFromText(text: string): Promise<string | null> {
  const bytes = await runTask(removeStreams(strToU8(text)), { clock: systemClock });
  return bytes && strFromU8(bytes);
}

describe('removeStreams', () => {
  it.each([
    ['page content', 'q 1 0 0 1 0 0 cm Q'],
    ['the word stream', '(Intermittent stream) Tj'],
    ['an embedded PDF', '1 0 obj <<>> stream\nq Q\nendstream endobj 2 0 obj <<>> endobj'],
  ])('removes a stream that holds %s', async (_title, content) => {
    const text = `1 0 obj <</Length 2 0 R>>\r\nstream\r\n${content}\r\nendstream endobj %%EOF`;
    expect(await removeStreamsFromText(text)).toBe('1 0 obj <</Length 2 0 R>>\r\n endobj %%EOF');
  });

  it.each([
    ['an object stream', '1 0 obj <</Type/ObjStm>>stream\n2 0 <<>>\nendstream endobj %%EOF'],
    ['a cross-reference stream', '1 0 obj <</Type /XRef>> stream\n01\nendstream endobj %%EOF'],
    ['a layer named after a stream', '1 0 obj <</Name (Perennial stream)>> endobj %%EOF'],
  ])('keeps %s', async (_title, text) => {
    expect(await removeStreamsFromText(text)).toBe(text);
  });

  it.each([65_530, 65_533, 65_535, 65_536])(
    'finds a keyword at index %d, where a step ends',
    async (index) => {
      const dictionary = '<<>>'.padStart(index);
      const text = await removeStreamsFromText(`${dictionary}stream q Q endstream%%EOF`);
      expect(text?.trimStart()).toBe('<<>>%%EOF');
    },
  );

  it('returns null when the only end marker precedes the last stream', async () => {
    expect(
      await removeStreamsFromText('%%EOF 1 0 obj <<>> stream\nq Q\nendstream endobj 2 0'),
    ).toBeNull();
  });
});
