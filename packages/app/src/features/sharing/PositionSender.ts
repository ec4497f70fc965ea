import {
  removePositionEndpoint,
  reportPositionEndpoint,
} from '@wildland/core/api/positionEndpoints';
import type { ServerMessage } from '@wildland/core/api/realtimeMessages';
import type { PositionReport } from '@wildland/core/location/livePosition';
import type { Runtime } from '../../runtime/runtime';
import { getLocationStore } from '../location/locationStore';
import { deliveryTimesSetting, pendingRemovalIdsSetting } from './sharingSettings';

export type Refusal = 'subscription_required' | 'not_a_member' | 'unauthorized';

/** Carries this device's position, and its withdrawal, to the server. */
export class PositionSender {
  constructor(private readonly runtime: Runtime) {
    runtime.realtime.subscribe((message) => void this.handleMessage(message));
  }

  /** Returns the server's reason if it refuses. A report that cannot be delivered is dropped. */
  async sendReport(report: PositionReport): Promise<Refusal | null> {
    const { api, realtime } = this.runtime;
    // In the background, timers stop, so a dead socket would go unnoticed.
    const { isForeground } = getLocationStore(this.runtime).getState();
    if (isForeground && realtime.sendMessage({ type: 'position', ...report })) return null;

    const result = await api.callEndpoint(reportPositionEndpoint, report);
    if (!result.ok) {
      return result.error === 'unreachable' || result.error === 'server_error'
        ? null
        : result.error;
    }
    await this.recordDelivery(report.incidentId, report.timestamp);
    return null;
  }

  /** Removes the stored position now or, while offline, after the next reconnect. */
  async withdrawPosition(incidentId: string): Promise<void> {
    const { settings } = this.runtime;
    const { [incidentId]: deliveryTime, ...otherTimes } = settings.getValue(deliveryTimesSetting);
    const pendingIds = new Set(settings.getValue(pendingRemovalIdsSetting)).add(incidentId);
    await Promise.all([
      settings.setValue(pendingRemovalIdsSetting, [...pendingIds]),
      settings.setValue(deliveryTimesSetting, otherTimes),
    ]);
    await this.sendPendingRemovals();
  }

  async clearPendingRemoval(incidentId: string): Promise<void> {
    const { settings } = this.runtime;
    const otherIds = settings.getValue(pendingRemovalIdsSetting).filter((id) => id !== incidentId);
    await settings.setValue(pendingRemovalIdsSetting, otherIds);
  }

  private async sendPendingRemovals(): Promise<void> {
    const { api, settings } = this.runtime;
    for (const incidentId of settings.getValue(pendingRemovalIdsSetting)) {
      const result = await api.callEndpoint(removePositionEndpoint, { incidentId });
      if (result.ok) await this.clearPendingRemoval(incidentId);
    }
  }

  private async handleMessage(message: ServerMessage): Promise<void> {
    if (message.type === 'subscribed') await this.sendPendingRemovals();
    if (message.type !== 'position') return;

    const ownUserId = this.runtime.session.state.getState().account?.userId;
    const echo = message.positions.find(({ userId }) => userId === ownUserId);
    if (echo) await this.recordDelivery(message.incidentId, echo.timestamp);
  }

  private recordDelivery(incidentId: string, fixTimeMs: number): Promise<void> {
    const { settings } = this.runtime;
    const deliveryTimes = { ...settings.getValue(deliveryTimesSetting), [incidentId]: fixTimeMs };
    return settings.setValue(deliveryTimesSetting, deliveryTimes);
  }
}
