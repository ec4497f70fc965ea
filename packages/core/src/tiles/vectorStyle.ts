import * as v from 'valibot';
import { defineEndpoint, emptyBodySchema } from '../api/endpoint';

const propertiesSchema = v.optional(v.record(v.string(), v.unknown()), {});

/** A layer of the style specification, in the subset that both map renderers draw. */
export const vectorStyleLayerSchema = v.object({
  id: v.string(),
  type: v.picklist(['fill', 'line', 'circle', 'symbol']),
  'source-layer': v.string(),
  minzoom: v.optional(v.number()),
  maxzoom: v.optional(v.number()),
  filter: v.optional(v.array(v.unknown())),
  layout: propertiesSchema,
  paint: propertiesSchema,
});

/** How a vector base map is drawn. It refers to no URL, so it also works offline. */
export const vectorStyleSchema = v.object({
  layers: v.array(vectorStyleLayerSchema),
  images: v.array(v.object({ name: v.string(), dataUrl: v.string(), pixelRatio: v.number() })),
});

export type VectorStyle = v.InferOutput<typeof vectorStyleSchema>;

export const getForestServiceStyleEndpoint = defineEndpoint({
  path: '/base-maps/forest-service-style',
  requestSchema: emptyBodySchema,
  responseSchema: vectorStyleSchema,
  errorStatuses: { subscription_required: 402, unavailable: 502 },
});
