import { isDeepStrictEqual } from 'node:util';
import { CONTENT_FIELD_NAMES } from './editLog';
import type { Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';

/** Checks that `device` shows each of its unsent values, or a value that was written after it. */
export async function checkUnsentEdits(
  { edits }: Scenario,
  device: SimulatedDevice,
): Promise<string[]> {
  // An entry with `authorId` came by transfer, which may queue it without applying it.
  const ownChanges = device.data.outbox.getChanges().filter((change) => !('authorId' in change));
  const unsentEdits = edits.filter((edit) =>
    ownChanges.some(({ changeId }) => changeId === edit.changeId),
  );
  if (unsentEdits.length === 0) return [];
  const features = await device.readFeatures();
  return unsentEdits.flatMap(({ changeId, featureId, timeMs, writtenFields }) => {
    const feature = features.find(({ id }) => id === featureId);
    const laterEdits = edits.filter(
      (edit) => edit.featureId === featureId && edit.timeMs >= timeMs,
    );
    return CONTENT_FIELD_NAMES.filter(
      (name) =>
        name in writtenFields &&
        !laterEdits.some(
          (edit) => feature && isDeepStrictEqual(edit.writtenFields[name], feature[name]),
        ),
    ).map((name) => `Reverted: unsent ${name} of change ${changeId} on ${device.name}`);
  });
}
