import { assert, expect, test } from 'vitest';
import { getBoundsSizeM } from '../geo/rectangles';
import type { Geometry, Position } from '../model/geometry';
import { buildRegion } from '../testing/offlineFactories';
import { getOfflineReadiness, proposeMaxZoom, traceCoverageEdges } from './coverage';

const INSIDE: Position = [-119.51, 37.73];
const TO_THE_EAST: Position = [-119.48, 37.73];

function buildPointFeature(coordinates: Position): { geometry: Geometry } {
  return { geometry: { type: 'Point', coordinates } };
}

const CROSSING_LINE: { geometry: Geometry } = {
  geometry: { type: 'LineString', coordinates: [INSIDE, TO_THE_EAST] },
};

test('an incident without features is not called ready', () => {
  expect(getOfflineReadiness([], [buildRegion()]).status).toBe('no_features');
});

test('a line that leaves the region is not covered', () => {
  expect(getOfflineReadiness([CROSSING_LINE], [buildRegion()]).status).toBe('missing');
});

test('two regions together cover a line', () => {
  const regions = [buildRegion(), buildRegion({ bounds: [-119.5, 37.72, -119.47, 37.75] })];

  expect(getOfflineReadiness([CROSSING_LINE], regions).status).toBe('ready');
});

test.each(['queued', 'downloading', 'paused', 'failed'] as const)(
  'a %s region is unfinished',
  (state) => {
    const region = buildRegion({ state });
    const distantRegion = buildRegion({ state, bounds: [-110, 40, -109, 41] });

    const readiness = getOfflineReadiness([buildPointFeature(INSIDE)], [region, distantRegion]);

    expect(readiness).toEqual({ status: 'unfinished', regions: [region] });
  },
);

test('a region that is being deleted covers nothing', () => {
  const regions = [buildRegion({ state: 'deleting' })];

  expect(getOfflineReadiness([buildPointFeature(INSIDE)], regions).status).toBe('missing');
});

test('proposes 3 km around only the features that are not covered', () => {
  const readiness = getOfflineReadiness([INSIDE, TO_THE_EAST].map(buildPointFeature), [
    buildRegion(),
  ]);

  assert(readiness.status === 'missing');
  expect(getBoundsSizeM(readiness.bounds).widthM).toBeCloseTo(6000, -1);
});

test('proposes full detail for a small fire', () => {
  expect(proposeMaxZoom(buildRegion())).toBe(16);
});

test('proposes less detail for a large fire', () => {
  expect(proposeMaxZoom(buildRegion({ bounds: [-120, 36.7, -118.9, 37.7] }))).toBe(14);
});

test('the outline of two overlapping regions has no edge inside them', () => {
  const edges = traceCoverageEdges([
    [0, 0, 2, 1],
    [1, 0, 3, 1],
  ]);

  const meridians = edges.filter(([from, to]) => from[0] === to[0]).map(([[lon]]) => lon);
  expect(meridians).toEqual([expect.closeTo(0), expect.closeTo(3)]);
});
