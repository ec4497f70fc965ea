export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs: () => number;
  /** Runs `callback` once after `delayMs`, and returns a function that cancels the timer. */
  setTimer: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
