import type { Services } from '@wildland/app/src/services/Services';
import { systemClock } from '@wildland/core/time/clock';
import { randomUUID } from 'expo-crypto';
import { getApiUrl, getMapboxToken } from './buildSettings';
import { DateInput } from './DateInput';
import { locationSource } from './location/locationSource';
import { createMapRenderer } from './map/createMapRenderer';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { openSqliteDriver } from './sqliteDriver';

export function createMobileServices(): Services {
  return {
    apiUrl: getApiUrl(),
    clock: systemClock,
    DateInput,
    generateId: randomUUID,
    locationSource,
    MapRenderer: createMapRenderer(getMapboxToken()),
    network,
    openDatabaseDriver: openSqliteDriver,
    secureStorage,
  };
}
