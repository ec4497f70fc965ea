import type { Capabilities } from '@wildland/core/access/capabilities';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { useStore } from 'zustand';
import type { SessionState } from '../data/SessionStore';
import { useNowMs } from './useNowMs';
import { useRuntime } from './useRuntime';

export function useSession(): SessionState {
  return useStore(useRuntime().session.state);
}

export function useCapabilities(): Capabilities {
  const { session } = useRuntime();
  const nowMs = useNowMs(MINUTE_MS);
  return useStore(session.state, () => session.getCapabilities(nowMs));
}
