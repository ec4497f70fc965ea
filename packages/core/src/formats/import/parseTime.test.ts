import { expect, test } from 'vitest';
import { parseTimeMs } from './parseTime';

const TIME_MS = Date.UTC(2026, 7, 15, 21, 30);

test.each([
  String(TIME_MS),
  '2026-08-15T21:30:00.000Z',
  '2026-08-15T14:30:00-07:00',
  '2026-08-15T14:30:00-0700',
  '2026-08-15 21:30:00 UTC',
  '2026/08/15 21:30:00+00',
  'Sat, 15 Aug 2026 21:30:00 GMT',
])('parses %s', (text) => {
  expect(parseTimeMs(text)).toBe(TIME_MS);
});

test('parses a date alone as local midnight', () => {
  expect(parseTimeMs('2026-08-15')).toBe(new Date(2026, 7, 15).getTime());
});

test.each(['08/09/2026', '2026-13-01', '1899-12-30', '0001-01-01T00:00:00Z', ''])(
  'rejects %j',
  (text) => {
    expect(parseTimeMs(text)).toBeUndefined();
  },
);
