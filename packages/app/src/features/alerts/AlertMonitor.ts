import { indexAlertZones, type AlertZone } from '@wildland/core/alerts/alertZones';
import type { BoundsIndex } from '@wildland/core/alerts/boundsIndex';
import { alertEventSchema, evaluateAlerts } from '@wildland/core/alerts/evaluateAlerts';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { shallow as isShallowEqual } from 'zustand/vanilla/shallow';
import { defineSetting } from '../../data/SettingsStore';
import type { Runtime } from '../../runtime/runtime';
import { announceEvent } from '../location/announceEvent';
import { unitSystemSetting } from '../settings/displaySettings';
import { formatHazardLocation } from './alertText';
import { watchAlertZones } from './watchAlertZones';

export const alertLogSetting = defineSetting('alertLog', v.array(alertEventSchema), []);
export const mutedZoneIdsSetting = defineSetting('mutedZoneIds', v.array(v.string()), []);

interface RaisedAlert {
  zone: AlertZone;
  timeMs: number;
}

interface AlertState {
  /** Muted zones included. */
  zones: AlertZone[];
  /** Alerts that the user has not dismissed, newest first, one per zone. */
  raisedAlerts: RaisedAlert[];
}

/** Raises proximity alerts. It reads only the device's database, so it works offline. */
export class AlertMonitor {
  readonly state = createStore<AlertState>(() => ({ zones: [], raisedAlerts: [] }));
  private indexedZones: AlertZone[] = [];
  private zoneIndex = indexAlertZones([]);

  constructor(private readonly runtime: Runtime) {
    // The log names the account's features, so it leaves the device with them.
    runtime.session.state.subscribe(({ account }) => {
      if (!account) void runtime.settings.setValue(alertLogSetting, []);
    });
  }

  loadZones(): Promise<void> {
    return watchAlertZones(this.runtime.documents, (zones) => {
      const previous = this.state.getState();
      if (isShallowEqual(zones, previous.zones)) return;
      const raisedAlerts = previous.raisedAlerts.filter((alert) =>
        zones.some(({ id }) => id === alert.zone.id),
      );
      this.state.setState({ zones, raisedAlerts });
    });
  }

  listArmedZones(): AlertZone[] {
    const mutedIds = new Set(this.runtime.settings.getValue(mutedZoneIdsSetting));
    return this.state.getState().zones.filter(({ id }) => !mutedIds.has(id));
  }

  dismissAlert(zoneId: string): void {
    this.state.setState(({ raisedAlerts }) => ({
      raisedAlerts: raisedAlerts.filter(({ zone }) => zone.id !== zoneId),
    }));
  }

  async handleFixes(fixes: LocationFix[], fixBeforeBatch: LocationFix | null): Promise<void> {
    const { settings } = this.runtime;
    const zoneIndex = this.getZoneIndex();
    const storedLog = settings.getValue(alertLogSetting);
    const operations: Promise<void>[] = [];
    let log = storedLog;
    for (const [index, fix] of fixes.entries()) {
      const previousFix = fixes[index - 1] ?? fixBeforeBatch;
      const output = evaluateAlerts({ zoneIndex, log, previousFix, fix });
      log = output.log;
      for (const zone of output.triggeredZones) {
        operations.push(this.raiseAlert(zone, fix));
      }
    }
    if (log !== storedLog) operations.push(settings.setValue(alertLogSetting, log));
    await Promise.all(operations);
  }

  private getZoneIndex(): BoundsIndex<AlertZone> {
    const zones = this.listArmedZones();
    if (!isShallowEqual(zones, this.indexedZones)) {
      this.indexedZones = zones;
      this.zoneIndex = indexAlertZones(zones);
    }
    return this.zoneIndex;
  }

  private raiseAlert(zone: AlertZone, { position, timeMs }: LocationFix): Promise<void> {
    const unitSystem = this.runtime.settings.getValue(unitSystemSetting);
    this.dismissAlert(zone.id);
    this.state.setState(({ raisedAlerts }) => ({
      raisedAlerts: [{ zone, timeMs }, ...raisedAlerts],
    }));
    return announceEvent(this.runtime, {
      kind: 'proximity',
      title: `Proximity alert: ${getFeatureTitle(zone)}`,
      body: formatHazardLocation(zone.geometry, position, unitSystem),
      path: `/alerts/${zone.id}`,
    });
  }
}
