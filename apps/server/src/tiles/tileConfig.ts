import * as v from 'valibot';
import { OPEN_PROVIDER_URLS } from './upstream/openProviders';

const positiveIntegerSchema = v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(1));

const urlOverridesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.picklist(Object.keys(OPEN_PROVIDER_URLS)), v.string()),
);

export const tileConfigSchema = v.object({
  TILE_CACHE_DIRECTORY: v.optional(v.string(), '.cache/tiles'),
  TILE_CACHE_MAX_MB: v.optional(positiveIntegerSchema, '2000'),
  TILE_UPSTREAM_TIMEOUT_MS: v.optional(positiveIntegerSchema, '10000'),
  /** A JSON object that maps provider IDs to URL templates. */
  TILE_URL_OVERRIDES: v.optional(urlOverridesSchema, '{}'),
});

export type TileConfig = v.InferOutput<typeof tileConfigSchema>;
