import { signOutEndpoint } from '@wildland/core/api/authEndpoints';
import { featureCollection, incidentCollection, memberCollection } from '../../data/collections';
import type { Collection } from '../../data/database/collection';
import { takeDocuments } from '../../data/database/takeDocuments';
import type { Setting } from '../../data/SettingsStore';
import {
  overwriteNoticeCollection,
  recoverySnapshotCollection,
  rejectedEditCollection,
  syncEventCollection,
  syncProgressCollection,
  tombstoneCollection,
} from '../../data/sync/syncCollections';
import type { Runtime } from '../../runtime/runtime';
import { mutedZoneIdsSetting } from '../alerts/AlertMonitor';
import { getAttachmentSync } from '../attachments/sync/AttachmentSync';
import {
  drawingProgressCollection,
  drawingSubjectCollection,
} from '../editor/drawing/DrawingStore';
import { guideSessionSetting } from '../guideMe/guideTarget';
import { currentIncidentIdSetting } from '../incidents/useIncidents';
import { feedCopyCollection } from '../liveFire/feedCopies';
import { getLocationController } from '../location/LocationController';
import { savedCameraSetting } from '../map/savedCamera';
import { deliveryTimesSetting, pendingRemovalIdsSetting } from '../sharing/sharingSettings';

// Preferences, downloads, PDF maps, field tool records and a track in progress belong to the device.
const ACCOUNT_COLLECTIONS: Collection<never>[] = [
  drawingProgressCollection,
  drawingSubjectCollection,
  featureCollection,
  feedCopyCollection,
  incidentCollection,
  memberCollection,
  overwriteNoticeCollection,
  recoverySnapshotCollection,
  rejectedEditCollection,
  syncEventCollection,
  syncProgressCollection,
  tombstoneCollection,
];

const ACCOUNT_SETTINGS: Setting<unknown>[] = [
  currentIncidentIdSetting,
  deliveryTimesSetting,
  guideSessionSetting,
  mutedZoneIdsSetting,
  pendingRemovalIdsSetting,
  savedCameraSetting,
];

/** Ends the session and erases the account's data from the device, including unsent edits. */
export async function signOut(runtime: Runtime): Promise<void> {
  const { api, documents, outbox, session, settings, sync } = runtime;
  await getLocationController(runtime).sharing.stopAllSharing();

  const { token } = session.state.getState();
  if (token !== null) {
    // Not awaited, because signing out must work with no signal.
    void api.callEndpoint(signOutEndpoint, {});
    await session.expireToken(token);
  }
  // With no token, this only waits for a sync in flight to stop writing.
  await sync.restartSync();
  await getAttachmentSync(runtime).eraseAttachments();

  for (const setting of ACCOUNT_SETTINGS) await settings.setValue(setting, setting.defaultValue);
  await session.removeAccount(async (batch) => {
    for (const { changeId } of outbox.getChanges()) outbox.removeChange(batch, changeId);
    for (const collection of ACCOUNT_COLLECTIONS) await takeDocuments(documents, batch, collection);
  });
}
