import * as v from 'valibot';
import { incidentRecordSchema } from '../model/incident';
import { inviteCodeSchema } from '../model/inviteCode';
import { memberKeySchema, roleSchema } from '../model/member';
import { idSchema } from '../model/primitives';
import { defineEndpoint, emptyBodySchema } from './endpoint';

const incidentKeySchema = v.object({ incidentId: idSchema });

export const joinRequestSchema = v.object({ inviteCode: inviteCodeSchema });

export const joinIncidentEndpoint = defineEndpoint({
  path: '/incidents/join',
  requestSchema: joinRequestSchema,
  responseSchema: incidentRecordSchema,
  errorStatuses: { unknown_invite_code: 404, subscription_required: 402, rate_limited: 429 },
});

export const regenerateInviteCodeEndpoint = defineEndpoint({
  path: '/incidents/invite-code',
  requestSchema: incidentKeySchema,
  responseSchema: v.object({ inviteCode: v.string() }),
  errorStatuses: { forbidden: 403 },
});

/** Setting `owner` transfers ownership, and makes the previous owner an editor. */
export const setMemberRoleEndpoint = defineEndpoint({
  path: '/incidents/members/role',
  requestSchema: v.object({ ...memberKeySchema.entries, role: roleSchema }),
  responseSchema: emptyBodySchema,
  errorStatuses: { forbidden: 403, unknown_member: 404, owner_required: 409 },
});

export const removeMemberEndpoint = defineEndpoint({
  path: '/incidents/members/remove',
  requestSchema: memberKeySchema,
  responseSchema: emptyBodySchema,
  errorStatuses: { forbidden: 403, unknown_member: 404, owner_required: 409 },
});

export const leaveIncidentEndpoint = defineEndpoint({
  path: '/incidents/leave',
  requestSchema: incidentKeySchema,
  responseSchema: emptyBodySchema,
  errorStatuses: { unknown_member: 404, owner_required: 409 },
});
