import { passwordSignInEndpoint } from '@wildland/core/api/authEndpoints';
import { defineEndpoint, emptyBodySchema } from '@wildland/core/api/endpoint';
import { entitlementSchema } from '@wildland/core/model/entitlement';
import { memberSchema } from '@wildland/core/model/member';
import * as v from 'valibot';

const devUserSchema = v.object({
  email: v.string(),
  password: v.string(),
  displayName: v.string(),
  callsign: v.nullable(v.string()),
  entitlementStatus: entitlementSchema.entries.status,
});

export type DevUser = v.InferOutput<typeof devUserSchema>;

export const createUserEndpoint = defineEndpoint({
  path: '/dev/users',
  requestSchema: devUserSchema,
  responseSchema: passwordSignInEndpoint.responseSchema,
  errorStatuses: {},
});

export const addMemberEndpoint = defineEndpoint({
  path: '/dev/members',
  requestSchema: v.pick(memberSchema, ['incidentId', 'userId', 'role']),
  responseSchema: emptyBodySchema,
  errorStatuses: {},
});
