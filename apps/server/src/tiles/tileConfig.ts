import { HOSTED_BASE_MAP_IDS } from '@wildland/core/tiles/baseMaps';
import * as v from 'valibot';
import { OPEN_PROVIDER_URLS } from './upstream/openProviders';

const positiveIntegerSchema = v.pipe(v.string(), v.digits(), v.transform(Number), v.minValue(1));

const urlOverridesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(
    v.picklist([...Object.keys(OPEN_PROVIDER_URLS), ...HOSTED_BASE_MAP_IDS]),
    v.pipe(v.string(), v.regex(/^(https?:\/)?\//, 'Expected an HTTP URL or an absolute path')),
  ),
);

export const tileConfigSchema = v.object({
  TILE_CACHE_DIRECTORY: v.optional(v.string(), '.cache/tiles'),
  TILE_CACHE_MAX_MB: v.optional(positiveIntegerSchema, '2000'),
  TILE_UPSTREAM_TIMEOUT_MS: v.optional(positiveIntegerSchema, '10000'),
  /** A JSON object that maps provider IDs to URL templates. */
  TILE_URL_OVERRIDES: v.optional(urlOverridesSchema, '{}'),
  // Subscribers' devices receive these keys, so each must be a provider's public key.
  MAPBOX_TOKEN: v.optional(
    v.pipe(v.string(), v.regex(/^(pk\.|$)/, 'Expected a public token, which starts with pk.')),
    '',
  ),
  THUNDERFOREST_KEY: v.optional(v.string(), ''),
  MAPTILER_KEY: v.optional(v.string(), ''),
});

export type TileConfig = v.InferOutput<typeof tileConfigSchema>;
