import { useQuery } from '@tanstack/react-query';
import type { VectorStyle } from '@wildland/core/tiles/vectorStyle';
import { SECOND_MS } from '@wildland/core/time/durations';
import { useRuntime } from '../../runtime/useRuntime';
import { downloadForestServiceStyle, readForestServiceStyle } from '../offline/styleStore';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** The stored style at once, and the backend's current one when it arrives. */
export function useForestServiceStyle(isNeeded: boolean): VectorStyle | null {
  const runtime = useRuntime();
  const options = { enabled: isNeeded, staleTime: Infinity };
  const { data: storedStyle = null } = useQuery({
    ...options,
    queryKey: ['forest-service-style', 'stored'],
    queryFn: () => readForestServiceStyle(runtime),
  });
  const { data: download } = useQuery({
    ...options,
    queryKey: ['forest-service-style', 'current'],
    queryFn: ({ signal }) => downloadForestServiceStyle(runtime, signal),
    refetchInterval: ({ state }) => !state.data?.ok && RETRY_INTERVAL_MS,
  });
  return download?.ok ? download.value : storedStyle;
}
