import { positionSchema } from '@wildland/core/model/geometry';
import { ringRadiusSchema } from '@wildland/core/overlays/ringRadius';
import { BASE_MAP_IDS, FREE_BASE_MAP_ID } from '@wildland/core/tiles/baseMaps';
import * as v from 'valibot';
import { defineSetting, type Setting } from '../../data/SettingsStore';
import { OVERLAY_IDS } from './overlays';

const layerSettingsSchema = v.object({
  baseMapId: v.picklist(BASE_MAP_IDS),
  overlayIds: v.array(v.picklist(OVERLAY_IDS)),
  opacities: v.record(v.picklist(OVERLAY_IDS), v.number()),
  ringCenter: v.variant('type', [
    v.object({ type: v.literal('me') }),
    v.object({ type: v.literal('feature'), featureId: v.string() }),
    v.object({ type: v.literal('point'), position: positionSchema }),
  ]),
  /** Null for the defaults of the user's unit system. */
  ringRadii: v.nullable(v.array(ringRadiusSchema)),
});

export type LayerSettings = v.InferOutput<typeof layerSettingsSchema>;

export const DEFAULT_LAYER_SETTINGS: LayerSettings = {
  baseMapId: FREE_BASE_MAP_ID,
  overlayIds: [],
  opacities: {},
  ringCenter: { type: 'me' },
  ringRadii: null,
};

/** Each incident, and the personal map, has layers of its own. */
export function defineLayerSetting(incidentId: string | null): Setting<LayerSettings> {
  return defineSetting(
    `layers/${incidentId ?? 'personal'}`,
    layerSettingsSchema,
    DEFAULT_LAYER_SETTINGS,
  );
}
