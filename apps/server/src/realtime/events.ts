import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import type { LivePosition } from '@wildland/core/location/livePosition';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export const EVENT_CHANNEL = 'realtime_events';

// A serialized position is at most 215 bytes.
const MAX_POSITIONS_PER_EVENT = 35;

export type RoomPosition = Omit<LivePosition, 'incidentId'>;

export type PositionMessage = Extract<ServerMessage, { type: 'position' | 'position-removed' }>;

/** An event that every replica receives. PostgreSQL limits its JSON to 8,000 bytes. */
export type ReplicaEvent =
  | { type: 'room-message'; roomName: string; message: ServerMessage }
  /** Like `room-message`, but a busy replica delays it and a slow socket skips it. */
  | { type: 'position-update'; roomName: string; message: PositionMessage }
  /** The user's sessions, memberships or entitlement changed, so their rooms must be reloaded. */
  | { type: 'access-changed'; userId: string };

/** The room of an incident, or of the user's personal map when `incidentId` is null. */
export function getRoomName(incidentId: string | null, userId: string): string {
  return incidentId === null ? `user:${userId}` : getIncidentRoomName(incidentId);
}

export function getIncidentRoomName(incidentId: string): string {
  return `incident:${incidentId}`;
}

async function publishEvents(db: Database, events: ReplicaEvent[]): Promise<void> {
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`
    SELECT pg_notify(${EVENT_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload
  `.execute(db);
}

/** Inside a transaction, the event is delivered on commit and discarded on rollback. */
export function publishEvent(db: Database, event: ReplicaEvent): Promise<void> {
  return publishEvents(db, [event]);
}

export function publishIncidentChanged(db: Database, incidentId: string): Promise<void> {
  return publishEvent(db, {
    type: 'room-message',
    roomName: getIncidentRoomName(incidentId),
    message: { type: 'incident-changed', incidentId },
  });
}

function buildPositionEvent(message: PositionMessage): ReplicaEvent {
  return { type: 'position-update', roomName: getIncidentRoomName(message.incidentId), message };
}

export function publishPositions(db: Database, livePositions: LivePosition[]): Promise<void> {
  const positionsByIncident = new Map<string, RoomPosition[]>();
  for (const { incidentId, ...position } of livePositions) {
    const roomPositions = positionsByIncident.get(incidentId) ?? [];
    roomPositions.push(position);
    positionsByIncident.set(incidentId, roomPositions);
  }

  const events: ReplicaEvent[] = [];
  for (const [incidentId, roomPositions] of positionsByIncident) {
    while (roomPositions.length > 0) {
      const positions = roomPositions.splice(0, MAX_POSITIONS_PER_EVENT);
      events.push(buildPositionEvent({ type: 'position', incidentId, positions }));
    }
  }
  return publishEvents(db, events);
}

export function publishPositionRemoved(
  db: Database,
  { incidentId, userId }: Pick<LivePosition, 'incidentId' | 'userId'>,
): Promise<void> {
  return publishEvent(db, buildPositionEvent({ type: 'position-removed', incidentId, userId }));
}
