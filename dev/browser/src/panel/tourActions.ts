import { attachmentCollection } from '@wildland/app/src/data/attachmentCollection';
import { featureCollection } from '@wildland/app/src/data/collections';
import { FIRE_OVERLAY, HEAT_OVERLAY } from '@wildland/app/src/features/liveFire/useLiveOverlay';
import { themeSetting } from '@wildland/app/src/features/settings/displaySettings';
import type { Runtime } from '@wildland/app/src/runtime/runtime';
import { isPhoto } from '@wildland/core/attachments/attachment';
import { getNextName } from '@wildland/core/model/featureNames';
import type { Position } from '@wildland/core/model/geometry';
import { router } from 'expo-router';
import { DEMO_INCIDENT_ID, DEMO_USERS } from '../../../demoIncident';
import { NEAR_SNAG_POSITION } from '../../../server/seed/demoFeatures';
import type { DevDevice } from '../devDevice';
import { openSecondPhone } from '../phoneFrames';

const NEW_SPOT_FIRE_POSITION: Position = [-119.5085, 37.7502];
const TOUR_SPEED_MPS = 60;

/** Marks a spot fire offline and shows its code, while the second phone opens its scanner. */
export async function startHandOff(
  { documents, features }: Runtime,
  device: DevDevice,
): Promise<void> {
  device.network.setIsOnline(false);
  const names = (await documents.readDocuments(featureCollection)).map(({ name }) => name);
  const spotFire = await features.createFeature(DEMO_INCIDENT_ID, {
    name: getNextName('Spot ', names),
    symbolCode: 'hot-spot-spot-fire',
    geometry: { type: 'Point', coordinates: NEW_SPOT_FIRE_POSITION },
  });
  router.push(`/hand-off/send?featureIds=${spotFire.id}`);
  openSecondPhone('crew', '/hand-off/receive');
}

export async function openPhotos({ documents }: Runtime): Promise<void> {
  const featureId = (await documents.readDocuments(attachmentCollection)).find(isPhoto)?.featureId;
  router.push(featureId ? `/feature/${featureId}/photos` : '/features');
}

export async function toggleLiveFire({ settings }: Runtime): Promise<void> {
  const isOn = !settings.getValue(FIRE_OVERLAY.isOnSetting);
  await settings.setValue(FIRE_OVERLAY.isOnSetting, isOn);
  await settings.setValue(HEAT_OVERLAY.isOnSetting, isOn);
}

export function toggleNightRed({ settings }: Runtime): Promise<void> {
  const isNightRed = settings.getValue(themeSetting) === 'nightRed';
  return settings.setValue(themeSetting, isNightRed ? 'system' : 'nightRed');
}

export function walkToSnag(_runtime: Runtime, { locationSource }: DevDevice): void {
  const { startPosition } = DEMO_USERS.division;
  locationSource.walkRoute([startPosition, NEAR_SNAG_POSITION], TOUR_SPEED_MPS);
}
