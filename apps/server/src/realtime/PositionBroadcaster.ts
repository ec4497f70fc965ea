import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import { SECOND_MS } from '@wildland/core/time/durations';
import type { PositionMessage, RoomPosition } from './events';

const MAX_SOCKET_WRITES_PER_SECOND = 4000;

interface PositionReceiver {
  sendPositionUpdate: (serializedMessage: Buffer) => void;
}

/**
 * Sends position updates to this replica's sockets, one room at a time and at a limited rate. A
 * room's updates merge while it waits, so a busy replica delays positions instead of edits.
 */
export class PositionBroadcaster {
  /** Each waiting room's positions by user id. The room that has waited longest comes first. */
  private readonly pendingByIncidentId = new Map<string, Map<string, RoomPosition>>();
  private isThrottled = false;

  constructor(private readonly getReceivers: (incidentId: string) => PositionReceiver[]) {}

  addUpdate(message: PositionMessage): void {
    const { incidentId } = message;
    const pending = this.pendingByIncidentId.get(incidentId) ?? new Map<string, RoomPosition>();
    if (message.type === 'position-removed') {
      pending.delete(message.userId);
      this.sendMessage(incidentId, message);
    } else if (this.getReceivers(incidentId).length > 0) {
      for (const position of message.positions) pending.set(position.userId, position);
      this.pendingByIncidentId.set(incidentId, pending);
      if (!this.isThrottled) this.sendNextRoom();
    }
  }

  private sendNextRoom(): void {
    const [nextRoom] = this.pendingByIncidentId;
    this.isThrottled = nextRoom !== undefined;
    if (!nextRoom) return;

    const [incidentId, pending] = nextRoom;
    this.pendingByIncidentId.delete(incidentId);
    const positions = [...pending.values()];
    const writeCount = this.sendMessage(incidentId, { type: 'position', incidentId, positions });
    setTimeout(() => this.sendNextRoom(), (writeCount * SECOND_MS) / MAX_SOCKET_WRITES_PER_SECOND);
  }

  /** Serializes `message` once, and returns the number of sockets that it went to. */
  private sendMessage(incidentId: string, message: ServerMessage): number {
    const serializedMessage = Buffer.from(JSON.stringify(message));
    const receivers = this.getReceivers(incidentId);
    for (const receiver of receivers) receiver.sendPositionUpdate(serializedMessage);
    return receivers.length;
  }
}
