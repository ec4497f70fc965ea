import { expect, test } from 'vitest';
import { fitsMemoryLimit, type PageImage } from './imageMemory';

const CASES: [count: number, decoder: PageImage['decoder'], megapixels: number, fits: boolean][] = [
  [100, 'browser', 10, true],
  [1, 'browser', 150, false],
  [100, 'script', 1.55, true],
  [100, 'script', 2, false],
  [1, 'script', 60, true],
  [1, 'script', 100, false],
  [100, 'jpeg2000', 1, true],
  [1, 'jpeg2000', 60, false],
];

test.each(CASES)('%i %s images of %d megapixels fit: %s', (length, decoder, megapixels, fits) => {
  const images = Array.from({ length }, () => ({ decoder, pixelCount: megapixels * 1e6 }));

  expect(fitsMemoryLimit(images)).toBe(fits);
});
