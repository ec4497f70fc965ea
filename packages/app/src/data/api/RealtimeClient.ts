import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  REALTIME_PATH,
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@wildland/core/api/realtimeMessages';
import { getReconnectDelayMs } from '@wildland/core/time/backoff';
import * as v from 'valibot';
import type { DataServices } from '../dataLayer';
import type { SessionStore } from '../SessionStore';

const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

const messageTextSchema = v.pipe(v.string(), v.parseJson(), serverMessageSchema);

/** The device's one WebSocket. It reconnects with backoff while there is a session. */
export class RealtimeClient {
  private readonly listeners = new Set<(message: ServerMessage) => void>();
  private socket: WebSocket | null = null;
  private isSubscribed = false;
  private failureCount = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly services: Pick<DataServices, 'apiUrl' | 'network' | 'clock'>,
    private readonly session: SessionStore,
  ) {}

  subscribe(listener: (message: ServerMessage) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Returns false, and drops `message`, unless the socket is in its rooms. */
  sendMessage(message: ClientMessage): boolean {
    if (this.isSubscribed) this.socket?.send(JSON.stringify(message));
    return this.isSubscribed;
  }

  /** Replaces the socket at once, with the backoff reset. */
  restartConnection(): void {
    this.failureCount = 0;
    this.openConnection();
  }

  closeConnection(): void {
    this.cancelTimer?.();
    const { socket } = this;
    this.socket = null;
    this.isSubscribed = false;
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  private openConnection(): void {
    this.closeConnection();
    const { token } = this.session.state.getState();
    if (token === null) return;

    const { apiUrl, network } = this.services;
    const socket = network.openSocket(apiUrl.replace(/^http/, 'ws') + REALTIME_PATH);
    this.socket = socket;
    this.restartIdleTimer();
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', token } satisfies ClientMessage));
    socket.onmessage = (event) => this.handleMessage(event.data);
    socket.onclose = ({ code }) => {
      this.closeConnection();
      if (code === CLOSE_CODES.unauthorized) void this.session.expireToken(token);
      else this.scheduleReconnect();
    };
  }

  private handleMessage(data: unknown): void {
    this.failureCount = 0;
    this.restartIdleTimer();
    // A newer server may send message types that this version does not know.
    const message = v.safeParse(messageTextSchema, data);
    if (!message.success) return;
    if (message.output.type === 'subscribed') this.isSubscribed = true;
    for (const listener of this.listeners) listener(message.output);
  }

  private restartIdleTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = this.services.clock.setTimer(
      () => this.scheduleReconnect(),
      IDLE_TIMEOUT_MS,
    );
  }

  private scheduleReconnect(): void {
    this.closeConnection();
    this.failureCount += 1;
    this.cancelTimer = this.services.clock.setTimer(
      () => this.openConnection(),
      getReconnectDelayMs(this.failureCount),
    );
  }
}
