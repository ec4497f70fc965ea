import { assert, expect, test } from 'vitest';
import { computeHumidity, findPressureInHg } from './humidity';

/** ASHRAE's thermodynamic wet bulb is slightly cooler than a sling psychrometer's. */
const MAX_DIFFERENCE = 2;

test.each([
  [500, false, 30],
  [501, false, 29],
  [6100, false, 25],
  [6100, true, 23],
  [11_000, false, 21],
])('%d ft with isAlaska %s is in the %d inHg band', (elevationFt, isAlaska, expectedInHg) => {
  expect(findPressureInHg(elevationFt, isAlaska)).toBe(expectedInHg);
});

// The expected values are from PsychroLib 2.5.0, which implements the ASHRAE Handbook's equations.
test.each([
  [95, 62, 25, 16.0, 41.8],
  [70, 52, 25, 31.1, 38.1],
  [85, 56, 23, 17.6, 36.3],
  [60, 50, 23, 53.7, 43.2],
  [80, 55, 21, 24.1, 40.1],
  [50, 42, 21, 57.3, 35.5],
])(
  '%d °F dry and %d °F wet at %d inHg agree with the ASHRAE equations',
  (dryBulbF, wetBulbF, pressureInHg, expectedPercent, expectedDewPointF) => {
    const humidity = computeHumidity({ dryBulbF, wetBulbF, pressureInHg });

    assert(humidity.ok);
    expect(Math.abs(humidity.value.humidityPercent - expectedPercent)).toBeLessThan(MAX_DIFFERENCE);
    expect(Math.abs(humidity.value.dewPointF - expectedDewPointF)).toBeLessThan(MAX_DIFFERENCE);
  },
);
