import { buildPositionReport } from '@wildland/core/location/livePosition';
import { isFixCurrent, type LocationFix } from '@wildland/core/location/locationFix';
import type { Incident } from '@wildland/core/model/incident';
import { SECOND_MS } from '@wildland/core/time/durations';
import { incidentCollection } from '../../data/collections';
import type { LiveQuery } from '../../data/database/LiveQuery';
import type { Runtime } from '../../runtime/runtime';
import { announceEvent } from '../location/announceEvent';
import { getLocationStore } from '../location/locationStore';
import { PositionSender, type Refusal } from './PositionSender';
import {
  deliveryTimesSetting,
  sharedIncidentIdsSetting,
  sharingIntervalSetting,
} from './sharingSettings';

/** Background fixes come once per interval, so rejecting an early one would double the interval. */
const BACKGROUND_INTERVAL_FACTOR = 0.9;

const STOP_MESSAGES: Record<Refusal, string> = {
  subscription_required: 'Your subscription has ended. Renew it to share your location again.',
  not_a_member: 'The incident was closed, or you’re no longer on it.',
  unauthorized: 'You were signed out. Sign in to share your location again.',
};

/** Decides with which incidents, and when, this device shares its location. */
export class SharingController {
  private readonly sender: PositionSender;
  private readonly attemptTimesByIncident = new Map<string, number>();
  private incidents: LiveQuery<Incident> | undefined;
  private hasAnnouncedPause = false;

  constructor(private readonly runtime: Runtime) {
    this.sender = new PositionSender(runtime);
    getLocationStore(runtime).subscribe(({ isForeground, isRequestingPermission }, previous) => {
      if (previous.isForeground && !isForeground && !isRequestingPermission) {
        void this.announcePause();
      }
    });
  }

  /** From now on, stops sharing when the session, the subscription or an incident ends. */
  async watchAccess(): Promise<void> {
    this.incidents = await this.runtime.documents.openLiveQuery(incidentCollection);
    this.incidents.subscribe(() => void this.enforceAccess());
    this.runtime.session.state.subscribe(() => void this.enforceAccess());
    await this.enforceAccess();
  }

  /** Null while sharing is off for every incident. */
  getActiveIntervalMs(): number | null {
    return this.listSharedIds().length > 0 ? this.getIntervalMs() : null;
  }

  async startSharing(incidentId: string): Promise<void> {
    const { settings, clock } = this.runtime;
    this.hasAnnouncedPause = false;
    this.attemptTimesByIncident.delete(incidentId);
    await Promise.all([
      this.sender.clearPendingRemoval(incidentId),
      settings.setValue(sharedIncidentIdsSetting, [
        ...new Set(this.listSharedIds()).add(incidentId),
      ]),
    ]);
    const { fix } = getLocationStore(this.runtime).getState();
    if (fix && isFixCurrent(fix, clock.getTimeMs())) await this.handleFix(fix);
  }

  async stopSharing(incidentId: string): Promise<void> {
    await Promise.all([this.removeSharedId(incidentId), this.sender.withdrawPosition(incidentId)]);
  }

  async stopAllSharing(): Promise<void> {
    await Promise.all(this.listSharedIds().map((incidentId) => this.stopSharing(incidentId)));
  }

  async handleFix(fix: LocationFix): Promise<void> {
    await this.enforceAccess();
    // Recording and guide-me deliver background fixes even without the "always" permission.
    if (this.isPaused()) return;
    const dueIds = this.listSharedIds().filter((incidentId) => this.isReportDue(incidentId, fix));
    await Promise.all(dueIds.map((incidentId) => this.reportFix(incidentId, fix)));
  }

  private listSharedIds(): string[] {
    return this.runtime.settings.getValue(sharedIncidentIdsSetting);
  }

  private removeSharedId(incidentId: string): Promise<void> {
    const otherIds = this.listSharedIds().filter((id) => id !== incidentId);
    return this.runtime.settings.setValue(sharedIncidentIdsSetting, otherIds);
  }

  private getIntervalMs(): number {
    return this.runtime.settings.getValue(sharingIntervalSetting) * SECOND_MS;
  }

  private isPaused(): boolean {
    const { isForeground, permissions } = getLocationStore(this.runtime).getState();
    return !isForeground && permissions?.background !== 'granted';
  }

  private isReportDue(incidentId: string, fix: LocationFix): boolean {
    const lastTimeMs =
      this.attemptTimesByIncident.get(incidentId) ??
      this.runtime.settings.getValue(deliveryTimesSetting)[incidentId] ??
      -Infinity;
    const { isForeground } = getLocationStore(this.runtime).getState();
    const minElapsedMs = this.getIntervalMs() * (isForeground ? 1 : BACKGROUND_INTERVAL_FACTOR);
    return Math.abs(fix.timeMs - lastTimeMs) >= minElapsedMs;
  }

  private async reportFix(incidentId: string, fix: LocationFix): Promise<void> {
    // The server would refuse a report for an incident that has not been synced to it yet.
    if (this.incidents?.getDocument(incidentId)?.version === 0) return;
    this.attemptTimesByIncident.set(incidentId, fix.timeMs);
    const refusal = await this.sender.sendReport(buildPositionReport(incidentId, fix));
    if (refusal) await this.endSharing(incidentId, refusal);
  }

  private findRefusal(incidentId: string): Refusal | null {
    const { session, clock } = this.runtime;
    if (session.state.getState().token === null) return 'unauthorized';
    if (!session.getCapabilities(clock.getTimeMs()).canShare) return 'subscription_required';
    const incident = this.incidents?.getDocument(incidentId);
    return incident?.status === 'active' && !incident.deleted ? null : 'not_a_member';
  }

  private async enforceAccess(): Promise<void> {
    if (!this.incidents) return;
    for (const incidentId of this.listSharedIds()) {
      const refusal = this.findRefusal(incidentId);
      if (refusal) await this.endSharing(incidentId, refusal);
    }
  }

  /** The user did not choose to stop, so the last known position stays on the server. */
  private async endSharing(incidentId: string, refusal: Refusal): Promise<void> {
    if (!this.listSharedIds().includes(incidentId)) return;
    await this.removeSharedId(incidentId);
    await this.showStatus('Location sharing stopped', STOP_MESSAGES[refusal]);
  }

  private async announcePause(): Promise<void> {
    if (this.hasAnnouncedPause || !this.isPaused() || this.listSharedIds().length === 0) return;
    this.hasAnnouncedPause = true;
    await this.showStatus(
      'Location sharing paused',
      'Your crew gets your position only while the app is open.',
    );
  }

  private showStatus(title: string, body: string): Promise<void> {
    return announceEvent(this.runtime, { kind: 'status', title, body, path: '/' });
  }
}
