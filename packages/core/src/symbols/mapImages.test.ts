import { expect, test } from 'vitest';
import { listMapImages } from './mapImages';
import { SYMBOLS } from './symbolCatalog';

test('sizes every image in whole pixels, so that patterns tile without seams', () => {
  const sizesPx = SYMBOLS.flatMap(listMapImages).flatMap(({ drawing, widthPx }) => [
    widthPx,
    (widthPx * drawing.height) / drawing.width,
  ]);

  expect(sizesPx.filter((sizePx) => !Number.isInteger(sizePx))).toEqual([]);
});
