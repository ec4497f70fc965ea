import * as v from 'valibot';

/**
 * Parses a typed number that cannot be negative.
 * A comma groups thousands in "1,200", and is the decimal key of a French keypad in "1,5".
 */
export function buildDecimalSchema(message: string): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform((text) => text.replace(',', /^[1-9]\d{0,2},\d{3}(\.|$)/.test(text) ? '' : '.')),
    v.regex(/^(\d+\.?|\d*\.\d+)$/, message),
    v.transform(Number),
  );
}
