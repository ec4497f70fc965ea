import * as v from 'valibot';

const LOWERCASE_UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
const MAX_DATE_MS = 8.64e15;

/** Lowercase only, because PostgreSQL returns UUIDs in lowercase and ids are compared as strings. */
export const idSchema = v.pipe(v.string(), v.regex(LOWERCASE_UUID_PATTERN));

/** Milliseconds since the Unix epoch. */
export const timestampSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(-MAX_DATE_MS),
  v.maxValue(MAX_DATE_MS),
);

export const counterSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Replaces control characters with a space; PostgreSQL cannot store NUL in a text column. */
export const singleLineTextSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[^ -~\u00a0-\uffff]+/g, ' ')),
  v.trim(),
);
