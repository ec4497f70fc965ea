import { expect, test } from 'vitest';
import type { MapScene } from '../../map/scene/mapScene';
import { buildViewerScene } from './viewerScene';

const PAGE_SCENE: MapScene = {
  sources: {},
  layers: [{ id: 'image', type: 'raster', source: 'image' }],
};

test.each([
  ['light', 0],
  ['nightRed', 1],
] as const)(
  'in the %s theme, black ink has a brightness of %d',
  (themeName, expectedBrightness) => {
    const { layers } = buildViewerScene([PAGE_SCENE, null], 'gray', themeName);

    expect(layers[1].paint['raster-brightness-min']).toBe(expectedBrightness);
  },
);
