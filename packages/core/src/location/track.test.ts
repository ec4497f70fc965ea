import { expect, test } from 'vitest';
import { getAreaM2 } from '../geo/measurements';
import { getOffsetPosition } from '../testing/locationFactories';
import {
  buildTrackLine,
  buildTrackPaths,
  buildTrackPolygon,
  isTrackLoop,
  shouldStorePoint,
  type TrackPoint,
} from './track';

function buildTrackPoint(eastM: number, timeS: number, overrides: Partial<TrackPoint> = {}) {
  const position = getOffsetPosition(eastM);
  return { position, timeMs: timeS * 1000, accuracyM: 4, pauseCount: 0, ...overrides };
}

function buildPath(...offsetsM: number[]) {
  return offsetsM.map((eastM) => getOffsetPosition(eastM));
}

test.each([
  ['stores a fix 6 m on', buildTrackPoint(6, 5), true],
  ['drops an inaccurate fix', buildTrackPoint(50, 30, { accuracyM: 31 }), false],
  ['drops a position jump', buildTrackPoint(400, 2), false],
  ['drops jitter within the accuracy', buildTrackPoint(9, 5, { accuracyM: 10 }), false],
  ['stores a stationary fix every 20 s', buildTrackPoint(0, 20), true],
  ['stores the first fix after a pause', buildTrackPoint(0, 1, { pauseCount: 1 }), true],
])('%s', (_title, point, expected) => {
  expect(shouldStorePoint(buildTrackPoint(0, 0), point)).toBe(expected);
});

test('splits the track at a gap in fixes', () => {
  const points = [
    buildTrackPoint(0, 0),
    buildTrackPoint(10, 10),
    buildTrackPoint(200, 71),
    buildTrackPoint(210, 80),
  ];

  expect(buildTrackLine(buildTrackPaths(points))).toEqual({
    type: 'MultiLineString',
    coordinates: [buildPath(0, 10), buildPath(200, 210)],
  });
});

test('splits the track at a pause', () => {
  const points = [
    buildTrackPoint(0, 0),
    buildTrackPoint(10, 10),
    buildTrackPoint(30, 20, { pauseCount: 1 }),
    buildTrackPoint(40, 30, { pauseCount: 1 }),
  ];

  expect(buildTrackPaths(points)).toEqual([buildPath(0, 10), buildPath(30, 40)]);
});

test('adds neither a gap nor a vertex for a long stop', () => {
  const points = [0, 10, 11, 9, 12, 10, 20].map((eastM, index) =>
    buildTrackPoint(eastM, index * 20),
  );

  expect(buildTrackPaths(points)).toEqual([buildPath(0, 10, 20)]);
});

test('builds no line from a single position', () => {
  expect(buildTrackLine(buildTrackPaths([buildTrackPoint(0, 0)]))).toBeNull();
});

test('closes three sides of a hectare into a polygon of that area', () => {
  const corners = [...buildPath(0, 100), getOffsetPosition(100, 100), getOffsetPosition(0, 100)];

  const polygon = buildTrackPolygon([corners]);

  expect(polygon && getAreaM2(polygon)).toBeCloseTo(10_000, 0);
});

test('builds no polygon from two vertices', () => {
  expect(buildTrackPolygon([buildPath(0, 100)])).toBeNull();
});

const THREE_SIDES = [
  getOffsetPosition(0),
  getOffsetPosition(100),
  getOffsetPosition(100, 100),
  getOffsetPosition(0, 100),
];

test.each([
  ['ends near its start', [...THREE_SIDES, getOffsetPosition(0, 20)], true],
  ['ends far from its start', THREE_SIDES, false],
  ['retraces itself', [0, 250, 500, 5].map((eastM) => getOffsetPosition(eastM)), false],
])('tells whether a track that %s is a loop', (_description, path, expected) => {
  expect(isTrackLoop([path])).toBe(expected);
});
