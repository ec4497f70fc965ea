import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import { livePositionSchema, type LivePosition } from '@wildland/core/location/livePosition';
import { SECOND_MS } from '@wildland/core/time/durations';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineSetting } from '../../data/SettingsStore';
import { memoizePerRuntime, type Runtime } from '../../runtime/runtime';

const MIN_SAVE_INTERVAL_MS = 10 * SECOND_MS;

const savedPositionsSetting = defineSetting('memberPositions', v.array(livePositionSchema), []);

function applyMessage(positions: LivePosition[], message: ServerMessage): LivePosition[] {
  if (message.type === 'position-snapshot') return message.positions;
  if (message.type !== 'position' && message.type !== 'position-removed') return positions;

  const { incidentId } = message;
  const updates = message.type === 'position' ? message.positions : [];
  const replacedIds = new Set(
    message.type === 'position' ? updates.map(({ userId }) => userId) : [message.userId],
  );
  return [
    ...positions.filter((item) => item.incidentId !== incidentId || !replacedIds.has(item.userId)),
    ...updates.map((update) => ({ ...update, incidentId })),
  ];
}

/** Each member's last known position. It is saved, so it survives a restart without signal. */
class MemberPositions {
  readonly state: StoreApi<{ positions: LivePosition[] }>;
  private savedPositions: LivePosition[];
  private savedAtMs = -Infinity;

  constructor(private readonly runtime: Runtime) {
    this.savedPositions = runtime.settings.getValue(savedPositionsSetting);
    this.state = createStore(() => ({ positions: this.savedPositions }));
    runtime.realtime.subscribe((message) => this.handleMessage(message));
    runtime.session.state.subscribe(({ account }) => {
      if (!account) this.handleMessage({ type: 'position-snapshot', positions: [] });
    });
  }

  private handleMessage(message: ServerMessage): void {
    const { clock, settings } = this.runtime;
    const positions = applyMessage(this.state.getState().positions, message);
    this.state.setState({ positions });

    // Batches come twice a second. Those that are not saved here are saved by the next heartbeat.
    const nowMs = clock.getTimeMs();
    const isThrottled =
      message.type === 'position' && nowMs - this.savedAtMs < MIN_SAVE_INTERVAL_MS;
    if (positions === this.savedPositions || isThrottled) return;
    this.savedPositions = positions;
    this.savedAtMs = nowMs;
    settings.setValue(savedPositionsSetting, positions).catch((error: unknown) => {
      console.warn('Saving member positions failed', error);
    });
  }
}

export const getMemberPositions = memoizePerRuntime((runtime) => new MemberPositions(runtime));
