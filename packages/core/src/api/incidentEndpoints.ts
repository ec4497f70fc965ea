import * as v from 'valibot';
import { incidentRecordSchema } from '../model/incident';
import { inviteCodeSchema } from '../model/inviteCode';
import { defineEndpoint } from './endpoint';

export const joinRequestSchema = v.object({ inviteCode: inviteCodeSchema });

export const joinIncidentEndpoint = defineEndpoint({
  path: '/incidents/join',
  requestSchema: joinRequestSchema,
  responseSchema: incidentRecordSchema,
  errorStatuses: { unknown_invite_code: 404, subscription_required: 402, rate_limited: 429 },
});
