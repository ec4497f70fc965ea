import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';

/** Formats an elapsed time, rounded down: "8 s", "3 min", "1 h 12 min", "2 d". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  if (durationMs >= DAY_MS) return `${Math.floor(durationMs / DAY_MS)} d`;

  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats the age of an event to the minute: "just now", "3 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
