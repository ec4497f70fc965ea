import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';
import { createIdGenerator } from './ids';
import { idSchema } from './primitives';

const generateId = createIdGenerator((bytes) => crypto.getRandomValues(bytes));

afterEach(() => vi.useRealTimers());

test('generates an id that the protocol accepts', () => {
  expect(v.is(idSchema, generateId())).toBe(true);
});

test('generates ids that sort by time', () => {
  const ids = Array.from({ length: 100 }, (_, timeMs) => {
    vi.setSystemTime(timeMs);
    return generateId();
  });

  expect([...ids].sort()).toEqual(ids);
});

test('generates distinct ids within one millisecond', () => {
  vi.setSystemTime(0);

  expect(new Set(Array.from({ length: 1000 }, generateId)).size).toBe(1000);
});
