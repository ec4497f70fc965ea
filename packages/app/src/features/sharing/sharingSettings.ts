import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';

export const sharingIntervalSetting = defineSetting(
  'sharingIntervalS',
  v.pipe(v.number(), v.minValue(5), v.maxValue(120)),
  15,
);

/** The incidents that this device shares its location with. */
export const sharedIncidentIdsSetting = defineSetting('sharedIncidentIds', v.array(v.string()), []);

/** The incidents where sharing is off but the server has not yet removed the stored position. */
export const pendingRemovalIdsSetting = defineSetting('pendingRemovalIds', v.array(v.string()), []);

/** By incident id, the time of the latest fix that the server has confirmed. */
export const deliveryTimesSetting = defineSetting(
  'positionDeliveryTimes',
  v.record(v.string(), v.number()),
  {},
);
