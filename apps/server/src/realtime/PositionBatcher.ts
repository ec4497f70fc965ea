import { setTimeout } from 'node:timers/promises';
import { POSITION_RETENTION_MS, type LivePosition } from '@wildland/core/location/livePosition';
import type { ServerContext } from '../context';
import { savePositions } from './positionStore';

const BATCH_WINDOW_MS = 500;

/** Collects this replica's position reports, so that a batch costs one write and one broadcast. */
export class PositionBatcher {
  private readonly pendingPositions = new Map<string, LivePosition>();
  private lastBatch = Promise.resolve(true);

  constructor(private readonly context: ServerContext) {}

  addPosition(position: LivePosition): void {
    const nowMs = this.context.clock.getTimeMs();
    // A timestamp from a fast clock would block every later report and never age.
    const timestamp = Math.min(position.timestamp, nowMs);
    const key = `${position.incidentId}/${position.userId}`;
    const minTimestamp = this.pendingPositions.get(key)?.timestamp ?? nowMs - POSITION_RETENTION_MS;
    if (timestamp < minTimestamp) return;

    if (this.pendingPositions.size === 0) this.lastBatch = this.saveNextBatch();
    this.pendingPositions.set(key, { ...position, timestamp });
  }

  /** Resolves to whether the batch that holds the most recently added position was stored. */
  waitUntilSaved(): Promise<boolean> {
    return this.lastBatch;
  }

  private async saveNextBatch(): Promise<boolean> {
    // While the database is slow, reports replace each other here instead of queueing as writes.
    await Promise.all([setTimeout(BATCH_WINDOW_MS), this.lastBatch]);
    const positions = [...this.pendingPositions.values()];
    this.pendingPositions.clear();
    try {
      await savePositions(this.context.db, positions);
      return true;
    } catch (error) {
      this.context.server.log.error(`Dropped ${positions.length} positions: ${String(error)}`);
      return false;
    }
  }
}
