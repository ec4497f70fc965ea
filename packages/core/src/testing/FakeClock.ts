import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../time/clock';

/** A clock that moves only when `advanceTime` is called. */
export class FakeClock implements Clock {
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  constructor(private timeMs = Date.UTC(2026, 7, 15, 21)) {}

  getTimeMs = () => this.timeMs;

  setTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Runs the timers that fall due, in order, and flushes microtasks after each. */
  async advanceTime(durationMs: number) {
    const endMs = this.timeMs + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((a, b) => a.dueMs - b.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.timers.delete(timer);
      this.timeMs = Math.ceil(timer.dueMs);
      timer.callback();
      await setImmediate();
    }
    this.timeMs = endMs;
  }
}
