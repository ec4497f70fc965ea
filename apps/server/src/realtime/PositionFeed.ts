import type { WebSocket } from '@fastify/websocket';
import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import type { LivePosition } from '@wildland/core/location/livePosition';

const MAX_BUFFERED_BYTES = 16 * 1024;

/** Sends position updates to one socket. A slow socket skips updates and gets a snapshot later. */
export class PositionFeed {
  private hasSkippedUpdates = false;
  /** Updates that arrived while a snapshot was being read, which may be newer than it. */
  private deferredUpdates: Buffer[] | null = null;

  constructor(private readonly socket: Pick<WebSocket, 'bufferedAmount' | 'send'>) {}

  sendUpdate(serializedMessage: Buffer): void {
    if (this.isCongested()) this.hasSkippedUpdates = true;
    else if (this.deferredUpdates) this.deferredUpdates.push(serializedMessage);
    else this.socket.send(serializedMessage, { binary: false });
  }

  /** True once a socket that skipped updates has drained. */
  needsSnapshot(): boolean {
    return this.hasSkippedUpdates && !this.isCongested();
  }

  async sendSnapshot(readPositions: () => Promise<LivePosition[]>): Promise<void> {
    const deferredUpdates: Buffer[] = [];
    this.deferredUpdates = deferredUpdates;
    this.hasSkippedUpdates = false;
    const message: ServerMessage = { type: 'position-snapshot', positions: await readPositions() };
    this.socket.send(JSON.stringify(message));
    this.deferredUpdates = null;
    for (const update of deferredUpdates) this.sendUpdate(update);
  }

  private isCongested(): boolean {
    return this.socket.bufferedAmount > MAX_BUFFERED_BYTES;
  }
}
