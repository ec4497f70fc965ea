import { isDeepStrictEqual } from 'node:util';
import type { FeatureFields } from '@wildland/core/model/feature';
import { findRole } from '@wildland/server/incidents/memberships';
import { rejectedEditCollection } from '../../packages/app/src/data/sync/syncCollections';
import type { LoggedEdit, TrackedFieldName, TrackedFields } from './editLog';
import type { Scenario } from './scenario';
import type { SimulatedDevice } from './SimulatedDevice';

/** One value that one edit wrote. */
interface SavedValue {
  edit: LoggedEdit;
  fieldName: TrackedFieldName;
}

interface AuthorState {
  isMember: boolean;
  /** The device's rejected edits and the features of its personal map. */
  keptVersions: FeatureFields[];
}

function hasValue(fields: TrackedFields, { edit, fieldName }: SavedValue): boolean {
  return isDeepStrictEqual(fields[fieldName], edit.writtenFields[fieldName]);
}

/** The later edits that write the value's field or delete its feature. */
function listReplacements({ edits }: Scenario, { edit, fieldName }: SavedValue): LoggedEdit[] {
  return edits.filter(
    ({ featureId, timeMs, writtenFields }) =>
      featureId === edit.featureId &&
      timeMs > edit.timeMs &&
      (fieldName in writtenFields || writtenFields.deleted),
  );
}

/** The server's notices to the value's author that report it, or a later delete of its feature. */
function listNoticeKeys({ archive }: Scenario, value: SavedValue): string[] {
  const { device, featureId, timeMs } = value.edit;
  return archive.notices
    .filter(
      ({ userId, overwrite }) => userId === device.userId && overwrite.featureId === featureId,
    )
    .filter(
      ({ overwrite: { loser, winner } }) =>
        hasValue(loser.fields, value) ||
        (loser.fields.deleted === false && winner.updatedAt > timeMs),
    )
    .map(({ userId, overwrite }) => `${userId}/${overwrite.loser.changeId}`);
}

function findAcceptedOutcome(scenario: Scenario, value: SavedValue, author: AuthorState) {
  const { archive, deliveredNoticeKeys } = scenario;
  const { featureId } = value.edit;
  const { fields, conflicts } = archive.rowsById.get(featureId);
  if (hasValue(fields, value) && (!fields.deleted || value.fieldName === 'deleted')) {
    return 'on the map';
  }
  if (listReplacements(scenario, value).some((edit) => hasValue(edit.seenFields, value))) {
    return 'replaced by someone who saw it';
  }
  if (conflicts?.some(({ loser }) => hasValue(loser.fields, value))) return 'in a conflict';

  const noticeKeys = listNoticeKeys(scenario, value);
  if (noticeKeys.some((key) => deliveredNoticeKeys.has(key))) return 'in history, author notified';
  const isUndeliverable = !author.isMember || archive.purgedFeatureIds.has(featureId);
  if (isUndeliverable && noticeKeys.length > 0) {
    return 'in history, author removed or feature purged before the notice';
  }
  // The reviewer's edit is accounted for in its own right.
  const isRewritten = listReplacements(scenario, value).some(
    (edit) => archive.acceptedChangeIds.has(edit.changeId) && hasValue(edit.writtenFields, value),
  );
  return isRewritten ? 'put back by a reviewer' : null;
}

function findUnacceptedOutcome(scenario: Scenario, value: SavedValue, author: AuthorState) {
  if (value.fieldName === 'deleted') return 'refused delete or restore';
  if (author.keptVersions.some((fields) => hasValue(fields, value))) {
    return "refused, kept on the author's device";
  }
  const isReplaced = listReplacements(scenario, value).some(
    (edit) => hasValue(edit.seenFields, value) || hasValue(edit.storedFields, value),
  );
  return isReplaced ? 'replaced by someone who saw it' : null;
}

async function readAuthorState(scenario: Scenario, device: SimulatedDevice): Promise<AuthorState> {
  const member = { incidentId: scenario.incidentId, userId: device.userId };
  const rejectedEdits = await device.data.documents.readDocuments(rejectedEditCollection);
  const features = await device.readFeatures();
  // The user may since have edited or deleted a copy, which shows that the copy was there.
  const editedCopies = scenario.edits.filter(
    ({ featureId }) => scenario.archive.rowsById.get(featureId)?.scopeId === device.userId,
  );
  return {
    isMember: (await findRole(scenario.server.context.db, member)) !== undefined,
    keptVersions: [
      ...rejectedEdits.map((edit) => edit.fields),
      ...features.filter(({ incidentId }) => incidentId === null),
      ...editedCopies.map((edit) => edit.seenFields),
    ],
  };
}

/** An edit's implicit `deleted: false` is covered by its other values being on an undeleted feature. */
function listSavedValues(edit: LoggedEdit): SavedValue[] {
  const names = Object.keys(edit.writtenFields) as TrackedFieldName[];
  const isDeleteOrRestore = names.length === 1 || edit.writtenFields.deleted;
  return names
    .filter((name) => (name === 'deleted') === isDeleteOrRestore)
    .map((fieldName) => ({ edit, fieldName }));
}

/** Checks that each value that a user saved is accounted for. */
export async function checkEditOutcomes(scenario: Scenario): Promise<string[]> {
  const violations: string[] = [];
  for (const device of scenario.devices) {
    const author = await readAuthorState(scenario, device);
    const values = scenario.edits.filter((edit) => edit.device === device).flatMap(listSavedValues);
    for (const value of values) {
      const { changeId } = value.edit;
      const outcome = scenario.archive.acceptedChangeIds.has(changeId)
        ? findAcceptedOutcome(scenario, value, author)
        : findUnacceptedOutcome(scenario, value, author);
      if (outcome) scenario.recordEvent(`values: ${outcome}`, `${value.fieldName} of ${changeId}`);
      else violations.push(`Lost: ${value.fieldName} of change ${changeId} by ${device.name}`);
    }
  }
  return violations;
}
