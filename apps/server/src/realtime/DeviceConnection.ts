import type { WebSocket } from '@fastify/websocket';
import {
  CLOSE_CODES,
  clientMessageSchema,
  type ServerMessage,
} from '@wildland/core/api/realtimeMessages';
import { SECOND_MS } from '@wildland/core/time/durations';
import * as v from 'valibot';
import { findSession } from '../auth/sessions';
import { readCapabilities } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { listScopes } from '../sync/scopes';
import { getRoomName } from './events';
import type { RoomRegistry } from './RoomRegistry';

const AUTHENTICATION_TIMEOUT_MS = 30 * SECOND_MS;

const messageTextSchema = v.pipe(v.string(), v.parseJson(), clientMessageSchema);

/** One device's WebSocket: its authentication, room membership and liveness. */
export class DeviceConnection {
  private token: string | null = null;
  private isAwaitingPong = false;
  private roomReloadQueue = Promise.resolve();

  constructor(
    private readonly context: ServerContext,
    private readonly rooms: RoomRegistry<DeviceConnection>,
    private readonly socket: WebSocket,
  ) {}

  startListening(): void {
    const authenticationTimer = setTimeout(() => {
      if (this.token === null) this.socket.terminate();
    }, AUTHENTICATION_TIMEOUT_MS);

    this.socket.on('message', (data: Buffer) => this.handleMessage(data.toString()));
    this.socket.on('pong', () => {
      this.isAwaitingPong = false;
    });
    this.socket.on('close', () => {
      clearTimeout(authenticationTimer);
      this.rooms.removeConnection(this);
    });
  }

  sendText(serializedMessage: string): void {
    this.socket.send(serializedMessage);
  }

  /** Ends the connection if the previous heartbeat was not answered. */
  sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.socket.ping();
    this.sendMessage({ type: 'heartbeat' });
  }

  /** Reloads run one at a time, so that an older result cannot replace a newer one. */
  queueRoomReload(): void {
    this.roomReloadQueue = this.roomReloadQueue
      .then(() => this.reloadRooms())
      .catch((error: unknown) => {
        this.context.server.log.warn(`Room reload failed: ${String(error)}`);
        this.socket.terminate();
      });
  }

  private sendMessage(message: ServerMessage): void {
    this.sendText(JSON.stringify(message));
  }

  private handleMessage(text: string): void {
    const result = v.safeParse(messageTextSchema, text);
    if (!result.success || this.token !== null) {
      this.socket.close(CLOSE_CODES.invalidMessage);
      return;
    }
    this.token = result.output.token;
    this.queueRoomReload();
  }

  private async reloadRooms(): Promise<void> {
    const session = this.token !== null && (await findSession(this.context, this.token));
    if (!session) {
      this.socket.close(CLOSE_CODES.unauthorized);
      return;
    }

    // The user's own room comes first, so that a change made during the queries below is not missed.
    const { userId } = session;
    this.setRooms([getRoomName(null, userId)]);
    const { canShare } = await readCapabilities(this.context, userId);
    if (canShare) {
      const scopes = await listScopes(this.context.db, userId);
      this.setRooms(scopes.map(({ incidentId }) => getRoomName(incidentId, userId)));
    }
    this.sendMessage({ type: 'subscribed' });
  }

  private setRooms(roomNames: string[]): void {
    if (this.socket.readyState === this.socket.OPEN) this.rooms.setRooms(this, roomNames);
  }
}
