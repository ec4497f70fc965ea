import { formatQuantity, type Quantity } from '../units/quantities';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';

/** An elapsed time for a stat, rounded down. The unit of "1 h 12 min" is "min". */
export function getDurationQuantity(durationMs: number): Quantity {
  if (durationMs < MINUTE_MS) {
    return { value: `${Math.max(0, Math.floor(durationMs / SECOND_MS))}`, unit: 's' };
  }
  if (durationMs >= DAY_MS) return { value: `${Math.floor(durationMs / DAY_MS)}`, unit: 'd' };

  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (minutes === 0) return { value: `${hours}`, unit: 'h' };
  return { value: hours === 0 ? `${minutes}` : `${hours} h ${minutes}`, unit: 'min' };
}

/** Formats an elapsed time, rounded down: "8 s", "3 min", "1 h 12 min", "2 d". */
export function formatDuration(durationMs: number): string {
  return formatQuantity(getDurationQuantity(durationMs));
}

/** Formats the age of an event to the minute: "just now", "3 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
