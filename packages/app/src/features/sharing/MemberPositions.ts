import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import { livePositionSchema, type LivePosition } from '@wildland/core/location/livePosition';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { defineSetting } from '../../data/SettingsStore';
import { memoizePerRuntime, type Runtime } from '../../runtime/runtime';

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

  constructor(private readonly runtime: Runtime) {
    this.savedPositions = runtime.settings.getValue(savedPositionsSetting);
    this.state = createStore(() => ({ positions: this.savedPositions }));
    runtime.realtime.subscribe((message) => this.handleMessage(message));
    runtime.session.state.subscribe(({ account }) => {
      if (!account) this.handleMessage({ type: 'position-snapshot', positions: [] });
    });
  }

  /** Does nothing when no position has changed since the last save. */
  savePositions(): void {
    const { positions } = this.state.getState();
    if (positions === this.savedPositions) return;
    this.savedPositions = positions;
    this.runtime.settings.setValue(savedPositionsSetting, positions).catch((error: unknown) => {
      console.warn('Saving member positions failed', error);
    });
  }

  private handleMessage(message: ServerMessage): void {
    this.state.setState(({ positions }) => ({ positions: applyMessage(positions, message) }));
    // Batches come twice a second, which is too often to write.
    if (message.type !== 'position') this.savePositions();
  }
}

export const getMemberPositions = memoizePerRuntime((runtime) => new MemberPositions(runtime));
