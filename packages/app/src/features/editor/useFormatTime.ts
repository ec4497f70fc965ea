import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { useRuntime } from '../../runtime/useRuntime';

/** Returns a function that formats a time with only as much of its date as differs from today's. */
export function useFormatTime(): (timeMs: number, options?: { isShort: boolean }) => string {
  const nowMs = useRuntime().clock.getTimeMs();
  return (timeMs, options) => {
    if (isSameDay(timeMs, nowMs)) return format(timeMs, 'HH:mm');
    if (!isSameYear(timeMs, nowMs)) return format(timeMs, 'MMM d, yyyy');
    return format(timeMs, options?.isShort ? 'MMM d' : 'MMM d, HH:mm');
  };
}
