import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

/** The current time. The component re-renders every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const { clock } = useRuntime();
  const [tickCount, setTickCount] = useState(0);
  useEffect(
    () => clock.setTimer(() => setTickCount(tickCount + 1), intervalMs),
    [clock, intervalMs, tickCount],
  );
  return clock.getTimeMs();
}
