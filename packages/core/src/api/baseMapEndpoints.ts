import * as v from 'valibot';
import { defineEndpoint, emptyBodySchema } from './endpoint';

// IDs are plain strings, so that a base map added later does not break older apps.
export const baseMapListSchema = v.object({ baseMapIds: v.array(v.string()) });
export const baseMapUrlsSchema = v.object({ urlTemplates: v.record(v.string(), v.string()) });

/** The base maps that this server offers. One whose key is not configured is left out. */
export const listBaseMapsEndpoint = defineEndpoint({
  path: '/base-maps/list',
  requestSchema: emptyBodySchema,
  responseSchema: baseMapListSchema,
  errorStatuses: {},
});

/** The URL templates of hosted base maps, by ID. One that starts with "/" is on the API's host. */
export const getBaseMapUrlsEndpoint = defineEndpoint({
  path: '/base-maps/urls',
  requestSchema: emptyBodySchema,
  responseSchema: baseMapUrlsSchema,
  errorStatuses: { subscription_required: 402 },
});
