import * as v from 'valibot';
import { accountSchema, profileSchema } from '../model/account';
import { memberKeySchema, memberSchema } from '../model/member';
import { idSchema, timestampSchema } from '../model/primitives';
import { newPasswordRequestSchema } from './authEndpoints';
import { defineEndpoint, emptyBodySchema } from './endpoint';

export const updateProfileEndpoint = defineEndpoint({
  path: '/account/profile',
  requestSchema: profileSchema,
  responseSchema: accountSchema,
  errorStatuses: {},
});

/** Needs a mailed code, so that someone who borrows a phone cannot take over its account. */
export const setPasswordEndpoint = defineEndpoint({
  path: '/account/password',
  requestSchema: newPasswordRequestSchema,
  responseSchema: emptyBodySchema,
  errorStatuses: { invalid_code: 403, rate_limited: 429 },
});

const deviceSchema = v.object({
  sessionId: idSchema,
  deviceName: v.nullable(v.string()),
  refreshedAt: timestampSchema,
  isCurrent: v.boolean(),
});

export type Device = v.InferOutput<typeof deviceSchema>;

export const listDevicesEndpoint = defineEndpoint({
  path: '/account/devices',
  requestSchema: emptyBodySchema,
  responseSchema: v.array(deviceSchema),
  errorStatuses: {},
});

export const revokeDeviceEndpoint = defineEndpoint({
  path: '/account/devices/revoke',
  requestSchema: v.object({ sessionId: idSchema }),
  responseSchema: emptyBodySchema,
  errorStatuses: {},
});

const sharedIncidentSchema = v.object({
  incidentId: idSchema,
  name: v.string(),
  otherMembers: v.array(memberSchema),
});

export type SharedIncident = v.InferOutput<typeof sharedIncidentSchema>;

/** The incidents that the user owns and that have other members. */
export const listSharedIncidentsEndpoint = defineEndpoint({
  path: '/account/shared-incidents',
  requestSchema: emptyBodySchema,
  responseSchema: v.array(sharedIncidentSchema),
  errorStatuses: {},
});

export const deleteAccountEndpoint = defineEndpoint({
  path: '/account/delete',
  requestSchema: v.object({ newOwners: v.array(memberKeySchema) }),
  responseSchema: emptyBodySchema,
  errorStatuses: { new_owner_required: 409, payment_provider_failed: 503 },
  maxRequestBytes: 256 * 1024,
});
