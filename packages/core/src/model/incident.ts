import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { roleSchema } from './member';
import { counterSchema, idSchema, singleLineTextSchema, timestampSchema } from './primitives';

/** The fields of the New and Edit incident forms. */
export const incidentDetailsSchema = v.object({
  name: v.pipe(
    singleLineTextSchema,
    v.nonEmpty('Give the incident a name.'),
    v.maxLength(80, 'Use 80 characters or fewer.'),
  ),
  /** Empty when the incident has no number. */
  number: v.pipe(singleLineTextSchema, v.maxLength(40, 'Use 40 characters or fewer.')),
  startDate: v.pipe(
    v.string(),
    v.isoDate('Choose a start date.'),
    v.check((date) => isValid(parseISO(date)), 'Choose a start date.'),
  ),
});

export type IncidentDetails = v.InferOutput<typeof incidentDetailsSchema>;

export const incidentFieldsSchema = v.object({
  ...incidentDetailsSchema.entries,
  status: v.picklist(['active', 'archived']),
  deleted: v.boolean(),
});

export type IncidentFields = v.InferOutput<typeof incidentFieldsSchema>;

/** An incident as the server sends it to one member. */
export const incidentRecordSchema = v.object({
  ...incidentFieldsSchema.entries,
  id: idSchema,
  /** The role of the user who receives the record. */
  role: roleSchema,
  /** Null until the server assigns it, and for members who may not invite. */
  inviteCode: v.nullable(v.string()),
  /** 0 until the server has accepted the incident. */
  version: counterSchema,
  updatedAt: timestampSchema,
});

export type IncidentRecord = v.InferOutput<typeof incidentRecordSchema>;

/** An incident as a device stores it: the server's record with local changes applied. */
export interface Incident extends IncidentRecord {
  /** The changes applied locally on top of `version`, oldest first. */
  localChangeIds: string[];
}
