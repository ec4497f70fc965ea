import { expect, test } from 'vitest';
import { FakeClock } from '../testing/FakeClock';
import { runTask } from '../time/task';
import { decodeFile, decodeText } from './decodeText';

const LONG_TEXT = `${'🔥'.repeat(1000)} Cañón`.repeat(200);

test.each([
  ['UTF-8', Buffer.from(LONG_TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${LONG_TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${LONG_TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${LONG_TEXT}`, 'utf16le').swap16()],
])('decodes %s across chunk boundaries', async (_encoding, bytes) => {
  expect(await runTask(decodeFile(bytes), { clock: new FakeClock() })).toBe(LONG_TEXT);
});

test('decodes the letters and punctuation of Windows-1252', () => {
  expect(decodeText(Buffer.from('Devil\x92s Ca\xf1\xf3n', 'latin1'))).toBe('Devil’s Cañón');
});
