import * as v from 'valibot';
import { singleLineTextSchema } from '../model/primitives';
import { BASE_MAP_IDS } from '../tiles/baseMaps';
import { TILE_LAYER_IDS } from '../tiles/tileLayers';

export const MAX_REGION_BYTES = 2e9;
const MAX_REGION_NAME_LENGTH = 100;

/** The choices for a region's last zoom level. Each includes elevation at its full resolution. */
export const REGION_MAX_ZOOMS = [14, 15, 16] as const;

export const regionNameSchema = v.pipe(
  singleLineTextSchema,
  v.nonEmpty('Enter a name.'),
  v.maxLength(MAX_REGION_NAME_LENGTH, `Use at most ${MAX_REGION_NAME_LENGTH} characters.`),
);

const regionContentSchema = v.object({
  bounds: v.tuple([v.number(), v.number(), v.number(), v.number()]),
  /** A region holds every zoom level from 0 to this one. */
  maxZoom: v.picklist(REGION_MAX_ZOOMS),
  baseMapId: v.picklist(BASE_MAP_IDS),
  overlayLayerIds: v.array(v.picklist(TILE_LAYER_IDS)),
});

const downloadErrorSchema = v.picklist([
  'unreachable',
  'unavailable',
  'unauthorized',
  'subscription_required',
  'no_coverage',
  'no_space',
  'too_large',
  'storage_error',
]);

export const offlineRegionSchema = v.object({
  ...regionContentSchema.entries,
  id: v.string(),
  name: v.string(),
  state: v.picklist(['queued', 'downloading', 'paused', 'ready', 'failed', 'deleting']),
  /** Why the download failed or, in the `queued` state, why it waits to try again. */
  error: v.nullable(downloadErrorSchema),
  /** From 0 to 1. */
  progress: v.number(),
  /** What is stored so far, including tiles shared with other regions. */
  sizeBytes: v.number(),
});

export type RegionContent = v.InferOutput<typeof regionContentSchema>;

export type DownloadError = v.InferOutput<typeof downloadErrorSchema>;

export type OfflineRegion = v.InferOutput<typeof offlineRegionSchema>;

export type DownloadProgress = Pick<OfflineRegion, 'progress' | 'sizeBytes'>;

export function isRegionPending({ state }: OfflineRegion): boolean {
  return state === 'queued' || state === 'downloading';
}
