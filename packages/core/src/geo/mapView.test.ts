import { expect, test } from 'vitest';
import { getPositionAtOffset, type Camera } from './camera';
import { getViewportBounds } from './mapView';
import { WORLD_BOUNDS } from './rectangles';

const CAMERA: Camera = { center: [-119.5, 37.7], zoom: 13, bearingDeg: 0 };
const VIEWPORT = {
  width: 400,
  height: 800,
  padding: { top: 100, right: 20, bottom: 400, left: 40 },
};

test.each([0, 30, 200])('encloses the padded corners at a bearing of %i', (bearingDeg) => {
  const camera = { ...CAMERA, bearingDeg };
  const corners = [-160, 180].flatMap((x) =>
    [-300, 0].map((y) => getPositionAtOffset(camera, { x, y })),
  );
  const [lons, lats] = [corners.map(([lon]) => lon), corners.map(([, lat]) => lat)];

  const bounds = getViewportBounds(camera, VIEWPORT);

  const expected = [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
  expect(bounds).toEqual(expected.map((value) => expect.closeTo(value, 8)));
});

test('a view larger than the world gives the world', () => {
  const viewport = { ...VIEWPORT, width: 3000, height: 3000 };

  expect(getViewportBounds({ ...CAMERA, zoom: 0 }, viewport)).toEqual(WORLD_BOUNDS);
});
