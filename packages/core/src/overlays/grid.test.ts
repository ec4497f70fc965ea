import { expect, test } from 'vitest';
import { convertToUtm, getUtmZone } from '../coordinates/utm';
import { getBounds, getBoundsCenter } from '../geo/bounds';
import type { Bounds } from '../model/geometry';
import { buildGrid } from './grid';
import type { Grid, GridLine } from './gridLine';

const HALF_DOME: Bounds = [-119.545, 37.735, -119.515, 37.755];
const ZONE_EDGE: Bounds = [-120.03, 39.0, -119.97, 39.04];

function listLabels({ lines }: Grid, kind: GridLine['kind']) {
  return lines.filter((line) => line.kind === kind).map(({ label }) => label);
}

function getLineBounds({ path }: GridLine) {
  return getBounds({ type: 'LineString', coordinates: path });
}

test.each([
  ['ddm', ['W 119° 32′', 'W 119° 31′'], ['N 37° 45′']],
  ['dd', ['-119.54°', '-119.53°', '-119.52°'], ['37.74°', '37.75°']],
  ['utm', ['276000E', '277000E', '278000E'], ['4180000N', '4181000N']],
  ['usng', ['KB 76000E', 'KB 77000E', 'KB 78000E'], ['KB 80000N', 'KB 81000N']],
] as const)('labels lines in the %s format', (format, expectedVertical, expectedHorizontal) => {
  const grid = buildGrid(HALF_DOME, format, 800);

  expect(listLabels(grid, 'vertical')).toEqual(expectedVertical);
  expect(listLabels(grid, 'horizontal')).toEqual(expectedHorizontal);
});

test.each([
  ['utm', 80, '100 m'],
  ['utm', 6000, '10 km'],
  ['ddm', 600, '0.5′'],
  ['dd', 6000, '0.1°'],
] as const)('a %s grid with lines at least %i m apart has %s spacing', (format, minM, expected) => {
  expect(buildGrid(HALF_DOME, format, minM).spacingLabel).toBe(expected);
});

test('no line crosses a zone edge', () => {
  const { lines } = buildGrid(ZONE_EDGE, 'utm', 1000);

  const crossingLines = lines
    .map(getLineBounds)
    .filter(([west, , east]) => west < -120 && east > -120);
  expect(crossingLines).toEqual([]);
});

test('on both sides of a zone edge, each line lies on the coordinate of its label', () => {
  const lines = buildGrid(ZONE_EDGE, 'utm', 1000).lines.filter(({ kind }) => kind !== 'zone');

  const zones = lines.map((line) => getUtmZone(getBoundsCenter(getLineBounds(line))));
  expect(new Set(zones.map(({ zone }) => zone))).toEqual(new Set([10, 11]));
  for (const [index, { kind, label, path }] of lines.entries()) {
    for (const position of path) {
      const { eastingM, northingM } = convertToUtm(position, zones[index]);
      expect(kind === 'vertical' ? eastingM : northingM).toBeCloseTo(parseInt(label), 0);
    }
  }
});

test('names the zones at their edge', () => {
  expect(listLabels(buildGrid(ZONE_EDGE, 'usng', 1000), 'zone')).toEqual(['Zones 10 and 11']);
});

test('a USNG line changes its label where it enters the next 100 km square', () => {
  const grid = buildGrid([-119.28, 37.743, -119.26, 37.748], 'usng', 1000);

  expect(listLabels(grid, 'horizontal')).toEqual(['KB 80000N', 'LB 80000N']);
});

test('a view of the whole world has only zone edges', () => {
  const grid = buildGrid([-180, -85, 180, 85], 'utm', 5_000_000);

  expect(grid.lines).toHaveLength(59);
  expect(grid.spacingLabel).toBeNull();
});
