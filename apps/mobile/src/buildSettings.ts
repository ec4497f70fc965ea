import * as v from 'valibot';

// Expo replaces each `process.env.EXPO_PUBLIC_*` expression with its value when it bundles the app.

const API_URL_ERROR = 'EXPO_PUBLIC_API_URL must be set to the URL of the backend';

export function getApiUrl(): string {
  const schema = v.pipe(v.string(API_URL_ERROR), v.url(API_URL_ERROR));
  return v.parse(schema, process.env.EXPO_PUBLIC_API_URL).replace(/\/$/, '');
}

/** Empty when the app was built without one. */
export function getMapboxToken(): string {
  return v.parse(v.optional(v.string(), ''), process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
}
