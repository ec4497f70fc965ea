import type { CompassReading } from '@wildland/core/location/heading';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { dequal as isEqual } from 'dequal/lite';
import type { BackgroundOptions, LocationSource } from '../../services/LocationSource';
import type { GpsMode } from './gpsMode';
import { SensorSubscription } from './SensorSubscription';

interface GpsListeners {
  onFix: (fix: LocationFix) => void;
  /** Receives null when the compass stops. */
  onCompassReading: (reading: CompassReading | null) => void;
}

/** Starts and stops the platform's subscriptions so that they match a `GpsMode`. */
export class GpsDriver {
  private readonly fixSubscription: SensorSubscription;
  private readonly compassSubscription: SensorSubscription;
  /** Undefined at first, because an earlier process may have left updates running. */
  private backgroundOptions: BackgroundOptions | null | undefined;

  constructor(
    private readonly source: LocationSource,
    { onFix, onCompassReading }: GpsListeners,
  ) {
    this.fixSubscription = new SensorSubscription((onError) => source.watchFixes(onFix, onError));
    this.compassSubscription = new SensorSubscription(
      (onError) => source.watchCompass(onCompassReading, onError),
      () => onCompassReading(null),
    );
  }

  /** Calls must not overlap. Each one restarts whatever has failed since the previous one. */
  async applyMode(mode: GpsMode, isForeground: boolean): Promise<void> {
    await this.fixSubscription.setIsActive(mode.watchesFixes);
    await this.compassSubscription.setIsActive(mode.watchesCompass);
    await this.applyBackgroundOptions(mode.background, isForeground);
  }

  private async applyBackgroundOptions(
    options: BackgroundOptions | null,
    isForeground: boolean,
  ): Promise<void> {
    const { background } = this.source;
    if (!background || isEqual(options, this.backgroundOptions)) return;
    // Android refuses to start or change a foreground service from the background.
    if (options && !isForeground) return;

    await (options ? background.startUpdates(options) : background.stopUpdates());
    this.backgroundOptions = options;
  }
}
