import { expect, test } from 'vitest';
import { buildDefaultWeatherInput } from './weatherInput';

test.each([
  [44, 'N'],
  [46, 'E'],
  [314, 'W'],
  [316, 'N'],
  [null, 'S'],
])('terrain with aspectDeg %s uses the %s row', (aspectDeg, expectedAspect) => {
  const terrain = { elevationM: 0, slopePercent: 0, slopeDeg: 0, aspectDeg };
  expect(buildDefaultWeatherInput(0, null, terrain).aspect).toBe(expectedAspect);
});

test('takes the month and hour from local time, and the bands from the position', () => {
  const timeMs = new Date(2026, 7, 31, 23, 59).getTime();
  expect(buildDefaultWeatherInput(timeMs, [-147.7, 64.8], null)).toMatchObject({
    month: 8,
    hour: 23,
    isAlaska: true,
  });
});
