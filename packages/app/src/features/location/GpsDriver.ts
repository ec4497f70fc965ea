import type { CompassReading } from '@wildland/core/location/heading';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { dequal as isEqual } from 'dequal/lite';
import type { BackgroundOptions, LocationSource } from '../../services/LocationSource';
import type { GpsMode } from './gpsMode';

interface GpsListeners {
  onFix: (fix: LocationFix) => void;
  /** Receives null when the compass stops. */
  onCompassReading: (reading: CompassReading | null) => void;
}

/** Starts and stops the platform's subscriptions so that they match a `GpsMode`. */
export class GpsDriver {
  private stopFixes: (() => void) | null = null;
  private stopCompass: (() => void) | null = null;
  /** Undefined at first, because an earlier process may have left updates running. */
  private backgroundOptions: BackgroundOptions | null | undefined;

  constructor(
    private readonly source: LocationSource,
    private readonly listeners: GpsListeners,
  ) {}

  /** Calls must not overlap. After a rejection, the next call retries what failed. */
  async applyMode(mode: GpsMode, isForeground: boolean): Promise<void> {
    if (mode.watchesFixes) {
      this.stopFixes ??= await this.source.watchFixes(this.listeners.onFix);
    } else {
      this.stopFixes?.();
      this.stopFixes = null;
    }

    if (mode.watchesCompass) {
      this.stopCompass ??= await this.source.watchCompass(this.listeners.onCompassReading);
    } else if (this.stopCompass) {
      this.stopCompass();
      this.stopCompass = null;
      this.listeners.onCompassReading(null);
    }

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
