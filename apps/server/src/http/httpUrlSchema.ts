import * as v from 'valibot';

/** `v.url` alone accepts "example.com:443", as a URL whose scheme is "example.com". */
export const httpUrlSchema = v.pipe(
  v.string(),
  v.regex(/^https?:\/\//i, 'Expected an http:// or https:// URL'),
  v.url(),
);
