import { isDeepStrictEqual } from 'node:util';
import type { Conflict } from '@wildland/core/model/feature';
import type { FeatureRow } from '@wildland/server/sync/featureRows';
import { CONTENT_FIELD_NAMES, TRACKED_FIELD_NAMES } from './editLog';
import type { Scenario } from './scenario';

const CONFLICT_WINDOW_MS = 5000;

/** Each field must hold the value of the accepted edit that wrote it last in true time. */
function checkRow({ edits, archive, incidentId }: Scenario, row: FeatureRow): string[] {
  const { featureId } = row;
  const acceptedEdits = edits.filter(
    (edit) => edit.featureId === featureId && archive.acceptedChangeIds.has(edit.changeId),
  );
  const violations: string[] = [];

  // The app itself creates copies on personal maps, and those creations are not in the log.
  const isCopy =
    row.scopeId !== incidentId && acceptedEdits.every((edit) => 'name' in edit.seenFields);
  const expectedVersion = acceptedEdits.length + (isCopy ? 1 : 0);
  if (row.version !== expectedVersion) {
    violations.push(
      `Applied twice: ${featureId} has version ${row.version}, not ${expectedVersion}`,
    );
  }

  const expectedFields = Object.assign({}, ...acceptedEdits.map((edit) => edit.writtenFields));
  for (const name of TRACKED_FIELD_NAMES) {
    if (name in expectedFields && !isDeepStrictEqual(row.fields[name], expectedFields[name])) {
      const isResurrected = name === 'deleted' && expectedFields.deleted;
      violations.push(`${isResurrected ? 'Resurrected' : `Wrong ${name}`}: ${featureId}`);
    }
  }
  return violations;
}

function isFalseConflict({ edits }: Scenario, { winner, loser }: Conflict): boolean {
  const [earlier, later] = edits.filter(({ changeId }) =>
    [winner.changeId, loser.changeId].includes(changeId),
  );
  if (!later || later.timeMs - earlier.timeMs > CONFLICT_WINDOW_MS) return true;
  // Seeing a value that `earlier` was the first to write proves that `later` followed it.
  return CONTENT_FIELD_NAMES.some(
    (name) =>
      name in later.seenFields &&
      earlier ===
        edits.find((edit) => isDeepStrictEqual(edit.writtenFields[name], later.seenFields[name])),
  );
}

/** Checks that nothing was applied twice or resurrected, and that every conflict is real. */
export function checkServerState(scenario: Scenario): string[] {
  const { rowsById, revivedFeatureIds, purgedFeatureIds, conflictsById } = scenario.archive;
  for (const id of conflictsById.keys()) scenario.recordEvent('conflicts', id);
  for (const id of purgedFeatureIds) scenario.recordEvent('purged features', id);
  return [
    ...[...rowsById.values()].flatMap((row) => checkRow(scenario, row)),
    ...[...revivedFeatureIds].map((id) => `Resurrected after the purge: ${id}`),
    ...[...conflictsById.values()]
      .filter((conflict) => isFalseConflict(scenario, conflict))
      .map(({ winner, loser }) => `False conflict: ${winner.changeId} and ${loser.changeId}`),
  ];
}
