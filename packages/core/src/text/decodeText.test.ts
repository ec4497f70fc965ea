import { expect, test } from 'vitest';
import { decodeText } from './decodeText';

const TEXT = 'Devil’s Cañón';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Devil\x92s Ca\xf1\xf3n', 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe(TEXT);
});

test('decodes all of a Windows-1252 file whose first megabyte is also valid UTF-8', () => {
  const text = `CAFÉ°${' '.repeat(2 ** 20)}Cañón`;

  expect(decodeText(Buffer.from(text, 'latin1')).split(/ +/)).toEqual(['CAFÉ°', 'Cañón']);
});
