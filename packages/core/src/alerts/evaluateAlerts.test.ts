import { expect, test } from 'vitest';
import type { Geometry } from '../model/geometry';
import { buildFeature, buildLine, buildPoint, buildPolygon } from '../testing/factories';
import { buildFix, getOffsetPosition, ORIGIN } from '../testing/locationFactories';
import { indexAlertZones, isAlertZone } from './alertZones';
import { evaluateAlerts, type AlertEvent } from './evaluateAlerts';

interface Step {
  eastM: number;
  timeS: number;
  accuracyM?: number;
}

const WAYPOINT = buildPoint(ORIGIN);

function buildCenteredRing(halfSizeM: number) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ] as const;
  return corners.map(([x, y]) => getOffsetPosition(x * halfSizeM, y * halfSizeM));
}

/** Evaluates fixes along the east-west line through `ORIGIN` against one zone. */
function evaluateSteps(geometry: Geometry, alertRadiusM: number, steps: Step[]) {
  const zoneIndex = indexAlertZones([buildFeature({ geometry, alertRadiusM })].filter(isAlertZone));
  const alertTimesS: number[] = [];
  let log: AlertEvent[] = [];
  let previousFix = null;
  for (const { eastM, timeS, accuracyM = 4 } of steps) {
    const fix = buildFix({ position: getOffsetPosition(eastM), timeMs: timeS * 1000, accuracyM });
    const output = evaluateAlerts({ zoneIndex, log, previousFix, fix });
    if (output.triggeredZones.length > 0) alertTimesS.push(timeS);
    log = output.log;
    previousFix = fix;
  }
  return { alertTimesS, log };
}

function buildSteps(offsetsM: number[], intervalS: number): Step[] {
  return offsetsM.map((eastM, index) => ({ eastM, timeS: index * intervalS }));
}

test('alerts on the first fix within the radius of a waypoint', () => {
  const { alertTimesS } = evaluateSteps(WAYPOINT, 100, buildSteps([300, 101, 99, 50], 10));

  expect(alertTimesS).toEqual([20]);
});

test('measures to the nearest segment of a line, not to its vertices', () => {
  const line = buildLine(getOffsetPosition(0, -2000), getOffsetPosition(0, 2000));

  expect(evaluateSteps(line, 50, buildSteps([60, 40], 10)).alertTimesS).toEqual([10]);
});

test('alerts on entering a polygon whose radius is 0', () => {
  const polygon = buildPolygon(buildCenteredRing(500));

  expect(evaluateSteps(polygon, 0, buildSteps([501, 499], 10)).alertTimesS).toEqual([10]);
});

test('treats a hole in a polygon as outside', () => {
  const polygon = buildPolygon(buildCenteredRing(500), buildCenteredRing(100));

  expect(evaluateSteps(polygon, 0, buildSteps([0, 99, 101], 10)).alertTimesS).toEqual([20]);
});

test('ignores radius 0 on a waypoint', () => {
  expect(evaluateSteps(WAYPOINT, 0, buildSteps([0], 10)).alertTimesS).toEqual([]);
});

test.each([
  ['a waypoint', buildPoint(getOffsetPosition(0, 8)), 10],
  ['a line', buildLine(getOffsetPosition(0, -2000), getOffsetPosition(0, 2000)), 10],
  ['a polygon', buildPolygon(buildCenteredRing(5)), 0],
])('alerts when a vehicle passes through the zone of %s between fixes', (_kind, shape, radiusM) => {
  expect(evaluateSteps(shape, radiusM, buildSteps([-150, 150], 10)).alertTimesS).toEqual([10]);
});

test('does not alert when a vehicle passes just outside the zone between fixes', () => {
  const waypoint = buildPoint(getOffsetPosition(0, 12));

  expect(evaluateSteps(waypoint, 10, buildSteps([-150, 150], 10)).alertTimesS).toEqual([]);
});

test('does not interpolate across a gap of more than 60 s', () => {
  expect(evaluateSteps(WAYPOINT, 10, buildSteps([-150, 150], 61)).alertTimesS).toEqual([]);
});

test('does not alert again on GPS jitter at the edge, however long it lasts', () => {
  const { alertTimesS } = evaluateSteps(WAYPOINT, 100, buildSteps([98, 115, 98, 115, 98], 400));

  expect(alertTimesS).toEqual([0]);
});

test('widens the exit margin to the accuracy of the fix', () => {
  const { log } = evaluateSteps(WAYPOINT, 100, [
    { eastM: 98, timeS: 0 },
    { eastM: 150, timeS: 10, accuracyM: 60 },
  ]);

  expect(log).toMatchObject([{ exitedAt: null }]);
});

test('logs a re-entry within 5 min without an alert', () => {
  const { alertTimesS, log } = evaluateSteps(WAYPOINT, 100, buildSteps([80, 300, 80], 149));

  expect(alertTimesS).toEqual([0]);
  expect(log).toMatchObject([
    { enteredAt: 298_000, exitedAt: null, isDebounced: true },
    { enteredAt: 0, exitedAt: 149_000, isDebounced: false },
  ]);
});

test('counts the 5 min from the last alert, not from a debounced entry', () => {
  const { alertTimesS } = evaluateSteps(WAYPOINT, 100, buildSteps([80, 300, 80, 300, 80], 75));

  expect(alertTimesS).toEqual([0, 300]);
});

test('ignores a cell-tower fix inside the zone', () => {
  const { log } = evaluateSteps(WAYPOINT, 100, [{ eastM: 0, timeS: 0, accuracyM: 1500 }]);

  expect(log).toEqual([]);
});

test('keeps the 200 newest events', () => {
  const offsetsM = Array.from({ length: 500 }, (_, index) => (index % 2) * 300);

  const { log } = evaluateSteps(WAYPOINT, 100, buildSteps(offsetsM, 200));

  expect(log).toHaveLength(200);
  expect(log[0]?.enteredAt).toBe(498 * 200_000);
});
