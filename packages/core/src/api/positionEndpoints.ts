import * as v from 'valibot';
import { positionReportSchema } from '../location/livePosition';
import { idSchema } from '../model/primitives';
import { defineEndpoint, emptyBodySchema } from './endpoint';

/** For a device without a socket, such as a phone that runs only its background task. */
export const reportPositionEndpoint = defineEndpoint({
  path: '/positions/report',
  requestSchema: positionReportSchema,
  responseSchema: emptyBodySchema,
  errorStatuses: { subscription_required: 402, not_a_member: 403 },
});

export const removePositionEndpoint = defineEndpoint({
  path: '/positions/remove',
  requestSchema: v.object({ incidentId: idSchema }),
  responseSchema: emptyBodySchema,
  errorStatuses: {},
});
