import * as v from 'valibot';
import { livePositionSchema, positionReportSchema } from '../location/livePosition';
import { counterSchema, idSchema } from '../model/primitives';
import { SECOND_MS } from '../time/durations';

export const REALTIME_PATH = '/realtime';

/** Browsers and React Native hide ping frames, so the server also sends a `heartbeat` message. */
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

export const CLOSE_CODES = { invalidMessage: 4400, unauthorized: 4401, rateLimited: 4429 } as const;

/** The token is sent as a message because a browser cannot set headers and URLs reach logs. */
export const clientMessageSchema = v.variant('type', [
  v.object({ type: v.literal('authenticate'), token: v.string() }),
  v.object({ type: v.literal('position'), ...positionReportSchema.entries }),
]);

export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

export const serverMessageSchema = v.variant('type', [
  /** The socket is in its rooms. Events may have been missed, so the device pulls. */
  v.object({ type: v.literal('subscribed') }),
  v.object({ type: v.literal('heartbeat') }),
  v.object({ type: v.literal('feature-changed'), featureId: idSchema, version: counterSchema }),
  v.object({ type: v.literal('incident-changed'), incidentId: idSchema }),
  /** One batch of a room's new positions. It includes the sender's own, which confirms delivery. */
  v.object({
    type: v.literal('position'),
    incidentId: idSchema,
    positions: v.array(v.omit(livePositionSchema, ['incidentId'])),
  }),
  v.object({ type: v.literal('position-removed'), incidentId: idSchema, userId: idSchema }),
  /** Every stored position in the socket's rooms. It replaces those that the device holds. */
  v.object({ type: v.literal('position-snapshot'), positions: v.array(livePositionSchema) }),
]);

export type ServerMessage = v.InferOutput<typeof serverMessageSchema>;
