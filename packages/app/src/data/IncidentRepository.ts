import {
  incidentFieldsSchema,
  type Incident,
  type IncidentDetails,
  type IncidentFields,
  type IncidentRecord,
} from '@wildland/core/model/incident';
import { getChangedFields } from '@wildland/core/sync/merge';
import * as v from 'valibot';
import { incidentCollection } from './collections';
import { buildChangeHeader, type RepositoryContext } from './repositoryContext';

const partialFieldsSchema = v.partial(incidentFieldsSchema);

/** Saves incidents together with their outbox entries. */
export class IncidentRepository {
  constructor(private readonly context: RepositoryContext) {}

  createIncident(details: IncidentDetails): Promise<Incident> {
    const { documents, outbox, generateId } = this.context;
    return documents.writeBatch((batch) => {
      const header = buildChangeHeader(this.context);
      const fields = v.parse(incidentFieldsSchema, {
        ...details,
        status: 'active',
        deleted: false,
      });
      const incident: Incident = {
        ...fields,
        id: generateId(),
        role: 'owner',
        inviteCode: null,
        version: 0,
        updatedAt: header.updatedAt,
        localChangeIds: [header.changeId],
      };
      batch.putDocument(incidentCollection, incident);
      outbox.appendChange(batch, { type: 'incident', ...header, incidentId: incident.id, fields });
      return incident;
    });
  }

  /** Saves the entries of `edited` that differ from `original`, the incident as the user saw it. */
  updateIncident(original: Incident, edited: Partial<IncidentFields>): Promise<void> {
    const { documents, outbox } = this.context;
    return documents.writeBatch(async (batch) => {
      const fields = getChangedFields<IncidentFields>(
        original,
        v.parse(partialFieldsSchema, edited),
      );
      if (Object.keys(fields).length === 0) return;

      const header = buildChangeHeader(this.context, original);
      const current = (await documents.readDocument(incidentCollection, original.id)) ?? original;
      batch.putDocument(incidentCollection, {
        ...current,
        ...fields,
        updatedAt: header.updatedAt,
        localChangeIds: [...current.localChangeIds, header.changeId],
      });
      outbox.appendChange(batch, { type: 'incident', ...header, incidentId: original.id, fields });
    });
  }

  /** Stores a joined incident, so that its map can open before the first pull completes. */
  addJoinedIncident(record: IncidentRecord): Promise<void> {
    const { documents } = this.context;
    return documents.writeBatch(async (batch) => {
      if (await documents.readDocument(incidentCollection, record.id)) return;
      batch.putDocument(incidentCollection, { ...record, localChangeIds: [] });
    });
  }
}
