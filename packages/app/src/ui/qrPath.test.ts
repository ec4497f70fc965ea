import decodeQr from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { buildQrPath } from './qrPath';

test.each([
  ['a link', 'wildlandfire://join?code=K7QM4XHP'],
  ['accented text', 'Cañón Fire · División A'],
  ['1,000 characters', 'ABCDEFG234'.repeat(100)],
])('the drawn path of %s decodes to its text', async (_description, text) => {
  const { path, moduleCount } = buildQrPath(text);
  const svg = `<svg width="600" height="600" viewBox="0 0 ${moduleCount} ${moduleCount}">
    <rect width="100%" height="100%" fill="white"/><path d="${path}"/></svg>`;

  const pixels = await sharp(Buffer.from(svg)).raw().toBuffer();

  expect(decodeQr(new Uint8ClampedArray(pixels), 600, 600)?.data).toBe(text);
});
