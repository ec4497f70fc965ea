import { getConflictCopyId } from '@wildland/core/sync/conflicts';
import { logEdit } from './editLog';
import type { Action } from './scenario';
import { EDIT_DURATION_MS, listEditableMapIds } from './userActions';

const resolveConflict: Action = async (scenario, device) => {
  const mapIds = await listEditableMapIds(scenario, device);
  const features = await device.readFeatures();
  const seen = features.find((item) => item.conflicts?.length && mapIds.includes(item.incidentId));
  const conflict = seen?.conflicts?.[0];
  if (!seen || !conflict) return;
  scenario.archive.conflictsById.set(conflict.id, conflict);

  const choice = scenario.random.pickItem(['winner', 'loser', 'both'] as const);
  scenario.server.timeMs += EDIT_DURATION_MS;
  await device.data.reviews.resolveConflict(seen, conflict, choice);
  scenario.recordEvent('resolved conflicts');

  const { fields } = choice === 'loser' ? conflict.loser : conflict.winner;
  const written = { deleted: seen.deleted, ...fields };
  logEdit(scenario, device, await device.readFeature(seen.id), { written, seen, stored: seen });
  const copyId = getConflictCopyId(conflict);
  if (choice === 'both' && !features.some(({ id }) => id === copyId)) {
    const copyFields = { ...seen, ...conflict.loser.fields, deleted: false };
    logEdit(scenario, device, await device.readFeature(copyId), { written: copyFields });
  }
};

/** Several devices may resolve the same conflict, each in its own way. */
export const reviewConflicts: Action = async (scenario) => {
  for (const device of scenario.devices) {
    if (scenario.random.pickBoolean(0.7)) await resolveConflict(scenario, device);
  }
};
