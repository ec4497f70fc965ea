import { locationFixSchema } from '@wildland/core/location/locationFix';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';

/** The outcome of the screen that explains background location and its battery cost. */
export const backgroundChoiceSetting = defineSetting(
  'backgroundLocationChoice',
  v.picklist(['unasked', 'accepted', 'declined']),
  'unasked',
);

export const lastBackgroundFixSetting = defineSetting(
  'lastBackgroundFix',
  v.nullable(locationFixSchema),
  null,
);
