import * as v from 'valibot';
import { counterSchema, idSchema } from '../model/primitives';
import { SECOND_MS } from '../time/durations';

export const REALTIME_PATH = '/realtime';

/** Browsers and React Native hide ping frames, so the server also sends a `heartbeat` message. */
export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;

export const CLOSE_CODES = { invalidMessage: 4400, unauthorized: 4401 } as const;

/** The token is sent as a message because a browser cannot set headers and URLs reach logs. */
export const clientMessageSchema = v.variant('type', [
  v.object({ type: v.literal('authenticate'), token: v.string() }),
]);

export type ClientMessage = v.InferOutput<typeof clientMessageSchema>;

export const serverMessageSchema = v.variant('type', [
  /** The socket is in its rooms. Events may have been missed, so the device pulls. */
  v.object({ type: v.literal('subscribed') }),
  v.object({ type: v.literal('heartbeat') }),
  v.object({ type: v.literal('feature-changed'), featureId: idSchema, version: counterSchema }),
  v.object({ type: v.literal('incident-changed'), incidentId: idSchema }),
]);

export type ServerMessage = v.InferOutput<typeof serverMessageSchema>;
