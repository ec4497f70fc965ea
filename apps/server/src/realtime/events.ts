import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import type { LivePosition } from '@wildland/core/location/livePosition';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export const EVENT_CHANNEL = 'realtime_events';

// A serialized position is at most 215 bytes.
const MAX_POSITIONS_PER_EVENT = 35;

/** An event that every replica receives. PostgreSQL limits its JSON to 8,000 bytes. */
export type ReplicaEvent =
  | { type: 'room-message'; roomName: string; message: ServerMessage }
  /** Like `room-message`, but a slow socket skips it. */
  | { type: 'position-update'; roomName: string; message: ServerMessage }
  /** The user's sessions, memberships or entitlement changed, so their rooms must be reloaded. */
  | { type: 'access-changed'; userId: string };

/** The room of an incident, or of the user's personal map when `incidentId` is null. */
export function getRoomName(incidentId: string | null, userId: string): string {
  return incidentId === null ? `user:${userId}` : getIncidentRoomName(incidentId);
}

function getIncidentRoomName(incidentId: string): string {
  return `incident:${incidentId}`;
}

/** Inside a transaction, the event is delivered on commit and discarded on rollback. */
export async function publishEvent(db: Database, event: ReplicaEvent): Promise<void> {
  await sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(db);
}

export function publishIncidentChanged(db: Database, incidentId: string): Promise<void> {
  return publishEvent(db, {
    type: 'room-message',
    roomName: getIncidentRoomName(incidentId),
    message: { type: 'incident-changed', incidentId },
  });
}

export async function publishPositions(db: Database, livePositions: LivePosition[]): Promise<void> {
  const positionsByIncident = new Map<string, Omit<LivePosition, 'incidentId'>[]>();
  for (const { incidentId, ...position } of livePositions) {
    const roomPositions = positionsByIncident.get(incidentId) ?? [];
    roomPositions.push(position);
    positionsByIncident.set(incidentId, roomPositions);
  }

  for (const [incidentId, roomPositions] of positionsByIncident) {
    for (let start = 0; start < roomPositions.length; start += MAX_POSITIONS_PER_EVENT) {
      const positions = roomPositions.slice(start, start + MAX_POSITIONS_PER_EVENT);
      await publishEvent(db, {
        type: 'position-update',
        roomName: getIncidentRoomName(incidentId),
        message: { type: 'position', incidentId, positions },
      });
    }
  }
}

export function publishPositionRemoved(
  db: Database,
  { incidentId, userId }: Pick<LivePosition, 'incidentId' | 'userId'>,
): Promise<void> {
  return publishEvent(db, {
    type: 'position-update',
    roomName: getIncidentRoomName(incidentId),
    message: { type: 'position-removed', incidentId, userId },
  });
}
