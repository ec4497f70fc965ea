import type { WebSocket } from '@fastify/websocket';
import { getCapabilities } from '@wildland/core/access/capabilities';
import {
  CLOSE_CODES,
  clientMessageSchema,
  HEARTBEAT_INTERVAL_MS,
  type ServerMessage,
} from '@wildland/core/api/realtimeMessages';
import type { PositionReport } from '@wildland/core/location/livePosition';
import { HOUR_MS, SECOND_MS } from '@wildland/core/time/durations';
import * as v from 'valibot';
import { findSession } from '../auth/sessions';
import { readEntitlement } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { listScopes } from '../sync/scopes';
import { getRoomName } from './events';
import type { PositionBatcher } from './PositionBatcher';
import { PositionFeed } from './PositionFeed';
import { listRetainedPositions } from './positionStore';
import type { RoomRegistry } from './RoomRegistry';

const AUTHENTICATION_TIMEOUT_MS = 30 * SECOND_MS;
const ACCESS_CHECK_INTERVAL_MS = HOUR_MS;
const MAX_MESSAGES_PER_HEARTBEAT = 250;

const messageTextSchema = v.pipe(v.string(), v.parseJson(), clientMessageSchema);

/** One device's WebSocket: its authentication, room membership and liveness. */
export class DeviceConnection {
  private readonly positionFeed: PositionFeed;
  private token: string | null = null;
  /** The socket's user and the incidents where they share positions; null without that access. */
  private access: { userId: string; incidentIds: string[] } | null = null;
  private isAwaitingPong = false;
  private messageCountSinceHeartbeat = 0;
  private taskQueue = Promise.resolve();
  private cancelAccessCheck: (() => void) | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly rooms: RoomRegistry<DeviceConnection>,
    private readonly batcher: PositionBatcher,
    private readonly socket: WebSocket,
  ) {
    this.positionFeed = new PositionFeed(socket);
  }

  startListening(): void {
    const authenticationTimer = setTimeout(() => {
      if (this.token === null) this.socket.terminate();
    }, AUTHENTICATION_TIMEOUT_MS);
    const heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);

    this.socket.on('message', (data: Buffer) => this.handleMessage(data.toString()));
    this.socket.on('pong', () => {
      this.isAwaitingPong = false;
      this.resendSkippedPositions();
    });
    this.socket.on('close', () => {
      clearTimeout(authenticationTimer);
      clearInterval(heartbeatTimer);
      this.cancelAccessCheck?.();
      this.rooms.removeConnection(this);
    });
  }

  sendText(serializedMessage: string): void {
    this.socket.send(serializedMessage);
  }

  sendPositionUpdate(serializedMessage: Buffer): void {
    this.positionFeed.sendUpdate(serializedMessage);
    this.resendSkippedPositions();
  }

  /** Never rejects: a failure ends the connection. */
  queueRoomReload(): Promise<void> {
    this.queueTask(() => this.reloadRooms());
    return this.taskQueue;
  }

  /** Ends the connection if the previous heartbeat was not answered. */
  private sendHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate();
      return;
    }
    this.isAwaitingPong = true;
    this.messageCountSinceHeartbeat = 0;
    this.socket.ping();
    this.sendMessage({ type: 'heartbeat' });
  }

  /** Tasks run one at a time, so that an older query result cannot replace a newer one. */
  private queueTask(task: () => Promise<void>): void {
    this.taskQueue = this.taskQueue.then(task).catch((error: unknown) => {
      this.context.server.log.warn(`Socket subscription failed: ${String(error)}`);
      this.socket.terminate();
    });
  }

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private sendMessage(message: ServerMessage): void {
    this.sendText(JSON.stringify(message));
  }

  private handleMessage(text: string): void {
    if (!this.isOpen()) return;
    if (++this.messageCountSinceHeartbeat > MAX_MESSAGES_PER_HEARTBEAT) {
      this.socket.close(CLOSE_CODES.rateLimited);
      return;
    }

    const result = v.safeParse(messageTextSchema, text);
    const message = result.success ? result.output : null;
    if (message?.type === 'authenticate' && this.token === null) {
      this.token = message.token;
      void this.queueRoomReload();
    } else if (message?.type === 'position' && this.token !== null) {
      const { type, ...report } = message;
      this.handlePositionReport(report);
    } else {
      this.socket.close(CLOSE_CODES.invalidMessage);
    }
  }

  /** A report without access is dropped silently: the device may not yet know that it lost it. */
  private handlePositionReport(report: PositionReport): void {
    if (!this.access?.incidentIds.includes(report.incidentId)) return;
    this.batcher.addPosition({ ...report, userId: this.access.userId });
  }

  private async reloadRooms(): Promise<void> {
    const { db, clock } = this.context;
    const session = this.token !== null && (await findSession(this.context, this.token));
    if (!session) {
      this.socket.close(CLOSE_CODES.unauthorized);
      return;
    }
    if (!this.isOpen()) return;

    // The user's own room comes first, so that a change made during the queries below is not missed.
    const { userId } = session;
    this.rooms.setRooms(this, [getRoomName(null, userId)]);
    const [entitlement, scopes] = await Promise.all([
      readEntitlement(db, userId),
      listScopes(db, userId),
    ]);
    if (!this.isOpen()) return;

    const { canShare } = getCapabilities(entitlement, clock.getTimeMs());
    if (canShare) {
      const roomNames = scopes.map(({ incidentId }) => getRoomName(incidentId, userId));
      this.rooms.setRooms(this, roomNames);
    }
    const incidentIds = scopes.flatMap(({ incidentId }) => incidentId ?? []);
    this.access = canShare ? { userId, incidentIds } : null;
    this.scheduleAccessCheck(canShare ? entitlement.expiresAt : null);
    this.sendMessage({ type: 'subscribed' });
    await this.sendPositionSnapshot();
  }

  /** Sessions and entitlements expire without publishing an event. */
  private scheduleAccessCheck(expiresAt: number | null): void {
    const { clock } = this.context;
    const delayMs = Math.min((expiresAt ?? Infinity) - clock.getTimeMs(), ACCESS_CHECK_INTERVAL_MS);
    this.cancelAccessCheck?.();
    this.cancelAccessCheck = clock.setTimer(() => void this.queueRoomReload(), delayMs);
  }

  private async sendPositionSnapshot(): Promise<void> {
    if (!this.access) return;
    const { incidentIds } = this.access;
    await this.positionFeed.sendSnapshot(() => listRetainedPositions(this.context, incidentIds));
  }

  private resendSkippedPositions(): void {
    if (this.positionFeed.needsSnapshot()) this.queueTask(() => this.sendPositionSnapshot());
  }
}
