import type { Services } from '@wildland/app/src/services/Services';
import { systemClock } from '@wildland/core/time/clock';
import { createBrowserStorage } from './browserStorage';
import { DateInput } from './DateInput';
import { openIndexedDbDriver } from './indexedDbDriver';
import { locationSource } from './locationSource';
import { MapLibreRenderer } from './map/MapLibreRenderer';
import { network } from './network';

interface DesktopOptions {
  apiUrl: string;
  /** Names everything that the app stores in the browser. */
  storageName: string;
}

export function createDesktopServices({ apiUrl, storageName }: DesktopOptions): Services {
  return {
    apiUrl,
    clock: systemClock,
    DateInput,
    generateId: () => crypto.randomUUID(),
    locationSource,
    MapRenderer: MapLibreRenderer,
    network,
    openDatabaseDriver: () => openIndexedDbDriver(storageName),
    secureStorage: createBrowserStorage(storageName),
  };
}
