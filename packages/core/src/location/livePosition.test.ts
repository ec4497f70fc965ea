import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { buildFix } from '../testing/locationFactories';
import { MINUTE_MS } from '../time/durations';
import { buildPositionReport, getPositionFreshness, positionReportSchema } from './livePosition';

test.each([
  [10 * MINUTE_MS, 'live'],
  [10 * MINUTE_MS + 1, 'stale'],
  [60 * MINUTE_MS, 'stale'],
  [60 * MINUTE_MS + 1, 'hidden'],
])('a position that is %d ms old is %s', (ageMs, expected) => {
  expect(getPositionFreshness(0, ageMs)).toBe(expected);
});

test('builds a valid report from a course just west of north', () => {
  const report = buildPositionReport(randomUUID(), buildFix({ courseDeg: 359.9 }));

  expect(v.is(positionReportSchema, report)).toBe(true);
});
