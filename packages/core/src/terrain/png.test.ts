import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePng } from './png';

const SIZE = 64;

/** Bands of gradients and noise, so that the encoder uses each of its row filters. */
function buildPixels(channels: 3 | 4) {
  return Uint8Array.from({ length: SIZE * SIZE * channels }, (_, index) => {
    const x = Math.floor(index / channels) % SIZE;
    const y = Math.floor(index / channels / SIZE);
    const noise = (Math.imul(index ** 2, 0x9e3779b1) >>> 28) + 100;
    return [x * 3 + y * y * 7, x * x * 5, noise, (x >> 3) * (y >> 1) * 9][y >> 4] ?? 0;
  });
}

function encodePng(channels: 3 | 4, options = {}) {
  return sharp(buildPixels(channels), { raw: { width: SIZE, height: SIZE, channels } })
    .png({ adaptiveFiltering: true, ...options })
    .toBuffer();
}

test.each([3, 4] as const)('decodes what libvips encodes with %i channels', async (channels) => {
  const image = decodePng(await encodePng(channels));

  expect(image).toMatchObject({ width: SIZE, height: SIZE, channelCount: channels });
  expect(image.pixels).toEqual(buildPixels(channels));
});

test('refuses an interlaced image', async () => {
  const png = await encodePng(3, { progressive: true });

  expect(() => decodePng(png)).toThrow('interlace 1');
});

test('refuses a truncated file', async () => {
  const png = await encodePng(3);

  expect(() => decodePng(png.subarray(0, png.length / 2))).toThrow();
});
