import { getDeclinationDeg } from '@wildland/core/location/declination';
import {
  isFixCurrent,
  selectNewFixes,
  type LocationFix,
} from '@wildland/core/location/locationFix';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { dequal as isEqual } from 'dequal/lite';
import type { StoreApi } from 'zustand/vanilla';
import { memoizePerRuntime, type Runtime } from '../../runtime/runtime';
import { AlertMonitor } from '../alerts/AlertMonitor';
import { GuideController } from '../guideMe/GuideController';
import { SharingController } from '../sharing/SharingController';
import { TrackRecorder } from '../tracks/TrackRecorder';
import { GpsDriver } from './GpsDriver';
import { selectGpsMode } from './gpsMode';
import { lastBackgroundFixSetting } from './locationSettings';
import { getLocationStore, type LocationState } from './locationStore';

export type PermissionName = 'foreground' | 'background' | 'notifications';

const BACKGROUND_SYNC_INTERVAL_MS = 2 * MINUTE_MS;

/** Derived from the time alone, so that the interval holds across processes with no stored state. */
function getSyncIntervalIndex({ timeMs }: LocationFix): number {
  return Math.floor(timeMs / BACKGROUND_SYNC_INTERVAL_MS);
}

/** Decides when the GPS runs, and passes its fixes to alerts, sharing, guide-me and recording. */
export class LocationController {
  readonly alerts: AlertMonitor;
  readonly guide: GuideController;
  readonly recorder: TrackRecorder;
  readonly sharing: SharingController;
  private readonly store: StoreApi<LocationState>;
  private readonly driver: GpsDriver;
  private loading: Promise<void> | null = null;
  private modeUpdateQueue = Promise.resolve();

  constructor(private readonly runtime: Runtime) {
    this.store = getLocationStore(runtime);
    this.alerts = new AlertMonitor(runtime);
    this.guide = new GuideController(runtime);
    this.recorder = new TrackRecorder(runtime);
    this.sharing = new SharingController(runtime);
    this.driver = new GpsDriver(runtime.services.locationSource, {
      onFix: (fix) => this.handleForegroundFix(fix),
      onCompassReading: (compass) => this.store.setState({ compass }),
    });

    const handleDemandChange = (): void => void this.updateGpsMode();
    runtime.settings.state.subscribe(handleDemandChange);
    this.alerts.state.subscribe(handleDemandChange);
    this.recorder.state.subscribe(handleDemandChange);
    this.store.subscribe(({ isForeground, viewerCount }, previous) => {
      if (isForeground !== previous.isForeground || viewerCount !== previous.viewerCount) {
        handleDemandChange();
      }
    });
  }

  /** Rereads the permissions, which the user can change at any time, and applies them. */
  async refreshPermissions(): Promise<void> {
    const { locationSource, notifier } = this.runtime.services;
    const permissions = {
      ...(await locationSource.getAccess()),
      notifications: await notifier.getPermission(),
    };
    if (!isEqual(permissions, this.store.getState().permissions)) {
      this.store.setState({ permissions });
    }
    await this.updateGpsMode();
  }

  async requestPermission(name: PermissionName): Promise<void> {
    const { locationSource, notifier } = this.runtime.services;
    const servicesByPermission = {
      foreground: locationSource,
      background: locationSource.background,
      notifications: notifier,
    };
    this.store.setState({ isRequestingPermission: true });
    try {
      await servicesByPermission[name]?.requestPermission();
    } finally {
      this.store.setState({ isRequestingPermission: false });
    }
    await this.refreshPermissions();
  }

  /** Resolves when all work is done, because the system may then suspend or end the process. */
  async handleBackgroundFixes(fixes: LocationFix[]): Promise<void> {
    const { settings, sync } = this.runtime;
    await this.refreshPermissions();
    // A process that the system started for this task continues from the previous one's last fix.
    const previousFix = this.store.getState().fix ?? settings.getValue(lastBackgroundFixSetting);
    await this.handleFixes(fixes, previousFix);

    const { fix, isForeground } = this.store.getState();
    if (fix && !isForeground) {
      await settings.setValue(lastBackgroundFixSetting, fix);
      // Without a React tree, nothing else sends edits or receives a teammate's new alert zone.
      const isSyncDue =
        previousFix && getSyncIntervalIndex(previousFix) !== getSyncIntervalIndex(fix);
      if (isSyncDue) await sync.requestSync();
    }
    await this.updateGpsMode();
  }

  private handleForegroundFix(fix: LocationFix): void {
    const previousFix = this.store.getState().fix;
    // A new subscription starts with the system's cached fix, which can be hours old.
    if (isFixCurrent(fix, this.runtime.clock.getTimeMs()))
      void this.handleFixes([fix], previousFix);
    else if (!previousFix) this.showFix(fix);
  }

  private async handleFixes(batch: LocationFix[], previousFix: LocationFix | null): Promise<void> {
    const fixes = selectNewFixes(batch, previousFix, this.runtime.clock.getTimeMs());
    const latestFix = fixes.at(-1);
    if (!latestFix) return;
    this.showFix(latestFix);

    // Concurrent, so that neither a slow network nor a full disk delays an alert.
    const results = await Promise.allSettled([
      this.alerts.handleFixes(fixes, previousFix),
      this.guide.handleFixes(fixes),
      this.recorder.handleFixes(fixes),
      this.sharing.handleFix(latestFix),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) console.warn('Handling a GPS fix failed', failure.reason);
    this.store.setState({ hasSaveFailed: failure !== undefined });
  }

  private showFix(fix: LocationFix): void {
    this.store.setState({ fix, declinationDeg: getDeclinationDeg(fix.position, fix.timeMs) });
  }

  private async loadActivities(): Promise<void> {
    try {
      await Promise.all([
        this.alerts.loadZones(),
        this.recorder.loadRecording(),
        this.sharing.watchAccess(),
      ]);
    } catch (error) {
      this.loading = null;
      throw error;
    }
  }

  private updateGpsMode(): Promise<void> {
    this.modeUpdateQueue = this.modeUpdateQueue
      .then(() => this.applyDemand())
      .then(
        () => this.store.setState({ hasGpsFailed: false }),
        (error: unknown) => {
          console.warn('Changing the GPS mode failed', error);
          this.store.setState({ hasGpsFailed: true });
        },
      );
    return this.modeUpdateQueue;
  }

  private async applyDemand(): Promise<void> {
    await (this.loading ??= this.loadActivities());
    const { permissions, isForeground, viewerCount } = this.store.getState();
    if (!permissions) return;
    const demand = {
      isForeground,
      isPositionOnScreen: viewerCount > 0,
      sharingIntervalMs: this.sharing.getActiveIntervalMs(),
      hasAlertZones: this.alerts.listArmedZones().length > 0,
      isGuiding: this.guide.isAwaitingArrival(),
      isRecording: this.recorder.isRecording(),
    };
    await this.driver.applyMode(selectGpsMode(demand, permissions), isForeground);
  }
}

export const getLocationController = memoizePerRuntime(
  (runtime) => new LocationController(runtime),
);
