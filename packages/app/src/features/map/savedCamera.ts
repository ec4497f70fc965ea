import { positionSchema } from '@wildland/core/model/geometry';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';

const savedCameraSchema = v.object({
  /** The map that was open. */
  incidentId: v.nullable(v.string()),
  camera: v.object({ center: positionSchema, zoom: v.number(), bearingDeg: v.number() }),
});

export const savedCameraSetting = defineSetting('savedCamera', v.nullable(savedCameraSchema), null);
