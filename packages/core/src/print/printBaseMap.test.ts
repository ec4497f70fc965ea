import { expect, test } from 'vitest';
import { choosePrintBaseMap } from './printBaseMap';

test.each([
  ['terrain', [], false, null],
  ['terrain', ['usgs-imagery', 'terrain'], true, null],
  ['terrain', ['usgs-imagery'], true, 'Terrain isn’t downloaded here, so this uses Imagery.'],
  ['mapbox-satellite', [], false, 'Satellite can’t be printed, so this uses National Map.'],
  [
    'forest-service',
    ['forest-service', 'terrain'],
    true,
    'Forest Service can’t be printed, so this uses Terrain.',
  ],
])(
  '%s, with %j stored and isOffline %s, has the notice %s',
  (chosenId, storedIds, isOffline, expected) => {
    const { notice } = choosePrintBaseMap(chosenId, {
      center: [-119.5, 37.7],
      storedIds,
      isOffline,
    });

    expect(notice).toBe(expected);
  },
);

test('outside the United States the substitute is Terrain', () => {
  const { baseMapId } = choosePrintBaseMap('mapbox-outdoors', {
    center: [147, -37],
    storedIds: [],
    isOffline: false,
  });

  expect(baseMapId).toBe('terrain');
});
