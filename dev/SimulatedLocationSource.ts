import type {
  BackgroundLocation,
  BackgroundOptions,
  BackgroundTask,
  LocationAccess,
  LocationSource,
  PermissionState,
} from '@wildland/app/src/services/LocationSource';
import { getBearingDeg, getDestination, getDistanceM } from '@wildland/core/geo/sphere';
import { convertTrueToMagnetic, getDeclinationDeg } from '@wildland/core/location/declination';
import type { CompassReading } from '@wildland/core/location/heading';
import type { LocationFix } from '@wildland/core/location/locationFix';
import type { Position } from '@wildland/core/model/geometry';
import type { Clock } from '@wildland/core/time/clock';
import { SECOND_MS } from '@wildland/core/time/durations';

type PermissionName = 'foreground' | 'background';
type Route = [position: Position, ...waypoints: Position[]];

const DEFAULT_ACCURACY_M = 4;

/** The rest of a route after `distanceM`, or from its next waypoint if that is nearer. */
function advanceRoute([position, waypoint, ...laterWaypoints]: Route, distanceM: number): Route {
  if (!waypoint) return [position];
  if (getDistanceM(position, waypoint) <= distanceM) return [waypoint, ...laterWaypoints];
  const nextPosition = getDestination(position, getBearingDeg(position, waypoint), distanceM);
  return [nextPosition, waypoint, ...laterWaypoints];
}

/** A GPS, a compass and their permission dialogs, driven by the dev panel or by a test. */
export class SimulatedLocationSource implements LocationSource {
  access: LocationAccess = {
    isServiceEnabled: true,
    foreground: 'granted',
    background: 'prompt',
    isPrecise: true,
  };
  /** How the simulated user answers each permission dialog. */
  permissionAnswers: Record<PermissionName, PermissionState> = {
    foreground: 'granted',
    background: 'granted',
  };
  /** Null while background updates are stopped. */
  backgroundOptions: BackgroundOptions | null = null;
  lastFix: LocationFix | null = null;

  private readonly fixListeners = new Set<(fix: LocationFix) => void>();
  private readonly compassListeners = new Set<(reading: CompassReading) => void>();
  private lastReading: CompassReading | null = null;
  private backgroundTask: BackgroundTask | undefined;
  private cancelTimer: (() => void) | undefined;

  constructor(private readonly clock: Clock) {}

  getAccess = (): Promise<LocationAccess> => Promise.resolve({ ...this.access });

  requestPermission = (): Promise<void> => this.answerPermissionDialog('foreground');

  watchFixes = (listener: (fix: LocationFix) => void): Promise<() => void> => {
    this.fixListeners.add(listener);
    if (this.lastFix && this.canDeliverFixes()) listener(this.lastFix);
    return Promise.resolve(() => void this.fixListeners.delete(listener));
  };

  watchCompass = (listener: (reading: CompassReading) => void): Promise<() => void> => {
    this.compassListeners.add(listener);
    if (this.lastReading) listener(this.lastReading);
    return Promise.resolve(() => void this.compassListeners.delete(listener));
  };

  background: BackgroundLocation = {
    defineTask: (task) => {
      this.backgroundTask = task;
    },
    requestPermission: () => this.answerPermissionDialog('background'),
    startUpdates: (options) => {
      this.backgroundOptions = options;
      return Promise.resolve();
    },
    stopUpdates: () => {
      this.backgroundOptions = null;
      return Promise.resolve();
    },
  };

  isGpsRunning(): boolean {
    return this.fixListeners.size > 0 || this.backgroundOptions !== null;
  }

  /** Emits one fix, and resolves once the background task, if it is running, has handled it. */
  async setPosition(position: Position, overrides: Partial<LocationFix> = {}): Promise<void> {
    const timeMs = this.clock.getTimeMs();
    const fix = { position, accuracyM: DEFAULT_ACCURACY_M, courseDeg: null, timeMs, ...overrides };
    this.lastFix = fix;
    if (!this.canDeliverFixes()) return;

    for (const listener of this.fixListeners) listener(fix);
    if (this.backgroundOptions) await this.backgroundTask?.([fix]);
  }

  setCompassReading(reading: CompassReading): void {
    this.lastReading = reading;
    for (const listener of this.compassListeners) listener(reading);
  }

  /** Emits a fix every second along `route`, and then at its end, until `stopFixes` is called. */
  walkRoute(route: Route, speedMps = 1.4): void {
    this.stopFixes();
    const [position, waypoint] = route;
    const courseDeg = waypoint ? getBearingDeg(position, waypoint) : null;
    if (courseDeg !== null) {
      const declinationDeg = getDeclinationDeg(position, this.clock.getTimeMs());
      const magneticHeadingDeg = convertTrueToMagnetic(courseDeg, declinationDeg);
      this.setCompassReading({ magneticHeadingDeg, needsCalibration: false });
    }
    void this.setPosition(position, { courseDeg });
    this.cancelTimer = this.clock.setTimer(
      () => this.walkRoute(advanceRoute(route, speedMps), speedMps),
      SECOND_MS,
    );
  }

  /** Simulates the loss of the GPS signal. */
  stopFixes(): void {
    this.cancelTimer?.();
  }

  private canDeliverFixes(): boolean {
    return this.access.isServiceEnabled && this.access.foreground === 'granted';
  }

  private answerPermissionDialog(name: PermissionName): Promise<void> {
    if (this.access[name] === 'prompt') this.access[name] = this.permissionAnswers[name];
    return Promise.resolve();
  }
}
